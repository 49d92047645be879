import { createHmac } from 'node:crypto';
import { ApiError } from '../errors.js';

// Under 90 bytes in EUC-KR, which is one SMS.
const textFor = (code) => `[청약 캘린더] 인증번호는 ${code}입니다. 다른 사람에게 알려 주지 마세요.`;

/** The time is signed too, so that the receiver can refuse a replay. */
function signatureHeaders(secret, body, now) {
  const timestamp = Math.floor(now / 1000);
  const digest = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  return { 'x-aptcal-timestamp': timestamp, 'x-aptcal-signature': `sha256=${digest}` };
}

/** The hook's address and its reply stay out of the log: they may hold a key, a number or a code. */
function notSent(log, cause) {
  log.error(`The SMS hook failed: ${cause}`);
  return new ApiError(502, 'code_not_sent', 'The code could not be sent. Try again in a minute.');
}

const hookSender =
  ({ smsWebhookUrl, smsWebhookSecret, smsTimeoutMs }, clock, log) =>
  async (message) => {
    const body = JSON.stringify(message);
    const response = await fetch(smsWebhookUrl, {
      method: 'POST',
      body,
      headers: {
        'content-type': 'application/json',
        ...signatureHeaders(smsWebhookSecret, body, clock()),
      },
      // Following one would hand the code to an address that the operator did not choose.
      redirect: 'manual',
      signal: AbortSignal.timeout(smsTimeoutMs),
    }).catch((error) => {
      throw notSent(log, error.cause?.code ?? error.name);
    });
    await response.body?.cancel();
    if (!response.ok) throw notSent(log, `it answered ${response.status}`);
  };

/** `{deliver(to, code), isOnConsole}`, or null where there is no safe way to deliver a code. */
export function chooseDelivery({ settings, clock, log, sendSms }) {
  const send = sendSms ?? (settings.smsWebhookUrl && hookSender(settings, clock, log));
  if (send) return { deliver: (to, code) => send({ to, text: textFor(code) }), isOnConsole: false };
  if (!settings.isSample) return null;
  // Whatever LOG_LEVEL is, since nobody could sign in otherwise.
  const screen = log.child({}, { level: 'info' });
  return { deliver: (_to, code) => screen.info(`Sign-in code: ${code}`), isOnConsole: true };
}
