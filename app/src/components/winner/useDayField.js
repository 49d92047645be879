import { parseTypedDay } from '@aptcal/core';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { TextField } from '../common';

/**
 * Returns `[field, day]`, where `day` is null while it is empty, and undefined while it is no day or
 * `findProblem(day)` words what is wrong with it.
 */
export function useDayField(label, initial, { showsError, findProblem }) {
  const { t, format } = useWords();
  const [text, setText] = useState(initial?.replaceAll('-', '.') ?? '');
  const day = text.trim() === '' ? null : (parseTypedDay(text) ?? undefined);
  const problem = day === undefined ? t('winner.badDay') : day && findProblem?.(day);
  const field = (
    <TextField
      label={label}
      placeholder="YYYY.MM.DD"
      inputMode="decimal"
      value={text}
      onChangeText={setText}
      hint={day && format.dayWithYear(day)}
      error={showsError && problem}
    />
  );
  return [field, problem ? undefined : day];
}
