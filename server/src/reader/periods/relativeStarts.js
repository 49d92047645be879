// A row that opens with another row's name in place of a date: `계약체결 | 동호지정 이후 ~ 6.2(월) 16:00`.
import { cellsLeftOf } from '../document/tables.js';
import { oneLine } from '../document/text.js';
import { findPrintedPeriods } from '../printed/index.js';
import { onlyLetters, stagesIn } from './labels.js';

const RELATIVE_START = /^([가-힣· ]{2,12}?) ?(?:이후|후|시|부터) ?[~∼～〜] ?/;

export function relativeReadings(table, cell, nearDay) {
  const [opening, event] = cell.text.match(RELATIVE_START) ?? [];
  const [label] = opening ? cellsLeftOf(table, cell) : [];
  if (!label || stagesIn(label.text).join() !== 'contract') return [];
  const periodsIn = (text) => findPrintedPeriods(oneLine(text), { nearDay });
  const eventCell = table.cells.find(
    (other) =>
      other.left === cell.left &&
      onlyLetters(cellsLeftOf(table, other)[0]?.text ?? '') === onlyLetters(event),
  );
  const from = eventCell && periodsIn(eventCell.text)[0]?.from;
  const [end, daily] = periodsIn(cell.text.slice(opening.length));
  if (!from || !end?.to || end.to < from) return [];
  // The daily hours are the contract's own if they close when it does.
  const isOwn = daily?.hours && !daily.from && daily.hours.close === end.time;
  return {
    ...{ stage: 'contract', channel: null, from, to: end.to, hours: isOwn ? daily.hours : null },
    ...{
      time: null,
      page: cell.page,
      ...(isOwn && daily.closedOn && { closedOn: daily.closedOn }),
    },
  };
}
