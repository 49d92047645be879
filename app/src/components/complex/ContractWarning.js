import {
  contractDue,
  deadlineLabel,
  describeDuty,
  describeTiming,
  kstDay,
  missWarning,
} from '@aptcal/core';
import { useState } from 'react';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { Body, Card, Row, Strong } from '../common';
import { MissCosts } from './MissCosts';
import { Opener } from './Opener';

/** A deadline over the one sentence on missing the contract, which opens to the particulars. */
function Warning({ timeline, tone, hitch, title, left, notes, testID }) {
  const words = useWords();
  const [isOpen, setOpen] = useState(false);
  return (
    <Card testID={testID} $tone={tone} $gap="sm">
      {hitch && <Strong $tone={tone}>{hitch}</Strong>}
      <Opener isOpen={isOpen} onChange={setOpen} tone={tone}>
        <Row $spread $wrap $rowGap="none">
          <Strong $tone={tone}>{title}</Strong>
          {left && <Strong $tone={tone}>{left}</Strong>}
        </Row>
        <Body $tone={tone}>{missWarning(words, timeline.complex)}</Body>
      </Opener>
      {notes.filter(Boolean).map((note) => (
        <Body key={note} $bold $tone={tone}>
          {note}
        </Body>
      ))}
      {isOpen && <MissCosts timeline={timeline} tone={tone} />}
    </Card>
  );
}

/** The contract-miss warning before a win. */
export function ContractWarning({ timeline, now }) {
  const words = useWords();
  const { t } = words;
  const contract = contractDue(timeline, now);
  const isAhead = contract && now < contract.over;
  return (
    <Warning
      testID="contract-warning"
      timeline={timeline}
      tone="warning"
      title={
        isAhead
          ? t('complex.miss.title', { when: deadlineLabel(words, contract, now) })
          : t('complex.miss.titleUndated')
      }
      notes={[isAhead && describeTiming(words, contract, now).caution]}
    />
  );
}

/** The warning after "Won". It counts down to the nearest duty until the user has signed. */
export function WonWarning({ timeline, turn, now }) {
  const words = useWords();
  const progress = useProgress(timeline.complex.id);
  const { text, ...duty } = describeDuty(words, turn, timeline, now, progress);
  const firstContract = timeline.segments.find(({ stage }) => stage === 'contract');
  const lacksDocuments =
    kstDay(now) < firstContract?.firstDay && timeline.items.some((item) => item.documentsExpected);
  return (
    <Warning
      testID="won-warning"
      timeline={timeline}
      tone="danger"
      notes={[text, lacksDocuments && words.t('complex.duty.documentsExpected')]}
      {...duty}
    />
  );
}
