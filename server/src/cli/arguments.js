import { parseArgs } from 'node:util';
import { OperatorError } from '../errors.js';

export const USAGE = `Usage:
  aptcal serve                       Serve the API and the web app, and import on a timer
  aptcal import [--from YYYY-MM-DD]  Import the notices announced since that date
  aptcal import --complex <id>       Read one complex and its announcement again
  aptcal status                      Show each source's last success, rows and calls

Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL, PORTAL_SERVICE_KEY,
PORTAL_BASE_URL, IMPORT_INTERVAL_SECONDS, SMS_WEBHOOK_URL, SMS_WEBHOOK_SECRET, TRUST_PROXY, WEB_ROOT.`;

const OPTIONS = {
  serve: {},
  import: { from: { type: 'string' }, complex: { type: 'string' } },
  status: {},
};

export class UsageError extends OperatorError {
  constructor(cause) {
    super(`${cause}\n\n${USAGE}`);
  }
}

async function checkImportOptions({ from, complex }) {
  const { ComplexIdField, isDay } = await import('#core');
  const { is } = await import('valibot');
  if (from !== undefined && complex !== undefined) {
    throw new UsageError('Give --from or --complex, not both.');
  }
  if (from !== undefined && !isDay(from)) {
    throw new UsageError(`--from needs a date such as 2026-01-31, not "${from}".`);
  }
  if (complex !== undefined && !is(ComplexIdField, complex)) {
    throw new UsageError(`--complex needs an id such as applyhome-2025000527, not "${complex}".`);
  }
}

/** The job that the command line asks for: `{command, from, complexId}`. */
export async function readJob([command, ...args]) {
  if (command === 'help' || [command, ...args].some((arg) => ['--help', '-h'].includes(arg))) {
    return { command: 'help' };
  }
  if (!Object.hasOwn(OPTIONS, command)) {
    throw new UsageError(command ? `There is no command "${command}".` : 'Name a command.');
  }
  let values;
  try {
    ({ values } = parseArgs({ args, options: OPTIONS[command] }));
  } catch (error) {
    throw new UsageError(error.message);
  }
  if (command === 'import') await checkImportOptions(values);
  return { command, from: values.from, complexId: values.complex };
}
