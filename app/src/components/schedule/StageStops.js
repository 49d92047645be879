import { kstDay, stageKey, stageStops } from '@aptcal/core';
import { Fragment } from 'react';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../../theme/themedStyles';
import { LightText, LightView } from '../common';
import { bareDay } from './bareDay';
import { MOST_TRACK_SCALE, textWidth, trackWidth } from './textRoom';

const WORD_HEIGHT = 16;
const STOP_PADDING = 14;

const useStyles = themedStyles(({ colors, type, space }) => {
  const day = { paddingHorizontal: 3, ...type.tiny, lineHeight: WORD_HEIGHT, fontWeight: '600' };
  return {
    line: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginTop: space.md },
    link: { flexGrow: 1, height: 2, marginTop: WORD_HEIGHT / 2 - 1, backgroundColor: colors.rail },
    stacked: { alignItems: 'center' },
    word: {
      paddingHorizontal: space.xs,
      borderRadius: 4,
      ...type.tiny,
      lineHeight: WORD_HEIGHT,
    },
    day: { ...day, color: colors.strong },
    pastDay: { ...day, color: colors.muted, textDecorationLine: 'line-through' },
  };
});

const Stacked = ({ children }) => <LightView style={useStyles().stacked}>{children}</LightView>;

/** A complex's whole course in a row: each stage's word and date, joined by a line. */
export function StageStops({ words, timeline: { complex, segments }, now }) {
  const { t } = words;
  const styles = useStyles();
  const { stages, colors, type } = useTheme();
  const today = kstDay(now);
  const stops = stageStops(segments, now, (segment) => stageKey(segment, complex)).map((stop) => ({
    ...stop,
    word: t(`schedule.word.${stop.key}`),
    date: stop.day === today ? t('time.today') : bareDay(words, stop.day),
  }));
  if (stops.length < 2) return null;

  const text = stops.map(({ word, date }) => word + date).join('');
  const isRoomy = textWidth(text, type.tiny) + stops.length * STOP_PADDING <= trackWidth();
  return (
    <LightView testID="stage-stops" style={styles.line}>
      {stops.flatMap(({ stage, word, date, isOver }, index) => {
        const { fill, tint, text: ink } = stages[stage];
        const look = { backgroundColor: isOver ? tint : fill, color: isOver ? ink : colors.onFill };
        const Stop = isRoomy ? Fragment : Stacked;
        return [
          index > 0 && <LightView key={-index} style={styles.link} />,
          <Stop key={index}>
            <LightText maxFontSizeMultiplier={MOST_TRACK_SCALE} style={[styles.word, look]}>
              {word}
            </LightText>
            <LightText
              maxFontSizeMultiplier={MOST_TRACK_SCALE}
              style={isOver ? styles.pastDay : styles.day}
            >
              {date}
            </LightText>
          </Stop>,
        ];
      })}
    </LightView>
  );
}
