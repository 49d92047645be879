// Sheets that take one thing. Each calls `onSave` with it, or with null when it was cleared.
import { parseTypedCount, readPercents } from '@aptcal/core';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Note, Sheet, TextField } from '../common';
import { useAmountField } from './useAmountField';
import { useDayField } from './useDayField';

const PARTS = ['down', 'interim', 'balance'];

/** `value` is undefined while what is typed cannot be saved. */
export function SavingSheet({ title, value, onRefused, onSave, onClose, children }) {
  const { t } = useWords();
  function save() {
    if (value === undefined) return onRefused();
    onSave(value);
    onClose();
  }
  return (
    <Sheet
      isForm
      title={title}
      onClose={onClose}
      footer={<ActionButton label={t('common.save')} onPress={save} />}
    >
      {children}
      <Note>{t('winner.private')}</Note>
    </Sheet>
  );
}

const fieldSheet = (useField) =>
  function FieldSheet({ title, help, initial, findProblem, ...props }) {
    const [showsError, setShowsError] = useState(false);
    const [field, value] = useField(title, initial, { showsError, findProblem });
    return (
      <SavingSheet title={title} value={value} onRefused={() => setShowsError(true)} {...props}>
        {field}
        <Body>{help}</Body>
      </SavingSheet>
    );
  };

function useNumberField(label, initial, { showsError }) {
  const { t } = useWords();
  const [text, setText] = useState(String(initial ?? ''));
  const number =
    text.trim() === '' ? null : (parseTypedCount(text.replace(/번\s*$/, '')) ?? undefined);
  const error = showsError && number === undefined && t('winner.reserve.badNumber');
  const field = (
    <TextField
      label={label}
      inputMode="numeric"
      value={text}
      onChangeText={setText}
      error={error}
    />
  );
  return [field, number];
}

export const AmountSheet = fieldSheet(useAmountField);
export const DaySheet = fieldSheet(useDayField);
export const NumberSheet = fieldSheet(useNumberField);

export function PercentsSheet({ initial, ...props }) {
  const { t } = useWords();
  const [texts, setTexts] = useState(
    PARTS.map((part) => String(initial?.[`${part}Percent`] ?? '')),
  );
  const [showsError, setShowsError] = useState(false);
  const { percents, error } = readPercents(texts);
  return (
    <SavingSheet
      title={t('winner.plan.enterPercents')}
      value={texts.join('').trim() === '' ? null : percents}
      onRefused={() => setShowsError(true)}
      {...props}
    >
      {PARTS.map((part, index) => (
        <TextField
          key={part}
          label={`${t(`payment.kind.${part}`)} (%)`}
          inputMode="decimal"
          value={texts[index]}
          onChangeText={(text) => setTexts(texts.map((old, at) => (at === index ? text : old)))}
          error={showsError && error && index === PARTS.length - 1 && t(`winner.plan.${error}`)}
        />
      ))}
    </SavingSheet>
  );
}
