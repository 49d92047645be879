import { changesBetween, stageLabel, whenLabel } from '@aptcal/core';
import { useDispatch, useSelector } from 'react-redux';
import { useToday } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectStars } from '../../store/alerts';
import { changeSeen, selectLastSeen } from '../../store/content';
import { ActionButton, Body, Callout, Column } from '../common';

function ClashCallout({ complex }) {
  const { t, format } = useWords();
  const today = useToday();
  const clash = useSelector((state) => selectStars(state).get(complex.id)?.clash);
  if (!clash || clash.day <= today) return null;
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

function ChangeCallout({ timeline: { complex, items } }) {
  const words = useWords();
  const { t } = words;
  const dispatch = useDispatch();
  const lastSeen = useSelector((state) => selectLastSeen(state)[complex.id]);
  if (!lastSeen || complex.status === 'cancelled') return null;
  const when = (segment, otherwise) =>
    segment ? whenLabel(words, segment) : t(`complex.change.${otherwise}`);
  return (
    <Callout
      testID="times-changed"
      tone="warning"
      icon="swap-horizontal"
      title={t('complex.change.title')}
    >
      {changesBetween(lastSeen, items).map(({ before, after }) => (
        <Column key={`${before?.id} ${after?.id}`} $gap="none">
          <Body $bold $tone="warning">
            {stageLabel(words, after ?? before, complex)}
          </Body>
          <Body $tone="warning">
            {`${when(before, 'added')} → `}
            <Body $bold $color="strong">
              {when(after, 'withdrawn')}
            </Body>
          </Body>
        </Column>
      ))}
      <ActionButton
        kind="outlined"
        label={t('complex.change.seen')}
        onPress={() => dispatch(changeSeen(complex.id))}
      />
    </Callout>
  );
}

/** What the user must know before trusting a complex's times: its status, changes and clashes. */
export function StatusCallouts({ timeline }) {
  const { t } = useWords();
  const { complex } = timeline;
  const { status } = complex;
  return (
    <>
      {status !== 'listed' && (
        <Callout
          tone={status === 'cancelled' ? 'danger' : 'warning'}
          title={t(`schedule.status.${status}`)}
          text={t(`complex.status.${status}Help`)}
        />
      )}
      {timeline.isStale && (
        <Callout
          tone="warning"
          title={t('schedule.status.stale')}
          text={t('complex.status.staleHelp')}
        />
      )}
      <ChangeCallout timeline={timeline} />
      <ClashCallout complex={complex} />
    </>
  );
}
