import {
  APPOINTMENT_KINDS,
  appointmentSegment,
  describeTiming,
  isOutsidePeriod,
  kstDay,
  kstIso,
  kstTime,
  readAppointment,
} from '@aptcal/core';
import { useState } from 'react';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Callout, Chip, ChipRow, Sheet, TextField } from '../common';

function suggestedDay({ segments }, kind, now) {
  const period = segments.find(({ stage, over }) => stage === kind && now < over);
  if (!period) return '';
  return (now < period.start ? period.firstDay : kstDay(now)).replaceAll('-', '.');
}

/** Adds a time that the issuer gave the user alone. Any future time will do. */
export function AppointmentSheet({ timeline, now, kind: firstKind = 'contract', onClose }) {
  const words = useWords();
  const { t } = words;
  const act = useAct(timeline.complex.id);
  const [kind, setKind] = useState(firstKind);
  const [dayText, setDayText] = useState(suggestedDay(timeline, firstKind, now));
  const [timeText, setTimeText] = useState('');
  const [wasSubmitted, setSubmitted] = useState(false);

  const { at, errors, afternoon } = readAppointment(dayText, timeText, now);
  const isDoubted = wasSubmitted && afternoon !== null;
  const errorAt = (field) =>
    wasSubmitted && !isDoubted && errors[field] && t(`complex.appointment.${errors[field]}`);

  function saveAt(instant) {
    act({ type: 'addAppointment', kind, at: instant });
    onClose();
  }

  function save() {
    setSubmitted(true);
    if (!errors.day && !errors.time && afternoon === null) saveAt(at);
  }

  const question = isDoubted && (
    <Callout role="alert" title={t('complex.appointment.didYouMean', { time: kstTime(afternoon) })}>
      {[afternoon, at]
        .filter((instant) => instant > now)
        .map((instant) => (
          <ActionButton
            key={instant}
            kind={instant === afternoon ? 'filled' : 'quiet'}
            label={t('complex.appointment.saveAs', { time: kstTime(instant) })}
            onPress={() => saveAt(instant)}
          />
        ))}
    </Callout>
  );
  const preview = at > now && appointmentSegment({ kind, at: kstIso(at) });
  return (
    <Sheet
      isForm
      title={t('complex.appointment.add')}
      onClose={onClose}
      footer={question || <ActionButton label={t('common.save')} onPress={save} />}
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
      {preview && <Body $bold>{describeTiming(words, preview, now).when}</Body>}
      {preview && afternoon === null && isOutsidePeriod(timeline.segments, kind, at) && (
        <Callout role="status" tone="warning" text={t('complex.appointment.outside')} />
      )}
    </Sheet>
  );
}
