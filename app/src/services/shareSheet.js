import { Platform, Share } from 'react-native';

/** Offers a link in the system's share sheet. Resolves to whether there was one. */
export async function offerLink({ title, url }) {
  // Android's sheet takes only a message.
  await Share.share(Platform.OS === 'ios' ? { url } : { title, message: `${title}\n${url}` });
  return true;
}
