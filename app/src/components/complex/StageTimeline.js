import { distinct } from '@aptcal/core';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Card, Note, Row } from '../common';
import { Appointments } from './Appointments';
import { StageRow, UndatedContract } from './StageRow';

// Its rows are thumb-high already.
const Rows = styled(Card)(({ theme }) => ({
  paddingTop: theme.space.sm,
  paddingBottom: theme.space.sm,
}));

const AddButton = styled(ActionButton)({ maxWidth: '100%' });

/** A line for each stage and, with `onAddAppointment`, the user's own appointments. */
export function StageTimeline({ timeline, now, onAddAppointment }) {
  const { t } = useWords();
  const { complex, segments, days } = timeline;
  const years = days && distinct([days.from.slice(0, 4), days.to.slice(0, 4)]).join('–');
  const lacksContract = days && !segments.some(({ stage }) => stage === 'contract');
  return (
    <Rows testID="stage-timeline" $gap="none">
      {segments.map((segment) => (
        <StageRow key={segment.id} complex={complex} segment={segment} now={now} />
      ))}
      {lacksContract && <UndatedContract />}
      {onAddAppointment && <Appointments timeline={timeline} now={now} />}
      <Row $spread $wrap $rowGap="none">
        {days ? (
          <Note>{t('complex.timesAreKst', { years })}</Note>
        ) : (
          <Body $bold>
            {t(complex.status === 'cancelled' ? 'schedule.cancelled' : 'schedule.noDates')}
          </Body>
        )}
        {onAddAppointment && (
          <AddButton
            kind="quiet"
            icon="add"
            label={t('complex.appointment.add')}
            onPress={onAddAppointment}
          />
        )}
      </Row>
    </Rows>
  );
}
