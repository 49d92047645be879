import { isOutsidePeriod } from '@aptcal/core';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { showToast } from '../../utils/showToast';
import { ActionButton, Body, Card, Column, Heading, IconButton, Note, Row } from '../common';
import { SlotDays } from './SlotDays';

function Appointments({ timeline: { complex, segments } }) {
  const { t, format } = useWords();
  const { progress, change } = useProgress(complex.id);
  const { appointments } = progress;

  function remove(id) {
    change({ appointments: appointments.filter((other) => other.id !== id) });
    const undo = { label: t('common.undo'), onPress: () => change({ appointments }) };
    showToast(t('complex.appointment.removed'), { action: undo });
  }

  return appointments.map(({ id, kind, at }) => {
    const label = `${t(`schedule.appointment.${kind}`)}: ${format.instant(Date.parse(at))}`;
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
          onPress={() => remove(id)}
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
        <Appointments timeline={timeline} />
        <ActionButton
          kind="outlined"
          label={t('complex.appointment.add')}
          onPress={onAddAppointment}
        />
      </Card>
    </>
  );
}
