import { overlaps, spokenLine, stageKey } from '@aptcal/core';
import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../../theme/themedStyles';
import { dayPosition, layOutLine, percent, placed, widestGap } from '../../utils/barGeometry';
import { LightText, LightView } from '../common';

const BAR_HEIGHT = 16;
const ROW_HEIGHT = BAR_HEIGHT + 2;
const NAMED_FROM = 0.28;

const useStyles = themedStyles(({ colors, type }) => {
  const text = {
    position: 'absolute',
    height: BAR_HEIGHT,
    ...type.tiny,
    lineHeight: BAR_HEIGHT,
    textAlign: 'center',
  };
  return {
    rail: {
      position: 'absolute',
      top: BAR_HEIGHT / 2 - 1,
      height: 2,
      backgroundColor: colors.rail,
    },
    bar: { ...text, borderRadius: 4, overflow: 'hidden' },
    name: { ...text, color: colors.body, fontWeight: '600' },
    // Static, or on the web it would cover the ellipsis of a long name.
    nameGround: { position: 'static', backgroundColor: colors.card },
    now: { position: 'absolute', top: -3, bottom: -1, width: 2, backgroundColor: colors.strong },
  };
});

/**
 * A complex as one line along a day `axis`, with a lettered bar for each stage. `named` writes
 * its name on the line too.
 */
export function StageLine({ words, timeline, axis, now, named }) {
  const { t } = words;
  const styles = useStyles();
  const { stages, colors } = useTheme();
  const { complex } = timeline;
  const { rail, bars, rows } = layOutLine(timeline, axis);
  const spoken = spokenLine(
    words,
    complex,
    timeline.segments.filter((segment) => overlaps(segment, axis)),
  );
  const nowAt = named ? null : dayPosition(now, axis);
  const gap = named && widestGap(bars);
  const nameBar = named && bars.find(({ width }) => width > gap.width);

  function barLabel(bar) {
    const key = stageKey(bar.segment, complex);
    if (bar === nameBar) return `${t(`schedule.stage.${key}`)} · ${complex.name}`;
    return t(`schedule.${bar.width >= NAMED_FROM ? 'stage' : 'letter'}.${key}`);
  }

  return (
    <LightView
      accessible
      role="img"
      aria-label={named ? `${complex.name}. ${spoken}` : spoken}
      style={{ height: rows * ROW_HEIGHT }}
    >
      <LightView style={[styles.rail, placed(rail)]} />
      {nowAt !== null && <LightView style={[styles.now, { left: percent(nowAt) }]} />}
      {named && !nameBar && (
        <Text numberOfLines={1} maxFontSizeMultiplier={1.2} style={[styles.name, placed(gap)]}>
          <Text style={styles.nameGround}>{`\u00a0${complex.name}\u00a0`}</Text>
        </Text>
      )}
      {bars.map((bar) => {
        const { fill, tint, text } = stages[bar.stage];
        const look =
          now >= bar.over
            ? { backgroundColor: tint, color: text }
            : { backgroundColor: fill, color: colors.onFill };
        return (
          <LightText
            key={bar.segment.id}
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={1.2}
            style={[styles.bar, { ...placed(bar), ...look, top: bar.row * ROW_HEIGHT }]}
          >
            {barLabel(bar)}
          </LightText>
        );
      })}
    </LightView>
  );
}
