import { appointmentSegment, describeStep, isOutsidePeriod } from '@aptcal/core';
import { useAct } from '../../hooks/useAct';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { Body, Column, IconButton, Note, Row } from '../common';

/** The user's own appointments, of one `kind` or of all. */
export function Appointments({ timeline: { complex, segments }, now, kind: wanted }) {
  const words = useWords();
  const { t } = words;
  const act = useAct(complex.id);
  const { appointments } = useProgress(complex.id);
  const shown = appointments.filter(({ kind }) => !wanted || kind === wanted);
  return shown.map((appointment) => {
    const { id, kind, at } = appointment;
    const step = describeStep(words, { segment: appointmentSegment(appointment) }, complex, now);
    const label = `${step.label}: ${step.when}`;
    return (
      <Row key={id} testID="appointment">
        <Column $grow $gap="none">
          <Body $bold $color="strong">
            {label}
          </Body>
          {isOutsidePeriod(segments, kind, Date.parse(at)) && (
            <Note $tone="warning">{t('complex.appointment.outside')}</Note>
          )}
        </Column>
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('complex.appointment.remove', { label })}
          onPress={() => act({ type: 'removeAppointment', id })}
        />
      </Row>
    );
  });
}
