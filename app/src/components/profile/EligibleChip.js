import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { filtersChanged } from '../../store/preferences';
import { selectIsEligibleOnly, selectProfile } from '../../store/profile';
import { Chip } from '../common';

export function EligibleChip() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const isOn = useSelector(selectIsEligibleOnly);
  const toggle = () =>
    profile
      ? dispatch(filtersChanged({ eligibleOnly: !isOn, showMaybes: false }))
      : navigation.navigate('Eligibility');
  return <Chip label={t('profile.eligibleOnly')} selected={isOn} onPress={toggle} />;
}
