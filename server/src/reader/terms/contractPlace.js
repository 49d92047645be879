// Where the contract is signed in person.
import { distinct } from '#core';
import { textUnder } from '../document/outline.js';
import { cellsAbove, cellsLeftOf } from '../document/tables.js';
import { oneLine, squeezed, unmarked, withoutNotes } from '../document/text.js';
import {
  isOnlyForReserves,
  isSuperseded,
  isVenue,
  namesOtherMatter,
  namesSideDeal,
  namesVenue,
  saysOnly,
  stagesIn,
} from '../periods/labels.js';
import { findPrintedPeriods } from '../printed/index.js';

const LONGEST_PLACE = 140;
const LONGEST_LABEL = 30;
/** A road or a lot, with its number. */
const ADDRESS = /[가-힣\d]+(?:[로길동리]|\d가) ?(?:산 ?)?\d+(?:-\d+)?(?![\d층호])/;
const OFFICE = /본부|본사|지사|사업단|센터|사무[소실]|공사/;
const ONLINE = /전자계약|시스템|https?:|www\.|청약홈|청약플러스/;
const PLACE_LABEL = /(?:장소|위치|계약처)(?:\(.*\)|및(?:문의처?|연락처|방법|일[시정]|시간))?$/;
const SIGNED_AT = /^(?:공급 ?|임대차 ?)?계약(?: ?체결)?은 (.+?)에서 (?:체결|진행|실시)/;
const PHONE =
  /[,/(]? ?(?:[☎☏]|(?:문의|전화|Tel)[가-힣 ]{0,4}[:：.]).*|\(?\b\d{2,4} ?- ?\d{3,4}-\d{4}\)?/i;
const ONLY_DATES = /^\W*\d{2,4}\. ?\d[^가-힣]*(?:[월화수목금토일]\)[^가-힣]*)*$/;
const TIMES = /\(?(?:운영 ?시간[ :：]*)?\d\d?:\d\d ?[~∼～-] ?\d\d?:\d\d\)?/g;

const namesContract = (label) => stagesIn(label).includes('contract');

/** Papers may be handed in where the contract is signed. */
const areOfSigning = (stages) =>
  stages.includes('contract') && stages.every((stage) => ['contract', 'documents'].includes(stage));

const headsSigning = (label) => areOfSigning(stagesIn(label)) && !namesOtherMatter(label);

const isAddressedVenue = (text) => namesVenue(text) && ADDRESS.test(text);

const isAnotherOccasion = (label) =>
  namesSideDeal(label) || isOnlyForReserves(label) || isSuperseded(label);

/** The place's own words, without bullets, advice, hours or a phone number. */
function placeIn(lines) {
  const text = oneLine(
    lines
      .filter((line) => !ONLINE.test(line))
      .map((line) => unmarked(line).replace(/※.*/, '').replace(PHONE, '').replace(TIMES, ''))
      .join(' ')
      .replace(/^\s*(?:일 ?시\s+)?장 ?소[ :：]+/, '')
      .replace(/ \)/g, ')')
      .replace(/(?<=\)), [^,()]*추후.*/, '')
      .replace(/[[(][^[(]*(?:니다|바람|요망|불가|예정)\.?[\])]/g, ''),
  );
  const isPlace = ADDRESS.test(text) || namesVenue(text) || OFFICE.test(text);
  return isPlace &&
    text.length <= LONGEST_PLACE &&
    !/니다|하[며고여](?: |$)|추후|\d\.\d\d?\.\d/.test(text)
    ? text
    : null;
}

/** `계약 장소` says so itself. A bare `장소` is the contract's by its row, its table or its heading. */
function isContractPlace(label, contexts) {
  if (!PLACE_LABEL.test(squeezed(label)) || squeezed(label).length > LONGEST_LABEL) return false;
  if (stagesIn(label).length) return namesContract(label);
  if (!/^(?:방문|현장|체결|(?:일시|방법)및)?장소/.test(squeezed(unmarked(label)))) return false;
  const stages = contexts
    .map((texts) => distinct(texts.flatMap(stagesIn)))
    .find(({ length }) => length);
  return Boolean(stages) && areOfSigning(stages);
}

const labelsIn = (cells) =>
  cells.map(({ text }) => text).filter((text) => squeezed(text).length <= LONGEST_LABEL);

/** 상동 repeats the cell just above it. */
function withDittoFilled(table, cell) {
  const upper =
    /^상\s*동$/.test(cell.text) &&
    cellsAbove(table, cell).find(({ bottom }) => Math.abs(bottom - cell.top) < 1);
  return upper || cell;
}

function inTable(table) {
  if (!table.cells.some(({ text }) => /장\s*소|계\s*약/.test(text))) return [];
  return table.cells.flatMap((cell) => {
    const filled = withDittoFilled(table, cell);
    const text =
      filled.text.length < 2 * LONGEST_PLACE &&
      placeIn(
        withoutNotes(filled.nodes)
          .map((node) => node.text)
          .filter((line) => !ONLY_DATES.test(line)),
      );
    if (!text) return [];
    const [left, above] = [cellsLeftOf, cellsAbove].map((near) => labelsIn(near(table, cell)));
    // One cell may serve the winners' row and the reserves' below it.
    const ownRow = labelsIn(cellsLeftOf(table, cell).filter(({ top }) => top <= cell.top));
    // So may one serve their columns.
    const isWinnersToo = above.some(
      (label) => /당첨자/.test(label) && headsSigning(label) && !isAnotherOccasion(label),
    );
    const ownColumn = isWinnersToo ? above.filter((label) => !isOnlyForReserves(label)) : above;
    if ([...ownRow, ...ownColumn, ...table.headings.slice(0, 1)].some(isAnotherOccasion)) return [];
    const firstRow = labelsIn(table.cells.filter(({ top }) => top === table.top));
    const heading = table.headings.slice(0, 1);
    const isLabelled =
      above.some((label) => isContractPlace(label, [left, firstRow, heading])) ||
      left.some((label) => isContractPlace(label, [left, above, heading]));
    // In the row of a schedule's methods, the contract's column holds its place.
    const isInColumn = above.some((label) => /^(?:정당|공급)?계약(?:체결)?$/.test(squeezed(label)));
    const isVenueOfSigning = isAddressedVenue(text) && [...above, ...ownRow].some(headsSigning);
    return isLabelled || isInColumn || isVenueOfSigning
      ? { text, page: cell.page, isLabelled }
      : [];
  });
}

/** `일시 및 장소` gives the dates first. */
function afterDates(value) {
  const end = findPrintedPeriods(value).findLast(({ from }) => from)?.end ?? 0;
  return value.slice(end).replace(/^[\s.,/]+/, '');
}

/** A line's last `[label, value]`. The value may stand on the `next` line, or go on there in brackets. */
function labelledIn(line, next = '') {
  const field = unmarked(line).replace(/^.* \/ (?=[^:：]*장 ?소 ?[:：])/, '');
  const [, label, value] = field.match(/^([^:：]+?)(?:[:：]| [-–] |$)(.*)/s) ?? [];
  if (!value) return [label, /^[^(]*[:：]/.test(next) ? '' : next];
  return [label, next.startsWith('(') && ADDRESS.test(next) ? `${value} ${next}` : value];
}

function inLine({ text: line, page, headings, places }, next) {
  if (!/장\s*소|위\s*치|계약/.test(line)) return [];
  const signedAt = unmarked(line).match(SIGNED_AT)?.[1];
  const [label, value] = signedAt ? ['계약 장소', signedAt] : labelledIn(line, next);
  const rows = places.flatMap(({ table, cell }) => labelsIn(cellsLeftOf(table, cell)));
  if (!value) return [];
  const isLabelled = isContractPlace(label, [rows, ...headings.slice(0, 2).map((each) => [each])]);
  // `계약체결 : dates / 견본주택 (address)` has no word for the place.
  const isAfterDates =
    saysOnly('contract', label) && headsSigning(label) && isAddressedVenue(value);
  if (!isLabelled && !isAfterDates) return [];
  const text = placeIn([afterDates(value)]);
  const isOwn = ![label, ...rows, ...headings.slice(0, 1)].some(isAnotherOccasion);
  return text && isOwn ? { text, page, isLabelled: isLabelled && !signedAt } : [];
}

const addressOf = ({ text }) => squeezed(text.match(ADDRESS)?.[0] ?? '');

const VENUE_LABEL = /^([^:：]{3,16}?) ?(?:위 ?치|주 ?소)?\s*$/;

/** A schedule may say only 견본주택, and leave its address to the last page. */
function venueAddresses(nodes) {
  return nodes.flatMap(({ text: line, page, places: [place] }) => {
    if (!line || !ADDRESS.test(line)) return [];
    const [own, value] = labelledIn(line);
    const beside = place && cellsLeftOf(place.table, place.cell)[0]?.text;
    const venue = (value ? own : beside)?.match(VENUE_LABEL)?.[1];
    const address = venue && isVenue(venue) && placeIn([value || line]);
    return address ? { text: `${venue} (${address})`, page } : [];
  });
}

/** A place with an address comes first, then one that is called the place. Two addresses give nothing. */
export function findContractPlace(nodes) {
  const places = nodes.flatMap((node, at) =>
    node.cells ? inTable(node) : inLine(node, textUnder(node, nodes[at + 1])),
  );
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
