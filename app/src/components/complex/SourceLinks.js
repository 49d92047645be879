import { useCalendarFile } from '../../hooks/useCalendarFile';
import { useOpenAnnouncement } from '../../hooks/useOpenAnnouncement';
import { useWords } from '../../hooks/useWords';
import { Card, LinkRow, Note } from '../common';

/** The foot of the detail: the original announcement, the calendar file and the disclaimer. */
export function SourceLinks({ timeline: { complex, days } }) {
  const { t } = useWords();
  const openAnnouncement = useOpenAnnouncement();
  const openCalendarFile = useCalendarFile();
  return (
    <>
      <Card $gap="xs">
        {complex.announcementUrl ? (
          <LinkRow
            role="link"
            icon="document-text-outline"
            label={t('complex.original')}
            onPress={() => openAnnouncement(complex)}
          />
        ) : (
          <Note>{t('complex.noOriginal')}</Note>
        )}
        {days && (
          <LinkRow
            role="link"
            icon="calendar-outline"
            label={t('complex.addToCalendar')}
            hint={t('complex.addToCalendarHint')}
            onPress={() => openCalendarFile([complex.id])}
          />
        )}
      </Card>
      <Note>{t('common.disclaimer')}</Note>
    </>
  );
}
