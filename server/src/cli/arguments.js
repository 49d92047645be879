import path from 'node:path';
import { parseArgs } from 'node:util';
import { OperatorError } from '../errors.js';
import { SETTING_NAMES } from '../settings.js';

export const USAGE = `Usage:
  aptcal serve                       Serve the API and the web app, and import on a timer
  aptcal import [--from YYYY-MM-DD]  Import the notices announced since that date
  aptcal import --complex <id>       Read one complex and its announcement again
  aptcal status                      Show each source's last success, rows and calls
  aptcal backup <file>               Save the database and the operator's files, even while serving
  aptcal restore [--replace] <file>  Put a backup back, with the server stopped

Settings are environment variables, or lines in a .env file in the current folder:
${SETTING_NAMES.join(', ')
  .replace(/(.{1,99})(?: |$)/g, '$1\n')
  .trimEnd()}.`;

const OPTIONS = {
  serve: {},
  import: { from: { type: 'string' }, complex: { type: 'string' } },
  status: {},
  backup: {},
  restore: { replace: { type: 'boolean' } },
};
const TAKING_A_FILE = ['backup', 'restore'];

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

/** The job that the command line asks for: `{command, from, complexId}` or `{command, file, replace}`. */
export async function readJob([command, ...args]) {
  if (command === 'help' || [command, ...args].some((arg) => ['--help', '-h'].includes(arg))) {
    return { command: 'help' };
  }
  if (!Object.hasOwn(OPTIONS, command)) {
    throw new UsageError(command ? `There is no command "${command}".` : 'Name a command.');
  }
  const allowPositionals = TAKING_A_FILE.includes(command);
  let values, positionals;
  try {
    ({ values, positionals } = parseArgs({ args, options: OPTIONS[command], allowPositionals }));
  } catch (error) {
    throw new UsageError(error.message);
  }
  if (allowPositionals) {
    if (positionals.length !== 1 || !positionals[0]) {
      throw new UsageError(`aptcal ${command} needs the name of one file.`);
    }
    // Resolved now, because whoever does the job works in DATA_DIR.
    return { command, file: path.resolve(positionals[0]), replace: values.replace };
  }
  if (command === 'import') await checkImportOptions(values);
  return { command, from: values.from, complexId: values.complex };
}
