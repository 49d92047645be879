import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { LightSpan, Note, PageColumn } from '../common';

const STAGES = [
  'special',
  'priority1',
  'priority2',
  'unranked',
  'shortlist',
  'winnerAnnounce',
  'documents',
  'contract',
];
const UNBROKEN_SPACE = '\u00a0';

// A word joiner between letters, since Hangul may otherwise break anywhere.
const unbroken = (text) => [...text.replaceAll(' ', UNBROKEN_SPACE)].join('\u2060');

/** What the colours of the dots and lines stand for. */
export const Legend = memo(function Legend() {
  const { stages } = useTheme();
  const { t } = useWords();
  return (
    <PageColumn aria-hidden $above="sm" $below="md">
      <Note>
        {STAGES.flatMap((stage) => [
          <LightSpan key={stage} style={{ color: stages[stage].mark }}>
            ●
          </LightSpan>,
          `${unbroken(` ${t(`schedule.stage.${stage}`)}`)}   `,
        ])}
      </Note>
    </PageColumn>
  );
});
