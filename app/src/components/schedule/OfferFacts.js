import { UNRANKED_STAGES, placeName, priceRange, sizeRange } from '@aptcal/core';
import { themedStyles } from '../../theme/themedStyles';
import { LightText, LightView } from '../common';

const useStyles = themedStyles(({ colors, type, space }) => ({
  line: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  facts: { flexShrink: 1, ...type.note, color: colors.muted },
  price: { flexShrink: 1, ...type.label, color: colors.strong },
}));

/** "서울 서초구 · 59–84㎡ · 9.8–13.4억". What no source gives is left out. */
export function OfferFacts({ words, timeline: { complex, segments } }) {
  const { t } = words;
  const styles = useStyles();
  const { housingType, units } = complex;
  // Most offers are private sales, and a remainder can be a single home.
  const isRemainder = segments.some(({ stage }) => UNRANKED_STAGES.includes(stage));
  const facts = [
    placeName(words, complex),
    housingType !== 'privateApt' && t(`schedule.housingType.${housingType}`),
    isRemainder && units > 0 && t('calendar.units', { count: units }),
    sizeRange(complex),
  ].filter(Boolean);
  const price = priceRange(words, complex, { isShort: true });
  // Two texts, so that a price moves to the next line whole.
  return (
    <LightView style={styles.line}>
      <LightText style={styles.facts}>{facts.join(' · ') + (price ? ' ·' : '')}</LightText>
      {price && <LightText style={styles.price}>{price}</LightText>}
    </LightView>
  );
}
