import { canStillApply, statusFlags } from '@aptcal/core';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectStars } from '../../store/alerts';
import { LossCallouts } from '../acts/LossCallouts';
import { NewsCallouts } from '../alerts/NewsCallouts';
import { Callout } from '../common';
import { WinConflictCallout } from '../winner/WinConflictCallout';

/** It is of use only while the user can still choose whether to apply. */
export function ClashCallout({ complex }) {
  const { t, format } = useWords();
  const now = useNow();
  const { clash, timeline } = useSelector((state) => selectStars(state).get(complex.id)) ?? {};
  if (!clash || !canStillApply(timeline, now)) return null;
  const names = clash.others.map(({ name }) => name).join(', ');
  return (
    <Callout
      testID="winner-clash"
      tone="warning"
      title={t('complex.clash.title')}
      text={t('complex.clash.text', { names, day: format.day(clash.day) })}
    />
  );
}

/** What the user must know before trusting a complex's times: its status, changes and clashes. */
export const StatusCallouts = memo(function StatusCallouts({ timeline }) {
  const { t } = useWords();
  const { complex } = timeline;
  return (
    <>
      {statusFlags(timeline).map((flag) => (
        <Callout
          key={flag}
          tone={flag === 'cancelled' ? 'danger' : 'warning'}
          title={t(`schedule.status.${flag}`)}
          text={t(`news.status.${flag}Help`)}
        />
      ))}
      <NewsCallouts complexId={complex.id} />
      <LossCallouts complexId={complex.id} />
      <WinConflictCallout complex={complex} />
      <ClashCallout complex={complex} />
    </>
  );
});
