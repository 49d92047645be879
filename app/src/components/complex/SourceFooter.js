import { memo } from 'react';
import { useOpenAnnouncement } from '../../hooks/useOpenAnnouncement';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Column, Note } from '../common';

/** The foot of every tab: the original announcement and the disclaimer. */
export const SourceFooter = memo(function SourceFooter({ complex }) {
  const { t } = useWords();
  const openAnnouncement = useOpenAnnouncement();
  return (
    <Column>
      {complex.announcementUrl ? (
        <ActionButton
          role="link"
          kind="outlined"
          icon="document-text-outline"
          label={t('complex.original')}
          onPress={() => openAnnouncement(complex)}
        />
      ) : (
        <Note>{t('complex.noOriginal')}</Note>
      )}
      <Note>{t('common.disclaimer')}</Note>
    </Column>
  );
});
