import { useNavigation } from '@react-navigation/native';

/** Opens a complex's original announcement inside the app. */
export function useOpenAnnouncement() {
  const navigation = useNavigation();
  return ({ id }) => navigation.navigate('Announcement', { id });
}
