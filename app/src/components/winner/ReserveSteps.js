import { describeTiming, drawCost, outlineReserve, reserveListEnd } from '@aptcal/core';
import { useState } from 'react';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Callout, Divider } from '../common';
import { Appointments } from '../complex/Appointments';
import { BookButton, PlaceAndPhone } from './ContractStep';
import { DocumentsStep } from './DocumentsStep';
import { NumberedStep } from './NumberedStep';
import { NumberSheet } from './ValueSheets';
import { FramedRow } from './parts';

function DrawStep({ part, timeline, terms, now }) {
  const words = useWords();
  const { t, format } = words;
  const act = useAct(timeline.complex.id);
  const listEnd = reserveListEnd(timeline);
  return (
    <NumberedStep
      number={2}
      part={part}
      title={t('draw.label')}
      action={<BookButton timeline={timeline} now={now} kind="draw" />}
    >
      {part.printed && (
        <Body $bold $color="strong">
          {describeTiming(words, part.printed.segment, now).when}
        </Body>
      )}
      <Appointments timeline={timeline} now={now} kind="draw" />
      <Appointments timeline={timeline} now={now} kind="contract" />
      {part.isWaiting && (
        <Body>
          {listEnd
            ? t('winner.reserve.waitingUntil', { day: format.dayWithYear(listEnd) })
            : t('winner.reserve.waiting')}
        </Body>
      )}
      <Callout tone="warning" text={drawCost(words, timeline.complex)} />
      {part.printed && <PlaceAndPhone terms={terms} />}
      <ActionButton
        kind="outlined"
        label={t('winner.reserve.allotted')}
        onPress={() => act({ type: 'answer', status: 'won', isAllotted: true })}
      />
    </NumberedStep>
  );
}

export function ReserveSteps({ steps, ...shared }) {
  const { t } = useWords();
  const { timeline, progress, turn } = shared;
  const act = useAct(timeline.complex.id);
  const [isEditing, setEditing] = useState(false);
  const [documents, draw] = outlineReserve(steps, turn);
  const { reserveNumber: number } = progress;
  return (
    <>
      <FramedRow
        label={t('winner.reserve.number')}
        action={number === null ? t('winner.enter') : t('winner.reserve.numbered', { number })}
        onPress={() => setEditing(true)}
      />
      <DocumentsStep number={1} part={documents} {...shared} />
      <Divider />
      <DrawStep part={draw} {...shared} />
      {isEditing && (
        <NumberSheet
          title={t('winner.reserve.number')}
          help={t('winner.reserve.numberHelp')}
          initial={number}
          onSave={(reserveNumber) => act({ type: 'note', fields: { reserveNumber } })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
