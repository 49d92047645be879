import { useState } from 'react';
import { useCalendarFile } from '../../hooks/useCalendarFile';
import { useOpenAnnouncement } from '../../hooks/useOpenAnnouncement';
import { useWords } from '../../hooks/useWords';
import { SubscribeSheet } from '../calendar/SubscribeSheet';
import { Card, LinkRow, Note } from '../common';

/** The foot of the detail: the original announcement, the calendar file and the disclaimer. */
export function SourceLinks({ timeline }) {
  const { complex, days } = timeline;
  const [isSubscribing, setSubscribing] = useState(false);
  const { t } = useWords();
  const openAnnouncement = useOpenAnnouncement();
  const addToCalendar = useCalendarFile();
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
            icon="calendar-outline"
            label={t('complex.addToCalendar')}
            hint={t('complex.addToCalendarHint')}
            onPress={() => addToCalendar(timeline)}
          />
        )}
        {days && (
          <LinkRow
            icon="sync-outline"
            label={t('calendar.file.subscribe')}
            hint={t('calendar.file.subscribeHint')}
            onPress={() => setSubscribing(true)}
          />
        )}
      </Card>
      <Note>{t('common.disclaimer')}</Note>
      {isSubscribing && (
        <SubscribeSheet params={{ complexId: complex.id }} onClose={() => setSubscribing(false)} />
      )}
    </>
  );
}
