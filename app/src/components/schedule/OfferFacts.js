import { UNRANKED_STAGES, placeName, priceRange, sizeRange } from '@aptcal/core';
import { Text } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';

const useStyles = themedStyles(({ colors, type }) => ({
  facts: { flexShrink: 1, ...type.note, color: colors.muted, textAlign: 'left' },
  price: { fontWeight: '700', color: colors.strong },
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
  return (
    <Text style={styles.facts}>
      {facts.join(' · ')}
      {price && ' · '}
      {price && <Text style={styles.price}>{price}</Text>}
    </Text>
  );
}
