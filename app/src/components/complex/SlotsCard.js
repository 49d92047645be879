import { appointmentSegment, describeStep, isOutsidePeriod } from '@aptcal/core';
import { useAct } from '../../hooks/useAct';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Card, Column, Heading, IconButton, Note, Row } from '../common';
import { SlotDays } from './SlotDays';

function Appointments({ timeline: { complex, segments }, now }) {
  const words = useWords();
  const { t } = words;
  const act = useAct(complex.id);
  return useProgress(complex.id).appointments.map((appointment) => {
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

/** The contract's slots, the document days until they are over, and the user's own appointments. */
export function SlotsCard({ timeline, now, onAddAppointment }) {
  const { t, format } = useWords();
  const { complex, segments } = timeline;
  const documents = segments.filter(({ stage, over }) => stage === 'documents' && now < over);
  const contracts = segments.filter(({ stage }) => stage === 'contract');
  const drawDays = (segment) => (
    <SlotDays key={segment.id} complex={complex} segment={segment} now={now} />
  );
  return (
    <>
      {documents.length > 0 && (
        <Card testID="document-slots">
          <Heading>{format.zoned(t('complex.slots.documents'))}</Heading>
          {documents.map(drawDays)}
          <Note>{t('complex.slots.documentsNote')}</Note>
        </Card>
      )}
      <Card testID="contract-slots" $gap="xl">
        <Heading>{format.zoned(t('complex.slots.contract'))}</Heading>
        {contracts.length ? contracts.map(drawDays) : <Body>{t('schedule.noDates')}</Body>}
        <Appointments timeline={timeline} now={now} />
        <ActionButton
          kind="outlined"
          label={t('complex.appointment.add')}
          onPress={onAddAppointment}
        />
      </Card>
    </>
  );
}
