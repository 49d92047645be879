import { LIVES_WITH, PROFILE_FIELDS, REGIONS, citiesIn, formatWon } from '@aptcal/core';
import { useState } from 'react';
import { useWords } from '../../hooks/useWords';
import { Callout, Column, TextField } from '../common';
import { ChipsField, ChoiceField } from './ChoiceField';

// An amount needs the full keyboard for 만 and 억.
const TYPED = {
  day: { inputMode: 'decimal', placeholder: 'YYYY.MM.DD' },
  count: { inputMode: 'numeric' },
  won: { inputMode: 'text' },
};

const CHIPS = {
  flag: [
    [true, 'profile.yes'],
    [false, 'profile.no'],
  ],
  company: LIVES_WITH.map((value) => [value, `profile.livesWith.${value}`]),
};

const toOptions = (t, places) =>
  places.map((value) => ({ value, label: t(`place.${value}`, { defaultValue: value }) }));

function AnswerField({ name, answer, reading, showsError, onChange }) {
  const { t } = useWords();
  const [wasLeft, setLeft] = useState(false);
  const { kind } = PROFILE_FIELDS[name];
  const { profile, errors } = reading;
  const label = t(`profile.field.${name}`);
  const hint = t(`profile.hint.${name}`, { defaultValue: '' });

  if (CHIPS[kind]) {
    const options = CHIPS[kind].map(([value, key]) => ({ value, label: t(key) }));
    return <ChipsField {...{ label, hint, options, onChange }} value={answer} />;
  }
  if (!TYPED[kind]) {
    const options = toOptions(t, kind === 'region' ? REGIONS : citiesIn(profile.residenceRegion));
    return <ChoiceField {...{ label, hint, options, onChange }} value={profile[name]} />;
  }
  return (
    <TextField
      label={label}
      // A forgotten 만 is easy to see once the amount is spelt out.
      hint={kind === 'won' && profile[name] !== null ? `= ${formatWon(profile[name])}` : hint}
      error={errors[name] && (showsError || wasLeft) && t(`profile.error.${errors[name]}`)}
      value={answer ?? ''}
      onChangeText={onChange}
      onFocus={() => setLeft(Boolean(errors[name]))}
      onBlur={() => setLeft(true)}
      autoComplete="off"
      autoCorrect={false}
      maxLength={40}
      {...TYPED[kind]}
    />
  );
}

/** Those of the fields `names` that apply. `reading` is what `readAnswers` makes of `answers`. */
export function AnswerFields({ names, answers, reading, showsErrors, onChange }) {
  const { t } = useWords();
  return (
    <Column $gap="xxl">
      {names
        .filter((name) => reading.asked.includes(name))
        .map((name) => (
          <AnswerField
            key={name}
            name={name}
            answer={answers[name] ?? null}
            reading={reading}
            showsError={showsErrors}
            onChange={(answer) => onChange({ [name]: answer })}
          />
        ))}
      {names
        .flatMap((name) => reading.doubts[name] ?? [])
        .map((doubt) => (
          <Callout key={doubt} role="alert" tone="warning" text={t(`profile.doubt.${doubt}`)} />
        ))}
    </Column>
  );
}
