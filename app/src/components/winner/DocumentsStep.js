import { WINNER_SUPPLIES, listPapers, ownSupply, whenLabel } from '@aptcal/core';
import { useState } from 'react';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { ActionButton, Body, Chip, ChipRow, Note, Sheet } from '../common';
import { Appointments } from '../complex/Appointments';
import { NumberedStep } from './NumberedStep';
import { CheckRow } from './parts';

function PapersSheet({ complex, progress: { tickedPapers }, supply, list, onClose }) {
  const { t, format } = useWords();
  const act = useAct(complex.id);
  const note = (fields) => act({ type: 'note', fields });
  const { papers, isUsual, needsSupply } = list;
  const tick = (key, isOn) =>
    note({
      tickedPapers: [...tickedPapers.filter((other) => other !== key), ...(isOn ? [key] : [])],
    });
  return (
    <Sheet title={t('winner.papers.title')} onClose={onClose}>
      <Body $bold $tone="warning">
        {complex.noticeDate
          ? t('winner.papers.issuedFrom', { day: format.dayWithYear(complex.noticeDate) })
          : t('winner.papers.issuedFromNotice')}
      </Body>
      {!isUsual && (
        <ChipRow role="radiogroup" aria-label={t('winner.papers.supply')}>
          {WINNER_SUPPLIES.map((one) => (
            <Chip
              key={one}
              role="radio"
              label={t(`winner.supply.${one}`)}
              selected={one === supply}
              onPress={() => note({ supply: one })}
            />
          ))}
        </ChipRow>
      )}
      {needsSupply && <Body>{t('winner.papers.chooseSupply')}</Body>}
      {papers.map(({ key, name, condition }) => (
        <CheckRow
          key={key}
          label={name}
          hint={condition}
          isOn={tickedPapers.includes(key)}
          onChange={(isOn) => tick(key, isOn)}
        />
      ))}
      {isUsual && <Note>{t('winner.papers.usual')}</Note>}
      {papers[0]?.page && <Note>{t('winner.papers.page', { page: papers[0].page })}</Note>}
    </Sheet>
  );
}

export function DocumentsStep({ number, part, timeline, terms, progress, now }) {
  const words = useWords();
  const { t } = words;
  const [isOpen, setOpen] = useState(false);
  const { complex } = timeline;
  const supply = ownSupply(timeline, progress);
  const list = listPapers(words, terms, supply);
  const ticked = list.papers.filter(({ key }) => progress.tickedPapers.includes(key)).length;
  const periods = part.steps.map(({ segment }) => whenLabel(words, segment)).join(', ');
  return (
    <NumberedStep
      number={number}
      part={part}
      title={t('schedule.stage.documents')}
      when={periods || (!part.isDone && t('winner.papers.undated'))}
      action={
        <ActionButton
          kind="quiet"
          label={
            list.needsSupply
              ? t('winner.papers.title')
              : t('winner.papers.count', { ticked, all: list.papers.length })
          }
          onPress={() => setOpen(true)}
        />
      }
    >
      {!part.isDone && <Appointments timeline={timeline} now={now} kind="documents" />}
      {isOpen && (
        <PapersSheet
          complex={complex}
          progress={progress}
          supply={supply}
          list={list}
          onClose={() => setOpen(false)}
        />
      )}
    </NumberedStep>
  );
}
