import { contractDue } from '@aptcal/core';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { assumedCaution, deadlineLabel, describeDuty } from '../../utils/describeDuty';
import { ActionButton, Body, Callout, Strong } from '../common';
import { MissCosts } from './MissCosts';

/** The contract-miss warning before a win. */
export function ContractWarning({ entry, now }) {
  const words = useWords();
  const { t } = words;
  const contract = contractDue(entry.segments, now);
  const isAhead = contract && now < contract.over;
  return (
    <Callout
      testID="contract-warning"
      tone="warning"
      title={
        isAhead
          ? t('complex.miss.title', { when: deadlineLabel(words, contract) })
          : t('complex.miss.titleUndated')
      }
      text={isAhead && assumedCaution(words, contract, now)}
    >
      <MissCosts entry={entry} tone="warning" />
    </Callout>
  );
}

/** The warning after "Won". It counts down to the nearest duty until the user has signed. */
export function WonWarning({ entry, now }) {
  const words = useWords();
  const { t } = words;
  const { progress, setStatus } = useProgress(entry.complex.id);
  const { title, left, text } = describeDuty(words, entry, progress, now);
  const lacksDocuments =
    entry.items.some((item) => item.documentsExpected) &&
    now < contractDue(entry.segments, now)?.start;
  return (
    <Callout testID="won-warning" tone="danger" title={title} text={text}>
      {left && <Strong style={{ fontSize: 20, lineHeight: 26 }}>{left}</Strong>}
      {lacksDocuments && (
        <Body $bold $tone="danger">
          {t('complex.duty.documentsExpected')}
        </Body>
      )}
      <MissCosts entry={entry} tone="danger" />
      <ActionButton
        kind="danger"
        label={t('complex.duty.signed')}
        onPress={() => setStatus('signed')}
      />
    </Callout>
  );
}
