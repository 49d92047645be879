/** 주택공급에 관한 규칙, 별표 1. */
export const MOST_POINTS = { homeless: 32, dependants: 35, account: 17, total: 84 };

function checkCount(name, value) {
  if (!Number.isFinite(value) || value < 0) {
    throw new RangeError(`${name} must be a number, 0 or more`);
  }
  return Math.floor(value);
}

const ownAccountPoints = (months) => (months < 6 ? 1 : Math.floor(months / 12) + 2);
const spouseAccountPoints = (months) => Math.min(3, Math.floor(months / 12) + 1);

/**
 * The three parts of the 84 points, and their total. `homelessYears` is null for those whose years
 * are not counted (owners, and unmarried people under 30); account months are null with no account.
 */
export function calculatePoints({
  homelessYears,
  dependants,
  accountMonths,
  spouseAccountMonths = null,
}) {
  const score = (name, value, pointsOf) => (value === null ? 0 : pointsOf(checkCount(name, value)));
  const homeless = Math.min(
    MOST_POINTS.homeless,
    score('homelessYears', homelessYears, (years) => 2 * (years + 1)),
  );
  const family = Math.min(MOST_POINTS.dependants, 5 + 5 * checkCount('dependants', dependants));
  const account = Math.min(
    MOST_POINTS.account,
    score('accountMonths', accountMonths, ownAccountPoints) +
      score('spouseAccountMonths', spouseAccountMonths, spouseAccountPoints),
  );
  return { homeless, dependants: family, account, total: homeless + family + account };
}
