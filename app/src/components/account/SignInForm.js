import { CodeField, PhoneField } from '@aptcal/core';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import * as v from 'valibot';
import { useWords } from '../../hooks/useWords';
import { requestCode, signIn } from '../../store/watch';
import { Body, Card, Heading } from '../common';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';
import { failureText } from './wording';

const secondsFromNow = (seconds) => Date.now() + seconds * 1000;

export function SignInForm() {
  const words = useWords();
  const { t } = words;
  const dispatch = useDispatch();
  const [phone, setPhone] = useState('');
  // `{resendAt, isOnConsole, sentAt}`, once a code has been asked for.
  const [request, setRequest] = useState(null);
  const [busyWith, setBusyWith] = useState(null);
  const [error, setError] = useState(null);

  /** Resolves to the failure, if there was one. */
  async function attempt(name, work) {
    if (busyWith) return;
    setBusyWith(name);
    setError(null);
    try {
      await work();
    } catch (failure) {
      setError(failureText(words, failure));
      // A code sent a moment ago still works, so a refused resend leads to its field all the same.
      const wait = failure.body?.retryAfterSeconds;
      if (wait) setRequest((earlier) => ({ ...earlier, resendAt: secondsFromNow(wait) }));
      return failure;
    } finally {
      setBusyWith(null);
    }
  }

  function send() {
    if (!v.is(PhoneField, phone)) return setError(t('account.phoneInvalid'));
    return attempt('send', async () => {
      const { resendAfterSeconds, isOnConsole } = await dispatch(requestCode(phone));
      setRequest({ resendAt: secondsFromNow(resendAfterSeconds), isOnConsole, sentAt: Date.now() });
    });
  }

  function verify(code) {
    if (!v.is(CodeField, code)) return setError(t('account.codeInvalid'));
    return attempt('verify', () => dispatch(signIn({ phone, code })));
  }

  function editPhone(text) {
    setPhone(text);
    setRequest(null);
    setError(null);
  }

  return (
    <Card $gap="xl">
      <Heading>{t('account.pitchTitle')}</Heading>
      {request ? (
        <CodeStep
          // A new code starts with an empty field.
          key={request.sentAt}
          {...{ phone, request, error, busyWith }}
          onEdit={() => setError(null)}
          onSubmit={verify}
          onResend={send}
          onBack={() => editPhone(phone)}
        />
      ) : (
        <>
          <Body>{t('account.pitch')}</Body>
          <PhoneStep
            {...{ phone, error }}
            isBusy={Boolean(busyWith)}
            onChange={editPhone}
            onSubmit={send}
          />
        </>
      )}
    </Card>
  );
}
