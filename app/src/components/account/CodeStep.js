import { CODE_LENGTH } from '@aptcal/core';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Callout, Row, TextField } from '../common';
import { waitText } from './wording';

const SECOND = 1000;
const WHOLE_CODE = new RegExp(String.raw`\b\d{${CODE_LENGTH}}\b`);

/** People paste the whole text message, so the field has no `maxLength` to cut it short. */
function codeIn(typed) {
  const text = typed.normalize('NFKC');
  return text.match(WHOLE_CODE)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

function ResendButton({ resendAt, ...props }) {
  const words = useWords();
  const seconds = Math.floor((resendAt - useNow(SECOND)) / SECOND);
  const label =
    seconds > 0
      ? words.t('account.resendIn', { wait: waitText(words, seconds) })
      : words.t('account.resend');
  return <ActionButton kind="quiet" label={label} disabled={seconds > 0} {...props} />;
}

export function CodeStep({ phone, request, error, busyWith, onEdit, onSubmit, onResend, onBack }) {
  const { t } = useWords();
  const [code, setCode] = useState('');

  async function submit(whole) {
    const failure = await onSubmit(whole);
    // A full field takes no more digits. After any other failure the code may still be right.
    if (failure?.body?.error === 'wrong_code') setCode((typed) => (typed === whole ? '' : typed));
  }

  function change(typed) {
    const next = codeIn(typed);
    setCode(next);
    if (next === code) return;
    onEdit();
    if (next.length === CODE_LENGTH) submit(next);
  }

  return (
    <>
      {request.isOnConsole && <Callout text={t('account.codeOnConsole')} />}
      {request.sentAt && !request.isOnConsole && <Body>{t('account.codeSent', { phone })}</Body>}
      <TextField
        autoFocus
        label={t('account.code')}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        textContentType="oneTimeCode"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={code}
        error={error}
        onChangeText={change}
        onSubmitEditing={() => submit(code)}
      />
      <ActionButton
        label={t('account.signIn')}
        busy={busyWith === 'verify'}
        onPress={() => submit(code)}
      />
      <Row $spread $wrap $gap="none">
        <ResendButton resendAt={request.resendAt} busy={busyWith === 'send'} onPress={onResend} />
        <ActionButton
          kind="quiet"
          label={t('account.changeNumber')}
          disabled={Boolean(busyWith)}
          onPress={onBack}
        />
      </Row>
    </>
  );
}
