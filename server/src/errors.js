/** A fault that the operator can mend. The command prints its message, with no stack trace. */
export class OperatorError extends Error {}

/** Serving the sample instead would sign every user out, and show them invented dates. */
export const keyIsMissing = (place, setting) =>
  new OperatorError(
    `PORTAL_SERVICE_KEY is blank or unset, but ${place} holds real data. Set the key again. ` +
      `To see the sample data instead, use another ${setting}.`,
  );

/** Drizzle wraps a failed query in an error that quotes its values, which must not be logged. */
const withoutQuery = (error) => (error.query && error.cause) || error;

// A socket's failures, then PostgreSQL's classes for a lost connection, shutdown and no free slot.
const OUTAGE_CODE = /^(E(CONN\w+|PIPE|TIMEDOUT|\w+UNREACH|NOTFOUND|AI_AGAIN)|08...|57P0.|53300)$/;
// node-postgres gives these no code.
const OUTAGE_MESSAGE =
  /^Connection terminated|trying to connect$|is not queryable$|^Query read timeout$|^timeout expired$/;

/** PostgreSQL's own code for it. */
export const DISK_FULL = '53100';

export const isDiskFull = (error) => withoutQuery(error).code === DISK_FULL;

export function isDatabaseOutage(error) {
  const { code, message } = withoutQuery(error);
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

export function causeOf(error) {
  const { message, code } = withoutQuery(error);
  return message || code;
}

/** What is safe and useful to print about an error. */
export function describeError(error) {
  if (error instanceof OperatorError) return error.message;
  if (isDiskFull(error)) return `The database's disk is full: ${causeOf(error)}`;
  if (isDatabaseOutage(error)) return `The database cannot be reached: ${causeOf(error)}`;
  return withoutQuery(error).stack;
}
