import { formatWon, possibleAmounts } from '@aptcal/core';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { Body, Chip, ChipRow, TextField } from '../common';

/**
 * A field for money as people write it. Returns `[field, won]`, where `won` is null while it is
 * empty, and undefined while it is no amount or could be several.
 */
export function useAmountField(label, initial, { showsError }) {
  const { t } = useWords();
  const [text, setText] = useState(initial === null ? '' : formatWon(initial));
  const amounts = possibleAmounts(text);
  const isEmpty = text.trim() === '';
  const field = (
    <>
      <TextField
        label={label}
        placeholder={t('winner.amount.example')}
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        hint={amounts.length === 1 ? formatWon(amounts[0]) : null}
        error={showsError && !isEmpty && !amounts.length && t('winner.amount.bad')}
      />
      {amounts.length > 1 && (
        <>
          <Body role={showsError ? 'alert' : undefined} $tone="warning">
            {t('winner.amount.which')}
          </Body>
          <ChipRow>
            {amounts.map(formatWon).map((amount) => (
              <Chip key={amount} role="button" label={amount} onPress={() => setText(amount)} />
            ))}
          </ChipRow>
        </>
      )}
    </>
  );
  return [field, isEmpty ? null : amounts.length === 1 ? amounts[0] : undefined];
}
