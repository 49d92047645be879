import { workOutMissPenalty } from '../schedule/index.js';

/** "Instalment 2" */
export function paymentLabel({ t }, { kind, number }) {
  const name = t(`payment.kind.${kind}`);
  return number ? t('payment.numbered', { kind: name, number }) : name;
}

/** When a payment is due, for a table that spans years. */
export function paymentDay({ t, format }, { kind, day, daysAfterSigning, isOnSigning }) {
  if (isOnSigning) return t('payment.onSigning');
  if (day) return format.dayWithYear(day);
  if (daysAfterSigning !== null) return t('payment.afterSigning', { count: daysAfterSigning });
  return t(kind === 'balance' ? 'payment.atMoveIn' : 'payment.undated');
}

/** What being allotted a unit costs a reserve in this kind of offer. */
export const drawCost = ({ t }, complex) => t(`draw.cost.${workOutMissPenalty(complex).kind}`);

/** One of `findWinConflicts` as `{title, text}`. */
export const describeConflict = ({ t }, { won, reasons }) => ({
  title: t('conflict.title', { name: won.name }),
  text: reasons.map((reason) => t(`conflict.${reason}`)).join(' '),
});
