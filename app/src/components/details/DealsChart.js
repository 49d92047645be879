import { isNewerHome, shortWon } from '@aptcal/core';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../theme/themedStyles';
import { Column, LightView, Note } from '../common';

const DOT = 10;
const HEIGHT = 34;
// Beyond a few dozen, dots on one line merge into a bar.
const MOST_IN_ONE_LANE = 24;
const LANES = [0, -8, 8];

const Labels = styled.View({ flexDirection: 'row', alignItems: 'flex-end' });
const Gap = styled.View(({ $share, $least = 0 }) => ({ flexGrow: $share, minWidth: $least }));
const Plot = styled.View({ height: HEIGHT, marginLeft: DOT, marginRight: DOT });

const centred = (width, height) => ({
  position: 'absolute',
  width,
  height,
  top: (HEIGHT - height) / 2,
  marginLeft: -width / 2,
});

const useStyles = themedStyles(({ colors }) => ({
  axis: { ...centred(0, 2), width: '100%', backgroundColor: colors.rail },
  dot: { ...centred(DOT, DOT), borderRadius: DOT, backgroundColor: colors.link, opacity: 0.8 },
  older: { opacity: 0.28 },
  median: { ...centred(2, HEIGHT), backgroundColor: colors.strong },
  sale: {
    ...centred(DOT + 4, DOT + 4),
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.star,
    transform: [{ rotate: '45deg' }],
  },
}));

/** A dot for each deal, with their median and the sale price, on one axis of price. */
export function DealsChart({ size: { deals, salePrice, medianPrice }, day }) {
  const { t } = useWords();
  const styles = useStyles();
  const prices = [salePrice, medianPrice, ...deals.map(({ price }) => price)];
  const [least, most] = [Math.min(...prices), Math.max(...prices)];
  const shareOf = (price) => (most === least ? 0.5 : (price - least) / (most - least));
  const at = (price) => ({ left: `${shareOf(price) * 100}%` });
  const isOlder = (deal) => isNewerHome(deal, day) === false;
  const lanes = deals.length > MOST_IN_ONE_LANE ? LANES : [0];
  const [left, right] = Object.entries({ sale: salePrice, median: medianPrice })
    .sort(([, a], [, b]) => a - b)
    .map(([name, price]) => ({
      share: shareOf(price),
      label: t(`details.price.chart.${name}`, { amount: shortWon(price) }),
    }));
  const spoken = t('details.price.chart.range', {
    least: shortWon(Math.min(...prices.slice(2))),
    most: shortWon(Math.max(...prices.slice(2))),
  });

  return (
    <Column
      accessible
      role="img"
      aria-label={[left.label, right.label, spoken].join(', ')}
      $gap="hair"
    >
      <Labels>
        <Gap $share={left.share} />
        <Note $bold $color="strong">
          {left.label}
        </Note>
        <Gap $share={right.share - left.share} $least={DOT} />
        <Note $bold $color="strong">
          {right.label}
        </Note>
        <Gap $share={1 - right.share} />
      </Labels>
      <Plot>
        <LightView style={styles.axis} />
        {deals.map((deal, index) => (
          <LightView
            key={index}
            style={[
              styles.dot,
              isOlder(deal) && styles.older,
              { ...at(deal.price), marginTop: lanes[index % lanes.length] },
            ]}
          />
        ))}
        <LightView style={[styles.median, at(medianPrice)]} />
        <LightView style={[styles.sale, at(salePrice)]} />
      </Plot>
      {deals.some(isOlder) && <Note $right>{t('details.price.chart.pale')}</Note>}
    </Column>
  );
}
