import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../../theme/themedStyles';
import { evenAxis, centredIn, layOutLine, placed, widestGap } from '../../utils/barGeometry';
import { LightButton, LightText, LightView } from '../common';
import { spokenPart, stageWord } from '../schedule/StageLine';
import { MOST_TRACK_SCALE, nameWithin, textWidth, trackWidth } from '../schedule/textRoom';

const BAR_HEIGHT = 17;
const INSET = 2;
export const LANE_HEIGHT = BAR_HEIGHT + 2 * INSET;
const WORD_ROOM = 36;

const useStyles = themedStyles(({ colors, type }) => {
  const text = {
    height: BAR_HEIGHT,
    ...type.tiny,
    lineHeight: BAR_HEIGHT,
    textAlign: 'center',
  };
  return {
    rail: {
      position: 'absolute',
      top: LANE_HEIGHT / 2 - 1,
      height: 2,
      backgroundColor: colors.rail,
    },
    bar: { ...text, position: 'absolute', borderRadius: 4 },
    name: {
      ...text,
      position: 'relative',
      alignSelf: 'center',
      top: INSET,
      color: colors.body,
      fontWeight: '600',
      backgroundColor: colors.card,
    },
  };
});

/** A starred complex's line through a week. Its name is in a bar or between two, where more fits. */
export const Lane = memo(function Lane({ words, timeline, week, now, onOpen }) {
  const styles = useStyles();
  const { stages, colors, type } = useTheme();
  const { complex } = timeline;
  const axis = evenAxis(week, week.sunday, 7);
  const { rail, bars, rows } = layOutLine(timeline, axis);
  const gap = widestGap(bars);
  const roomIn = (bar) => bar.width * trackWidth() - (bar === gap ? 0 : WORD_ROOM);
  const host = bars.reduce((best, bar) => (roomIn(bar) > roomIn(best) ? bar : best), gap);
  const name = nameWithin(complex.name, roomIn(host), type.tiny) ?? complex.name;
  return (
    <LightButton testID="lane" onPress={() => onOpen(complex.id)}>
      <LightView
        role="img"
        aria-label={`${complex.name}. ${spokenPart(words, timeline, axis)}`}
        style={{ height: rows * LANE_HEIGHT }}
      >
        <LightView style={[styles.rail, placed(rail)]} />
        {host === gap && (
          <LightText
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_TRACK_SCALE}
            style={[styles.name, centredIn(gap)]}
          >
            {`\u00a0${name}\u00a0`}
          </LightText>
        )}
        {bars.map((bar, index) => {
          const { fill, tint, text } = stages[bar.stage];
          const word = stageWord(words, bar.segment, complex);
          // Cutting a text short costs time even where it fits.
          const fits = bar !== host && textWidth(word, type.tiny) < bar.width * trackWidth();
          const look =
            now >= bar.over
              ? { backgroundColor: tint, color: text }
              : { backgroundColor: fill, color: colors.onFill };
          return (
            <LightText
              key={index}
              numberOfLines={fits ? undefined : 1}
              ellipsizeMode={bar === host ? 'tail' : 'clip'}
              maxFontSizeMultiplier={MOST_TRACK_SCALE}
              style={[styles.bar, { ...placed(bar), ...look, top: bar.row * LANE_HEIGHT + INSET }]}
            >
              {bar === host ? `${word} · ${name}` : word}
            </LightText>
          );
        })}
      </LightView>
    </LightButton>
  );
});
