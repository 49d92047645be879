import BigNumber from 'bignumber.js';

const UNITS = [
  ['억', 100_000_000],
  ['만', 10_000],
  ['', 1],
];

/** 850,000,000 reads 8억 5,000만 원, in both languages, as it does on every announcement. */
export function formatWon(amount) {
  let rest = new BigNumber(amount).abs().integerValue();
  const parts = [];
  for (const [name, size] of UNITS) {
    const count = rest.dividedToIntegerBy(size);
    if (!count.isZero()) parts.push(count.toFormat() + name);
    rest = rest.modulo(size);
  }
  return `${amount < 0 ? '-' : ''}${parts.join(' ') || 0} 원`;
}

/** 985,000,000 reads 9.9억, and 35,000,000 reads 3,500만. */
export function shortWon(amount) {
  const [name, size] = UNITS.find(([, least]) => amount >= least) ?? UNITS.at(-1);
  const count = new BigNumber(amount).dividedBy(size).decimalPlaces(name === '억' ? 1 : 0);
  return count.toFormat() + (name || '원');
}
