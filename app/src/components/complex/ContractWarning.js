import { contractDue, deadlineLabel, describeDuty, describeTiming, kstDay } from '@aptcal/core';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Callout, Figure } from '../common';
import { MissCosts } from './MissCosts';

/** The contract-miss warning before a win. */
export function ContractWarning({ timeline, now }) {
  const words = useWords();
  const { t } = words;
  const contract = contractDue(timeline, now);
  const isAhead = contract && now < contract.over;
  return (
    <Callout
      testID="contract-warning"
      tone="warning"
      title={
        isAhead
          ? t('complex.miss.title', { when: deadlineLabel(words, contract, now) })
          : t('complex.miss.titleUndated')
      }
      text={isAhead && describeTiming(words, contract, now).caution}
    >
      <MissCosts timeline={timeline} tone="warning" />
    </Callout>
  );
}

/** The warning after "Won". It counts down to the nearest duty until the user has signed. */
export function WonWarning({ timeline, turn, now }) {
  const words = useWords();
  const { t } = words;
  const act = useAct(timeline.complex.id);
  const { hitch, title, left, text } = describeDuty(words, turn, timeline, now);
  // Signing ends the contract's alerts, so its button stays quiet until any contract day has come.
  const firstContract = timeline.segments.find(({ stage }) => stage === 'contract');
  const isEarly = kstDay(now) < firstContract?.firstDay;
  const lacksDocuments = isEarly && timeline.items.some((item) => item.documentsExpected);
  return (
    <Callout testID="won-warning" tone="danger" title={hitch ?? title} text={hitch && title}>
      {left && <Figure>{left}</Figure>}
      {text ? <Body $tone="danger">{text}</Body> : null}
      {lacksDocuments && (
        <Body $bold $tone="danger">
          {t('complex.duty.documentsExpected')}
        </Body>
      )}
      <MissCosts timeline={timeline} tone="danger" />
      <ActionButton
        kind={isEarly ? 'outlined' : 'danger'}
        label={t('complex.duty.signed')}
        onPress={() => act({ type: 'answer', status: 'signed' })}
      />
    </Callout>
  );
}
