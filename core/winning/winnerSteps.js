// The paths after a result, in parts of `{name, isDone, isCurrent, …}`. `steps` are those of
// `listSteps`, and `turn` is `findTurn`'s.
import { listPayments } from './payments.js';

const withTask = (steps, task) => steps.filter(({ segment }) => segment.task === task);

const areOver = (steps) => steps.length > 0 && steps.every(({ state }) => state === 'ended');

/** A winner's: documents, the down payment, the contract, and the payments after it. */
export function outlineWin(timeline, user, steps, turn) {
  const { progress } = user;
  const hasSigned = progress.status === 'signed';
  // An allotted reserve is given dates of their own.
  const [documents, contracts] = ['documents', 'sign'].map((task) =>
    progress.isAllotted ? [] : withTask(steps, task),
  );
  const payments = listPayments(timeline, user);
  const down = payments.find(({ isOnSigning }) => isOnSigning) ?? null;
  const isAtDocuments = documents.length
    ? turn?.segment.task === 'documents'
    : !progress.isAllotted && contracts.every(({ state }) => state === 'upcoming');
  const current = hasSigned ? ['payments'] : isAtDocuments ? ['documents'] : ['down', 'contract'];
  return [
    { name: 'documents', steps: documents, isDone: hasSigned || areOver(documents) },
    { name: 'down', payment: down, isDone: hasSigned || Boolean(down?.isPaid) },
    { name: 'contract', steps: contracts, isDone: hasSigned },
    { name: 'payments', payments: payments.filter((one) => one !== down), isDone: false },
  ].map((part) => ({ ...part, isCurrent: current.includes(part.name) }));
}

/** A reserve's: documents, then the draw, which is `printed`, booked, or still to be called. */
export function outlineReserve(steps, turn) {
  const documents = withTask(steps, 'documents');
  const visits = withTask(steps, 'attend').filter(({ state }) => state !== 'ended');
  const isAtDocuments = turn?.segment.task === 'documents';
  return [
    { name: 'documents', steps: documents, isDone: areOver(documents), isCurrent: isAtDocuments },
    {
      name: 'draw',
      printed: visits.find(({ segment }) => segment.appointment.isPrinted),
      isWaiting: !visits.length,
      isDone: false,
      isCurrent: !isAtDocuments,
    },
  ];
}
