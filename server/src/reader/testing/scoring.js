// Marks an announcement's findings against its labels: each value is right, missing or wrong.
import { squeezed } from '../document/text.js';

const STAGES = {
  application: 'priority1',
  winner: 'winnerAnnounce',
  documents: 'documents',
  contract: 'contract',
};
const LOANS = { deferredInterest: true, interestFree: true, buyerPaysInterest: true };
const DAYS_A_MONTH = 30;

/** A null label is not printed, so any value read for it is wrong. */
function mark(name, expected, read, isSame = (a, b) => String(a) === String(b)) {
  if (read === null || read === undefined)
    return expected === null || expected === undefined
      ? []
      : { name, verdict: 'missing', expected };
  const isRight = expected !== null && expected !== undefined && isSame(expected, read);
  return { name, verdict: isRight ? 'right' : 'wrong', expected, read };
}

const daysOf = (period) => period && `${period.from}~${period.to ?? period.from}`;

const clockOf = ({ hours, time } = {}) =>
  hours ? [hours.open, hours.close, hours.continuous, hours.lunch?.start].join() : time;

/** What a feed would give: every stage's dates but the documents', and a contract's first channel. */
const feedPeriods = (labels) =>
  ['application', 'winner', 'contract'].flatMap((name) =>
    (labels[name] ?? [])
      .slice(0, name === 'contract' ? 1 : undefined)
      .map(({ from, to = from, channel }) => ({
        stage: STAGES[name],
        from,
        to,
        ...(name === 'application' && channel && { channel }),
      })),
  );

function markStage(name, labelled, served, readings) {
  const [shown, printed] = [
    served.filter(({ stage }) => stage === STAGES[name]),
    readings.filter(({ stage }) => stage === STAGES[name] || stage === name),
  ];
  const unlabelled = shown.filter((period) => !labelled.map(daysOf).includes(daysOf(period)));
  return [
    ...unlabelled.map((period) => mark(`${name} days`, null, daysOf(period))),
    ...labelled.flatMap((period) => {
      const isSame = (other) => daysOf(other) === daysOf(period);
      const days = (name === 'documents' ? shown : printed).find(isSame);
      return [
        mark(`${name} days`, daysOf(period), daysOf(days)),
        mark(`${name} hours`, clockOf(period), clockOf(shown.find(isSame))),
      ];
    }),
  ];
}

/** The schedule is marked as it is served, so `applyFindings` is the pipeline's. */
export function markSchedule(labels, findings, applyFindings) {
  if (!('application' in labels)) return [];
  const served = applyFindings(feedPeriods(labels), findings);
  const [shortlist] = labels.shortlist ?? [];
  const shownShortlist = served.find((period) => period.shortlist)?.shortlist;
  return [
    ...Object.keys(STAGES).flatMap((name) =>
      markStage(name, labels[name] ?? [], served, findings.periods),
    ),
    mark('shortlist day', shortlist?.from, shownShortlist?.day),
    mark('shortlist hour', shortlist?.time, shownShortlist?.time),
    mark('rewin', labels.rewinYears, findings.rewin?.years),
    mark('residence', labels.residenceMonths, findings.residence?.months),
  ].flat();
}

function markPayments(labels, payments) {
  // A flat sum is no percentage of the price: such a plan has no right reading.
  const percent = (name) => (labels[name] === 'varies' ? null : labels[name]);
  const isFlat = labels.downPercent === 'varies';
  const [first, second] = payments?.downParts ?? [];
  const { day, days, months } = labels.secondDown ?? {};
  return [
    mark('down', percent('downPercent'), payments?.downPercent),
    mark('interim', isFlat ? null : percent('interimPercent'), payments?.interimPercent),
    labels.balancePercent === 'varies' && !isFlat
      ? []
      : mark('balance', percent('balancePercent'), payments?.balancePercent),
    mark('first down', labels.firstDownWon, first?.amount),
    mark(
      'second down',
      day ?? days ?? (months && months * DAYS_A_MONTH),
      second?.day ?? second?.daysAfterSigning,
    ),
    mark('instalments', labels.interimDays?.join() || null, payments?.interimDays.join() || null),
    // The label names a loan's interest terms, and is null for a loan offered without them.
    labels.interimLoan ? mark('loan', LOANS[labels.interimLoan], payments?.hasInterimLoan) : [],
  ];
}

export function markTerms(labels, { terms }) {
  const ban = terms?.resaleBan;
  const namesPlace = (keys, text) =>
    [keys].flat().some((key) => squeezed(text).includes(squeezed(key)));
  return [
    ...markPayments(labels, terms?.payments),
    mark('resale ban', labels.resaleBanMonths, ban && (ban.months ?? 'untilRegistration')),
    mark('residence duty', labels.residenceDutyYears, terms?.residenceDuty?.years),
    'contractPlaceKey' in labels
      ? mark('place', labels.contractPlaceKey, terms?.contractPlace?.text, namesPlace)
      : [],
  ].flat();
}
