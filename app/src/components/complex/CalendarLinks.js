import { useState } from 'react';
import { useCalendarFile } from '../../hooks/useCalendarFile';
import { useWords } from '../../hooks/useWords';
import { SubscribeSheet } from '../calendar/SubscribeSheet';
import { Card, LinkRow } from '../common';

/** A complex's steps as a file for the user's own calendar, or as a subscription. */
export function CalendarLinks({ timeline }) {
  const { t } = useWords();
  const [isSubscribing, setSubscribing] = useState(false);
  const addToCalendar = useCalendarFile();
  return (
    <Card $gap="xs">
      <LinkRow
        icon="calendar-outline"
        label={t('complex.addToCalendar')}
        hint={t('complex.addToCalendarHint')}
        onPress={() => addToCalendar(timeline)}
      />
      <LinkRow
        icon="sync-outline"
        label={t('calendar.file.subscribe')}
        hint={t('calendar.file.subscribeHint')}
        onPress={() => setSubscribing(true)}
      />
      {isSubscribing && (
        <SubscribeSheet
          params={{ complexId: timeline.complex.id }}
          onClose={() => setSubscribing(false)}
        />
      )}
    </Card>
  );
}
