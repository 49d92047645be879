import { groupedBy } from '../collections.js';

/** The offers in which two applications with one winner date can void each other. */
const EXCLUSIVE_OFFERS = ['ranked', 'remaining', 'convertibleRental'];

// A 무순위 counts only in a regulated area, and its feed does not say whether it is in one.
const isExclusive = ({ offer, rules }) =>
  EXCLUSIVE_OFFERS.includes(offer) ||
  (offer === 'unranked' && (rules.areaClass ?? 'regulated') === 'regulated');

/**
 * Among `timelines` (`{complex, segments}`), those that share a winner date with another.
 * Returns a Map from complex id to `{day, others}`, where `others` are complexes.
 */
export function findWinnerClashes(timelines) {
  const draws = timelines
    .filter(({ complex }) => isExclusive(complex))
    .flatMap(({ complex, segments }) =>
      segments
        .filter(({ stage }) => stage === 'winnerAnnounce')
        .map(({ firstDay }) => ({ complex, day: firstDay })),
    );
  const clashes = new Map();
  for (const [day, sameDay] of groupedBy(draws, (draw) => draw.day)) {
    const complexes = sameDay.map((draw) => draw.complex);
    for (const complex of complexes) {
      const others = complexes.filter((other) => other !== complex);
      if (others.length) clashes.set(complex.id, { day, others });
    }
  }
  return clashes;
}
