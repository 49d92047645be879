import { isOutsidePeriod } from '@aptcal/core';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { withZone } from '../../utils/formatTime';
import {
  ActionButton,
  Body,
  Card,
  Column,
  Heading,
  IconButton,
  Note,
  Row,
  showToast,
} from '../common';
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
        <Column $grow $gap={0}>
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
  const { t } = useWords();
  const { complex, segments } = timeline;
  const documents = segments.filter(({ stage, over }) => stage === 'documents' && now < over);
  const contracts = segments.filter(({ stage }) => stage === 'contract');
  const daysOf = (segment) => (
    <SlotDays key={segment.id} complex={complex} segment={segment} now={now} />
  );
  return (
    <>
      {documents.length > 0 && (
        <Card testID="document-slots">
          <Heading>{withZone(t('complex.slots.documents'))}</Heading>
          {documents.map(daysOf)}
          <Note>{t('complex.slots.documentsNote')}</Note>
        </Card>
      )}
      <Card testID="contract-slots" $gap={12}>
        <Heading>{withZone(t('complex.slots.contract'))}</Heading>
        {contracts.length ? contracts.map(daysOf) : <Body>{t('schedule.noDates')}</Body>}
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
