import { useWords } from '../../hooks/useWords';
import { ActionButton, TextField } from '../common';

export function PhoneStep({ phone, error, isBusy, onChange, onSubmit }) {
  const { t } = useWords();
  return (
    <>
      <TextField
        label={t('account.phone')}
        placeholder="010-1234-5678"
        inputMode="tel"
        autoComplete="tel"
        textContentType="telephoneNumber"
        enterKeyHint="send"
        readOnly={isBusy}
        value={phone}
        error={error}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      <ActionButton label={t('account.sendCode')} busy={isBusy} onPress={onSubmit} />
    </>
  );
}
