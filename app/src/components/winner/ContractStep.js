import { useState } from 'react';
import { useCopy } from '../../hooks/useCopy';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Note } from '../common';
import { AppointmentSheet } from '../complex/AppointmentSheet';
import { Appointments } from '../complex/Appointments';
import { SlotDays } from '../complex/SlotDays';
import { NumberedStep } from './NumberedStep';
import { offerKey } from './offerKey';
import { FramedRow } from './parts';

export function BookButton({ timeline, now, kind }) {
  const { t } = useWords();
  const [isBooking, setBooking] = useState(false);
  return (
    <>
      <ActionButton kind="quiet" label={t('winner.book')} onPress={() => setBooking(true)} />
      {isBooking && (
        <AppointmentSheet
          timeline={timeline}
          now={now}
          kind={kind}
          onClose={() => setBooking(false)}
        />
      )}
    </>
  );
}

/** Where to go and whom to call, each to copy. */
export function PlaceAndPhone({ terms }) {
  const { t } = useWords();
  const copy = useCopy();
  const rows = { 'location-outline': terms?.contractPlace?.text, 'call-outline': terms?.phone };
  return (
    <>
      {Object.entries(rows).map(
        ([icon, text]) =>
          text && (
            <FramedRow
              key={icon}
              icon={icon}
              label={text}
              action={t('winner.copy')}
              onPress={() => copy(text)}
            />
          ),
      )}
      {!terms?.contractPlace && <Note>{t('winner.contract.placeUnknown')}</Note>}
    </>
  );
}

export function ContractStep({ number, part, timeline, terms, progress, now }) {
  const { t } = useWords();
  const { complex } = timeline;
  const title = t('schedule.stage.contract');
  if (part.isDone) return <NumberedStep number={number} part={part} title={title} />;
  return (
    <NumberedStep
      number={number}
      part={part}
      title={title}
      action={<BookButton timeline={timeline} now={now} kind="contract" />}
    >
      <Appointments timeline={timeline} now={now} kind="contract" />
      <Appointments timeline={timeline} now={now} kind="draw" />
      {part.steps.map(({ segment }) => (
        <SlotDays
          key={segment.id}
          hideLabel={part.steps.length === 1}
          complex={complex}
          segment={segment}
          now={now}
        />
      ))}
      {!part.steps.length && (
        <Body>{t(progress.isAllotted ? 'winner.contract.ownDates' : 'schedule.noDates')}</Body>
      )}
      <PlaceAndPhone terms={terms} />
      <Note>{t(offerKey('winner.contract.bring', complex))}</Note>
    </NumberedStep>
  );
}
