import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Note, PageColumn } from '../common';

const KEYS = [
  'special',
  'priority1',
  'priority2',
  'application',
  'unranked',
  'shortlist',
  'winnerAnnounce',
  'documents',
  'contract',
];
const UNBROKEN_SPACE = '\u00a0';

const Lines = styled(Note)(({ theme }) => ({ lineHeight: `${theme.type.body.lineHeight}px` }));
const Letter = styled.Text(({ theme: { stages, colors }, $stage }) => ({
  backgroundColor: (stages[$stage] ?? stages.priority1).fill,
  color: colors.onFill,
  fontWeight: '700',
}));

/** What the letters on the lines stand for. */
export function Legend() {
  const { t } = useWords();
  return (
    <PageColumn aria-hidden $above="md" $below="md">
      <Lines>
        {KEYS.flatMap((key) => [
          <Letter key={key} $stage={key}>
            {UNBROKEN_SPACE + t(`schedule.letter.${key}`) + UNBROKEN_SPACE}
          </Letter>,
          `${` ${t(`schedule.stage.${key}`)}`.replaceAll(' ', UNBROKEN_SPACE)}   `,
        ])}
      </Lines>
    </PageColumn>
  );
}
