import { openURL } from 'expo-linking';
import { useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectUserId } from '../../store/watch';
import { ActionButton, Card, Note } from '../common';

/** A guest's way to get a star to the phone. Someone signed in needs none: their stars sync. */
export function OpenInApp({ complexId }) {
  const { t } = useWords();
  if (useSelector(selectUserId)) return null;
  return (
    <Card>
      <ActionButton
        kind="outlined"
        icon="phone-portrait-outline"
        label={t('account.openInApp')}
        onPress={() => openURL(`aptcal://complex/${encodeURIComponent(complexId)}?star=1`)}
      />
      <Note $center>{t('account.openInAppNote')}</Note>
    </Card>
  );
}
