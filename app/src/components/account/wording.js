import { MINUTE } from '@aptcal/core';
import { classifyFailure } from '../../store/watch';

const REFUSALS = {
  code_not_sent: 'network',
  sign_in_unavailable: 'signInOff',
  too_many_codes: 'tooManyCodes',
  too_many_tries: 'tooManyTries',
  wrong_code: 'wrongCode',
};

/** Minutes are rounded up, so that whoever waits this long is not refused again. */
export const waitText = ({ t, format }, seconds) =>
  seconds <= 60
    ? t('account.seconds', { count: seconds })
    : format.duration(Math.ceil(seconds / 60) * MINUTE);

export function failureText(words, error) {
  const reason = REFUSALS[error.body?.error] ?? classifyFailure(error);
  const seconds = error.body?.retryAfterSeconds;
  return words.t(`account.failures.${reason}`, { wait: seconds && waitText(words, seconds) });
}
