import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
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
  return (
    <LightText aria-hidden style={styles.legend}>
      {STAGES.flatMap((stage) => [
        <LightSpan key={stage} style={{ color: stages[stage].mark }}>
          ●
        </LightSpan>,
        `${unbroken(` ${t(`schedule.stage.${stage}`)}`)}   `,
      ])}
    </LightText>
  );
});
