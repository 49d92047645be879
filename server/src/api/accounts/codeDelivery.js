import { createHmac } from 'node:crypto';
import { ApiError } from '../errors.js';

const HOOK_TIMEOUT_MS = 10_000;

// Under 90 bytes in EUC-KR, which is one SMS.
const textFor = (code) => `[청약 캘린더] 인증번호는 ${code}입니다. 다른 사람에게 알려 주지 마세요.`;

/** The time is signed too, so that the receiver can refuse a replay. */
function signatureHeaders(secret, body, now) {
  const timestamp = Math.floor(now / 1000);
  const digest = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  return { 'x-aptcal-timestamp': timestamp, 'x-aptcal-signature': `sha256=${digest}` };
}

/** The hook's address and its reply stay out of the log: they may hold a key, a number or a code. */
function notSent(cause) {
  console.error(`The SMS hook failed: ${cause}`);
  return new ApiError(502, 'code_not_sent', 'The code could not be sent. Try again in a minute.');
}

const hookSender =
  ({ smsWebhookUrl, smsWebhookSecret }, clock) =>
  async (message) => {
    const body = JSON.stringify(message);
    const response = await fetch(smsWebhookUrl, {
      method: 'POST',
      body,
      headers: {
        'content-type': 'application/json',
        ...(smsWebhookSecret && signatureHeaders(smsWebhookSecret, body, clock())),
      },
      // Following one would hand the code to an address that the operator did not choose.
      redirect: 'manual',
      signal: AbortSignal.timeout(HOOK_TIMEOUT_MS),
    }).catch((error) => {
      throw notSent(error.cause?.code ?? error.name);
    });
    await response.body?.cancel();
    if (!response.ok) throw notSent(`it answered ${response.status}`);
  };

/** `{deliver(to, code), isOnConsole}`, or null where there is no safe way to deliver a code. */
export function chooseDelivery({ settings, clock, sendSms }) {
  const send = sendSms ?? (settings.smsWebhookUrl && hookSender(settings, clock));
  if (send) return { deliver: (to, code) => send({ to, text: textFor(code) }), isOnConsole: false };
  if (!settings.isSample) return null;
  return { deliver: (_to, code) => console.log(`Sign-in code: ${code}`), isOnConsole: true };
}
