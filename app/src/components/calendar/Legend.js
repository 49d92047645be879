import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Note, PageColumn } from '../common';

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

const Dot = styled.Text(({ theme, $stage }) => ({ color: theme.stages[$stage].mark }));

/** What the colours of the dots and lines stand for. */
export function Legend() {
  const { t } = useWords();
  return (
    <PageColumn aria-hidden $above="sm" $below="md">
      <Note>
        {STAGES.flatMap((stage) => [
          <Dot key={stage} $stage={stage}>
            ●
          </Dot>,
          `${unbroken(` ${t(`schedule.stage.${stage}`)}`)}   `,
        ])}
      </Note>
    </PageColumn>
  );
}
