import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Note, usePageStyles } from '../common';

const KEYS = [
  'special',
  'priority1',
  'priority2',
  'application',
  'unranked',
  'winnerAnnounce',
  'documents',
  'contract',
];
const UNBROKEN_SPACE = '\u00a0';

/** What the letters on the lines stand for. */
export function Legend() {
  const { t } = useTranslation();
  const { stages, colors } = useTheme();
  const { column } = usePageStyles();
  return (
    <Note aria-hidden style={[column, { lineHeight: 21, paddingVertical: 8 }]}>
      {KEYS.flatMap((key) => [
        <Text
          key={key}
          style={{
            backgroundColor: (stages[key] ?? stages.priority1).fill,
            color: colors.onFill,
            fontWeight: '700',
          }}
        >
          {UNBROKEN_SPACE + t(`schedule.letter.${key}`) + UNBROKEN_SPACE}
        </Text>,
        `${` ${t(`schedule.stage.${key}`)}`.replaceAll(' ', UNBROKEN_SPACE)}   `,
      ])}
    </Note>
  );
}
