import { spanLabel, spansOn } from '@aptcal/core';
import { memo } from 'react';
import { Dimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../../theme/themedStyles';
import {
  WHOLE_DAY,
  hourBar,
  hourPosition,
  percent,
  placed,
  widestGap,
} from '../../utils/barGeometry';
import { Hatch } from './Hatch';
import { MOST_TRACK_SCALE, textWidth, trackWidth } from './textRoom';
import { LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, type, space }) => {
  const { label } = type;
  return {
    track: { minHeight: 24, borderRadius: 7, backgroundColor: colors.track },
    bar: { position: 'absolute', top: 0, bottom: 0, borderRadius: 6, overflow: 'hidden' },
    onTrack: { ...label, position: 'absolute', lineHeight: 24, textAlign: 'center' },
    underTrack: { ...label, marginTop: space.hair },
    now: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 2,
      marginLeft: -1,
      backgroundColor: colors.strong,
    },
    // A bar covers the line, so that it cannot strike through the hours. This still points at now.
    pointer: {
      position: 'absolute',
      top: -6,
      marginLeft: -4,
      borderWidth: 4,
      borderTopWidth: 6,
      borderBottomWidth: 0,
      borderColor: 'transparent',
      borderTopColor: colors.strong,
    },
    ticks: { flexDirection: 'row', justifyContent: 'space-between', marginTop: space.hair },
    tick: { ...type.tiny, fontWeight: '400', color: colors.muted },
  };
});

function fits(text, share, face) {
  const { fontScale } = Dimensions.get('window');
  return fontScale <= MOST_TRACK_SCALE && textWidth(text, face) + 4 <= share * trackWidth();
}

/** A segment's open hours on one day. The hours are written on the bars, beside them or below. */
export function HourBar({ words, segment, day, now, hours = WHOLE_DAY }) {
  const styles = useStyles();
  const { stages, colors, type } = useTheme();
  // A payment has a day, and no hours that anyone has stated.
  if (segment.isWholeDay) return null;
  const { fill, pale, text } = stages[segment.stage];
  const isAssumed = segment.hours === 'assumed';
  const bars = spansOn(segment, day).map((span) => ({
    ...hourBar(span, day, hours),
    label: spanLabel(words, segment, span),
    isPale: isAssumed || now >= span.end,
  }));
  const nowAt = hourPosition(now, day, hours);
  const areInside = bars.every(({ label, width }) => fits(label, width, type.label));
  const together = bars.map(({ label }) => label).join(', ');
  const hasNow = nowAt >= 0 && nowAt < 1;
  // The line for now must not strike through the hours.
  const gap = widestGap(hasNow ? [...bars, { left: nowAt, width: 0 }] : bars);
  const isBeside = !areInside && fits(together, gap.width, type.label);

  return (
    <>
      <LightView style={styles.track}>
        {hasNow && <LightView style={[styles.now, { left: percent(nowAt) }]} />}
        {hasNow && <LightView style={[styles.pointer, { left: percent(nowAt) }]} />}
        {bars.map((bar) => (
          <LightView
            key={bar.left}
            testID="hour-bar"
            style={[styles.bar, placed(bar), { backgroundColor: bar.isPale ? pale : fill }]}
          >
            {isAssumed && <Hatch />}
          </LightView>
        ))}
        {areInside &&
          bars.map((bar) => (
            <LightText
              key={bar.label}
              style={[
                styles.onTrack,
                placed(bar),
                { color: bar.isPale ? colors.strong : colors.onFill },
              ]}
            >
              {bar.label}
            </LightText>
          ))}
        {isBeside && (
          <LightText style={[styles.onTrack, placed(gap), { color: text }]}>{together}</LightText>
        )}
      </LightView>
      {!areInside && !isBeside && (
        <LightText style={[styles.underTrack, { color: text }]}>{together}</LightText>
      )}
    </>
  );
}

const TICKS = ['00', '06', '12', '18', '24'];

export const HourTicks = memo(function HourTicks() {
  const styles = useStyles();
  return (
    <LightView aria-hidden style={styles.ticks}>
      {TICKS.map((tick) => (
        <LightText key={tick} style={styles.tick}>
          {tick}
        </LightText>
      ))}
    </LightView>
  );
});
