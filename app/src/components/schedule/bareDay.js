/** "1.13" or "13 Jan", for where a weekday has no room. */
export function bareDay({ t }, day) {
  const month = t('time.shortMonths').split(' ')[Number(day.slice(5, 7)) - 1];
  return t('time.bareDay', { month, date: Number(day.slice(8)) });
}
