import { hoursLabel, isPosting, stageLabel, weekdayOf } from '@aptcal/core';
import { useState } from 'react';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Note, Pill, Row } from '../common';
import { Opener } from './Opener';
import { SlotDays } from './SlotDays';
import { Posting } from './WinnerCard';

const TEST_IDS = { contract: 'contract-slots', documents: 'document-slots' };

// The three cells line up as columns, and one that is too long sends the rest to the next line.
const Line = styled(Row).attrs({ $wrap: true, $gap: 'sm', $rowGap: 'hair' })(({ theme }) => ({
  padding: `${theme.space.sm}px 0`,
}));
const Stage = styled.View({ flexDirection: 'row', minWidth: 112, maxWidth: '100%' });
const Days = styled(Body)(({ $isOver }) => ({
  textDecorationLine: $isOver ? 'line-through' : 'none',
}));
const Opened = styled.View(({ theme }) => ({ paddingBottom: theme.space.xl }));
const Aside = styled(Note)(({ theme }) => ({ marginTop: theme.space.md }));

/** "1.6(수)" and "1.25–27". A period that runs into another year names both years. */
function briefDays({ t, format }, { firstDay, lastDay }) {
  const [[year, month, date], [lastYear, lastMonth, lastDate]] = [firstDay, lastDay].map((day) =>
    day.split('-').map(Number),
  );
  if (year !== lastYear) return format.dayRange(firstDay, lastDay);
  const names = t('time.shortMonths').split(' ');
  const span = firstDay === lastDay ? 'day' : month === lastMonth ? 'days' : 'months';
  return t(`complex.stages.${span}`, {
    month: names[month - 1],
    date,
    weekday: format.weekdays[weekdayOf(firstDay)],
    lastMonth: names[lastMonth - 1],
    lastDate,
  });
}

/** A stage on one line, which opens to its days and slots. */
export function StageRow({ complex, segment, now }) {
  const words = useWords();
  const { t, format } = words;
  const [isOpen, setOpen] = useState(false);
  const isOver = now >= segment.over;
  const label = stageLabel(words, segment, complex);
  const hours = hoursLabel(words, segment);
  const isFirm = !isOver && segment.hours !== 'assumed';
  const spokenDays = [
    format.dayRange(segment.firstDay, segment.lastDay),
    isOver && t(isPosting(segment) ? 'schedule.wasPosted' : 'schedule.over'),
  ];
  return (
    <Column testID={TEST_IDS[segment.stage]} $gap="none">
      <Opener testID="stage-row" isOpen={isOpen} onChange={setOpen}>
        <Line>
          <Stage>
            <Pill label={label} stage={isOver ? undefined : segment.stage} tone="plain" />
          </Stage>
          <Days
            aria-label={spokenDays.filter(Boolean).join(', ')}
            $isOver={isOver}
            $color={isOver ? 'muted' : 'strong'}
          >
            {briefDays(words, segment)}
          </Days>
          <Body $grow $right $bold={isFirm} $color={isFirm ? 'strong' : 'muted'}>
            {isPosting(segment) && segment.hours === 'assumed' ? t('complex.stages.late') : hours}
          </Body>
        </Line>
      </Opener>
      {isOpen && (
        <Opened>
          {isPosting(segment) ? (
            <Posting segment={segment} now={now} />
          ) : (
            <SlotDays hideLabel complex={complex} segment={segment} now={now} />
          )}
          {segment.stage === 'documents' && <Aside>{t('complex.slots.documentsNote')}</Aside>}
        </Opened>
      )}
    </Column>
  );
}

/** Stands for a contract whose dates are not out. */
export function UndatedContract() {
  const { t } = useWords();
  return (
    <Line testID={TEST_IDS.contract}>
      <Stage>
        <Pill label={t('schedule.stage.contract')} stage="contract" />
      </Stage>
      <Body $color="muted">{t('schedule.noDates')}</Body>
    </Line>
  );
}
