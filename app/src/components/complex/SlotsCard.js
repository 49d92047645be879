import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Card, Heading, Note } from '../common';
import { Appointments } from './Appointments';
import { SlotDays } from './SlotDays';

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
