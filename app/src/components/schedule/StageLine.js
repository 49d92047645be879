import { overlaps, spokenLine, stageKey } from '@aptcal/core';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../../theme/themedStyles';
import { dayPosition, layOutLine, percent, placed, spreadApart } from '../../utils/barGeometry';
import { LightText, LightView } from '../common';
import { MOST_TRACK_SCALE, textWidth, trackWidth } from './textRoom';

const BAR_HEIGHT = 10;
const ROW_HEIGHT = BAR_HEIGHT + 2;
const WORD_HEIGHT = 16;
const WORD_GAP = 4;

const useStyles = themedStyles(({ colors, type, space }) => ({
  line: { marginTop: space.sm },
  rail: { position: 'absolute', top: BAR_HEIGHT / 2 - 1, height: 2, backgroundColor: colors.rail },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: 3 },
  word: {
    position: 'absolute',
    bottom: 0,
    ...type.tiny,
    lineHeight: WORD_HEIGHT,
    textAlign: 'center',
  },
  now: {
    position: 'absolute',
    top: -3,
    bottom: WORD_HEIGHT - 1,
    width: 2,
    backgroundColor: colors.strong,
  },
}));

export const stageWord = ({ t }, segment, complex) =>
  t(`schedule.word.${stageKey(segment, complex)}`);

/** What a screen reader says of the part of a complex's line that is on `axis`. */
export const spokenPart = (words, { complex, segments }, axis) =>
  spokenLine(
    words,
    complex,
    segments.filter((segment) => overlaps(segment, axis)),
  );

/** Each word once, under its first bar. A day of a month is too narrow to hold one. */
function placeWords(words, bars, complex, face) {
  const labels = new Map();
  for (const bar of bars) {
    const word = stageWord(words, bar.segment, complex);
    if (labels.has(word)) continue;
    const width = (textWidth(word, face) + WORD_GAP) / trackWidth();
    labels.set(word, { word, stage: bar.stage, width, left: bar.left + (bar.width - width) / 2 });
  }
  const centre = ({ left, width }) => left + width / 2;
  return spreadApart([...labels.values()].sort((a, b) => centre(a) - centre(b)));
}

/** A complex as one line along a day `axis`, with a bar for each stage over its word. */
export function StageLine({ words, timeline, axis, now }) {
  const styles = useStyles();
  const { stages, type } = useTheme();
  const { rail, bars, rows } = layOutLine(timeline, axis);
  const nowAt = dayPosition(now, axis);
  return (
    <LightView
      accessible
      role="img"
      aria-label={spokenPart(words, timeline, axis)}
      style={[styles.line, { height: rows * ROW_HEIGHT + WORD_HEIGHT }]}
    >
      <LightView style={[styles.rail, placed(rail)]} />
      {bars.map((bar, index) => (
        <LightView
          key={index}
          style={[
            styles.bar,
            {
              ...placed(bar),
              top: bar.row * ROW_HEIGHT,
              backgroundColor: stages[bar.stage][now >= bar.over ? 'pale' : 'mark'],
            },
          ]}
        />
      ))}
      {nowAt !== null && <LightView style={[styles.now, { left: percent(nowAt) }]} />}
      {placeWords(words, bars, timeline.complex, type.tiny).map((label, index) => (
        <LightText
          key={index}
          numberOfLines={1}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={MOST_TRACK_SCALE}
          style={[styles.word, { ...placed(label), color: stages[label.stage].text }]}
        >
          {label.word}
        </LightText>
      ))}
    </LightView>
  );
}
