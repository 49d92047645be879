import {
  APPOINTMENT_KINDS,
  contractDue,
  isOutsidePeriod,
  kstDay,
  kstInstant,
  kstIso,
  parseTypedDay,
  parseTypedTime,
} from '@aptcal/core';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Callout, Chip, ChipRow, Sheet, TextField } from '../common';

function suggestedDay(segments, now) {
  const contract = contractDue(segments, now);
  if (!contract || now >= contract.over) return '';
  return (now < contract.start ? contract.firstDay : kstDay(now)).replaceAll('-', '.');
}

/** Adds a time that the issuer gave the user alone. Any future time will do. */
export function AppointmentSheet({ timeline: { complex, segments }, now, onClose }) {
  const { t, format } = useWords();
  const { progress, change } = useProgress(complex.id);
  const [kind, setKind] = useState('contract');
  const [dayText, setDayText] = useState(suggestedDay(segments, now));
  const [timeText, setTimeText] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);

  const day = parseTypedDay(dayText);
  const time = parseTypedTime(timeText);
  const at = day && time ? kstInstant(day, time) : null;
  const isPastDay = day && day < kstDay(now);
  const errors = {
    day: !day ? 'badDay' : isPastDay && 'past',
    time: !time ? 'badTime' : !isPastDay && at !== null && at <= now && 'past',
  };
  const errorAt = (field) =>
    wasSubmitted && errors[field] && t(`complex.appointment.${errors[field]}`);

  function save() {
    setSubmitted(true);
    if (errors.day || errors.time) return;
    const appointments = [...progress.appointments, { id: nanoid(), kind, at: kstIso(at) }];
    change({ appointments: appointments.sort((a, b) => a.at.localeCompare(b.at)) });
    onClose();
  }

  return (
    <Sheet
      title={t('complex.appointment.add')}
      onClose={onClose}
      footer={<ActionButton label={t('common.save')} onPress={save} />}
    >
      <ChipRow role="radiogroup" aria-label={t('complex.appointment.kind')}>
        {APPOINTMENT_KINDS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`schedule.appointment.${value}`)}
            selected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </ChipRow>
      <TextField
        label={t('complex.appointment.day')}
        placeholder="YYYY.MM.DD"
        inputMode="decimal"
        value={dayText}
        onChangeText={setDayText}
        error={errorAt('day')}
      />
      <TextField
        label={t('complex.appointment.time')}
        hint={t('complex.appointment.timeHint')}
        placeholder="1430"
        inputMode="numeric"
        value={timeText}
        onChangeText={setTimeText}
        onSubmitEditing={save}
        error={errorAt('time')}
      />
      {at > now && <Body $bold>{format.instant(at)}</Body>}
      {at > now && isOutsidePeriod(segments, kind, at) && (
        <Callout role="status" tone="warning" text={t('complex.appointment.outside')} />
      )}
    </Sheet>
  );
}
