import { formatWon } from './formatWon';

test.each([
  [850_000_000, '8억 5,000만 원'],
  [16_000_000_000, '160억 원'],
  [253_400, '25만 3,400 원'],
  [0, '0 원'],
])('%d won reads %s', (amount, text) => expect(formatWon(amount)).toBe(text));
