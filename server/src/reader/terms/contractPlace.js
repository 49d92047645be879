// Where the contract is signed in person.
import { distinct } from '#core';
import { cellsAbove, cellsLeftOf } from '../document/tables.js';
import { oneLine, squeezed, unmarked, withoutNotes } from '../document/text.js';
import {
  isOnlyForReserves,
  isSuperseded,
  namesSideDeal,
  namesVenue,
  stagesIn,
} from '../periods/labels.js';

const LONGEST_PLACE = 140;
const LONGEST_LABEL = 30;
/** A road or a lot, with its number. */
const ADDRESS = /[가-힣\d]+(?:[로길동리]|\d가) ?(?:산 ?)?\d+(?:-\d+)?(?![\d층호])/;
const OFFICE = /본부|본사|지사|사업단|센터|사무[소실]|공사/;
const ONLINE = /전자계약|시스템|https?:|www\.|청약홈|청약플러스/;
const PLACE_LABEL = /(?:장소|위치)(?:\(.*\)|및(?:문의처?|연락처))?$/;
const PHONE =
  /[,/(]? ?(?:[☎☏]|(?:문의|전화|Tel)[가-힣 ]{0,4}[:：.]).*|\(?\b\d{2,4} ?- ?\d{3,4}-\d{4}\)?/i;
const TIMES = /\(?(?:운영 ?시간[ :：]*)?\d\d?:\d\d ?[~∼～-] ?\d\d?:\d\d\)?/g;

const namesContract = (label) => stagesIn(label).includes('contract');

const isAnotherOccasion = (label) =>
  namesSideDeal(label) || isOnlyForReserves(label) || isSuperseded(label);

/** The place's own words, without bullets, advice, hours or a phone number. */
function placeIn(lines) {
  const text = oneLine(
    lines
      .filter((line) => !ONLINE.test(line))
      .map((line) => unmarked(line).replace(/※.*/, '').replace(PHONE, '').replace(TIMES, ''))
      .join(' ')
      .replace(/ \)/g, ')')
      .replace(/[[(][^[(]*(?:니다|바람|요망|불가|예정)\.?[\])]/g, ''),
  );
  const isPlace = ADDRESS.test(text) || namesVenue(text) || OFFICE.test(text);
  return isPlace && text.length <= LONGEST_PLACE && !/니다|추후|\d\.\d\d?\.\d/.test(text)
    ? text
    : null;
}

/** `계약 장소` says so itself. A bare `장소` is the contract's by its row, its table or its heading. */
function isContractPlace(label, contexts) {
  if (!PLACE_LABEL.test(squeezed(label)) || squeezed(label).length > LONGEST_LABEL) return false;
  if (stagesIn(label).length) return namesContract(label);
  if (!/^(?:방문|현장|체결|일시및)?장소/.test(squeezed(unmarked(label)))) return false;
  const stages = contexts
    .map((texts) => distinct(texts.flatMap(stagesIn)))
    .find(({ length }) => length);
  return (
    Boolean(stages?.includes('contract')) &&
    stages.every((stage) => stage === 'contract' || stage === 'documents')
  );
}

const labelsIn = (cells) =>
  cells.map(({ text }) => text).filter((text) => squeezed(text).length <= LONGEST_LABEL);

function inTable(table) {
  if (!table.cells.some(({ text }) => /장\s*소|계\s*약/.test(text))) return [];
  return table.cells.flatMap((cell) => {
    const text =
      cell.text.length < 2 * LONGEST_PLACE &&
      placeIn(withoutNotes(cell.nodes).map((node) => node.text));
    if (!text) return [];
    const [left, above] = [cellsLeftOf, cellsAbove].map((near) => labelsIn(near(table, cell)));
    // One cell may serve the winners' row and the reserves' below it.
    const ownRow = labelsIn(cellsLeftOf(table, cell).filter(({ top }) => top <= cell.top));
    if ([...ownRow, ...above, ...table.headings.slice(0, 1)].some(isAnotherOccasion)) return [];
    const firstRow = labelsIn(table.cells.filter(({ top }) => top === table.top));
    const heading = table.headings.slice(0, 1);
    const isLabelled =
      above.some((label) => isContractPlace(label, [left, firstRow, heading])) ||
      left.some((label) => isContractPlace(label, [left, above, heading]));
    // In the row of a schedule's methods, the contract's column holds its place.
    const isInColumn = above.some((label) => /^(?:정당|공급)?계약(?:체결)?$/.test(squeezed(label)));
    return isLabelled || isInColumn ? { text, page: cell.page, isLabelled } : [];
  });
}

function inLine({ text: line, page, headings, places }) {
  const [, label, value] = unmarked(line).match(/^([^:：]+)[:：](.+)/) ?? [];
  const rows = places.flatMap(({ table, cell }) => labelsIn(cellsLeftOf(table, cell)));
  if (!label || !isContractPlace(label, [rows, ...headings.slice(0, 2).map((each) => [each])]))
    return [];
  const text = placeIn([value]);
  const isOwn = ![label, ...rows, ...headings.slice(0, 1)].some(isAnotherOccasion);
  return text && isOwn ? { text, page, isLabelled: true } : [];
}

const addressOf = ({ text }) => squeezed(text.match(ADDRESS)?.[0] ?? '');

/** A schedule may say only 견본주택, and leave its address to the last page. */
function venueAddresses(nodes) {
  return nodes.flatMap(({ text: line = '', page }) => {
    const [, label = '', value] = unmarked(line).match(/^([^:：]{4,16})[:：](.+)/) ?? [];
    const address = namesVenue(label) && /(?:위치|주소)$/.test(squeezed(label)) && placeIn([value]);
    return address
      ? { text: `${label.replace(/위 ?치|주 ?소/, '').trim()} (${address})`, page }
      : [];
  });
}

/** A place with an address comes first, then one that is called the place. Two addresses give nothing. */
export function findContractPlace(nodes) {
  const places = nodes.flatMap((node) => (node.cells ? inTable(node) : inLine(node)));
  const labelled = places.filter(({ isLabelled }) => isLabelled);
  const isAtVenue = places.length > 0 && places.every(({ text }) => namesVenue(text));
  const addressed = [labelled, places, isAtVenue ? venueAddresses(nodes) : []].map((each) =>
    each.filter(addressOf),
  );
  const [first, ...others] = [...addressed, labelled].find(({ length }) => length) ?? [];
  const isSame = (other) =>
    squeezed(other.text).includes(addressOf(first)) ||
    squeezed(first.text).includes(addressOf(other));
  return first && others.every(isSame) ? { text: first.text, page: first.page } : null;
}
