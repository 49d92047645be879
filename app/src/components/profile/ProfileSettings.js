import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { deleteProfile } from '../../store/profile';
import { showToast } from '../../utils/showToast';
import { Card, ConfirmSheet, Heading, LinkRow, Note } from '../common';

const SCREENS = {
  Eligibility: 'checkmark-done-outline',
  Points: 'calculator-outline',
  DocumentImport: 'document-text-outline',
};

export function ProfileSettings() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [deletion, setDeletion] = useState(null);

  async function confirm() {
    setDeletion('running');
    await dispatch(deleteProfile()).then(
      () => showToast(t('profile.settings.deleted')),
      () => showToast(t('profile.settings.notDeleted'), { tone: 'danger' }),
    );
    setDeletion(null);
  }

  return (
    <Card $gap="xs">
      <Heading>{t('profile.settings.title')}</Heading>
      <Note>{t('profile.staysHere')}</Note>
      {Object.entries(SCREENS).map(([screen, icon]) => (
        <LinkRow
          key={screen}
          icon={icon}
          label={t(`common.screens.${screen}`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
      {/* Always offered: a profile that could not be read is still on the device. */}
      <LinkRow
        danger
        icon="trash-outline"
        label={t('profile.settings.delete')}
        onPress={() => setDeletion('asked')}
      />
      {deletion && (
        <ConfirmSheet
          title={t('profile.settings.deleteTitle')}
          text={t('profile.settings.deleteText')}
          confirmLabel={t('profile.settings.confirm')}
          busy={deletion === 'running'}
          onConfirm={confirm}
          onClose={() => setDeletion(null)}
        />
      )}
    </Card>
  );
}
