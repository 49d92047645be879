import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useAlertDevice } from '../../hooks/useAlertDevice';
import { useWords } from '../../hooks/useWords';
import { noticesSwitched } from '../../store/searches';
import { Note, Row } from '../common';
import { TextButton } from './TextButton';
import { selectNoticeSilencer } from './useSaveSearch';

/** Why new notices would not be told, with the cure. Nothing when they would. */
export function NoticeSilencer({ leadsToCheckup = true }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { openSettings } = useAlertDevice();
  const cause = useSelector(selectNoticeSilencer);
  if (!cause) return null;
  const cure = {
    switch: () => dispatch(noticesSwitched(true)),
    permission: leadsToCheckup && (() => navigation.navigate('AlertCheckup')),
    channel: () => openSettings('notifications'),
  }[cause];
  return (
    <Row $spread $wrap $rowGap="none">
      <Note $color="danger">{t(`searches.silencer.${cause}`)}</Note>
      {cure && <TextButton label={t(`searches.cure.${cause}`)} onPress={cure} />}
    </Row>
  );
}
