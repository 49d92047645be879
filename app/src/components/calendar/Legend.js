import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useTheme } from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { selectPayingLines } from '../../store/starLines';
import { pageColumn } from '../../theme/pageColumn';
import { themedStyles } from '../../theme/themedStyles';
import { LightSpan, LightText } from '../common';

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
const WITH_PAYMENTS = [...STAGES, 'payment'];
const UNBROKEN_SPACE = '\u00a0';

const useStyles = themedStyles((theme) => ({
  legend: {
    ...pageColumn(theme),
    paddingTop: theme.space.sm,
    paddingBottom: theme.space.md,
    ...theme.type.note,
    color: theme.colors.muted,
  },
}));

// A word joiner between letters, since Hangul may otherwise break anywhere.
const unbroken = (text) => [...text.replaceAll(' ', UNBROKEN_SPACE)].join('\u2060');

/** What the colours of the dots and lines stand for. */
export const Legend = memo(function Legend() {
  const styles = useStyles();
  const { stages } = useTheme();
  const { t } = useWords();
  const isPaying = useSelector((state) => selectPayingLines(state).length > 0);
  return (
    <LightText aria-hidden style={styles.legend}>
      {(isPaying ? WITH_PAYMENTS : STAGES).flatMap((stage) => [
        <LightSpan key={stage} style={{ color: stages[stage].mark }}>
          ●
        </LightSpan>,
        `${unbroken(` ${t(`schedule.stage.${stage}`)}`)}   `,
      ])}
    </LightText>
  );
});
