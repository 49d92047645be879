// 주민등록표 초본: one person, and the addresses that they have had, oldest first.
import { squeeze, tableLines, joinWords } from './lines.js';
import {
  birthDateIn,
  daysIn,
  hasResidentNumber,
  readPlace,
  residenceValues,
  startsWithProvince,
  withoutRowNumber,
} from './printedValues.js';

const REASON = /전입|출생|세대합가|세대분가|정리|정정|도로명|변경|말소|재등록|거주불명/;
const RENAMING = /명칭변경|행정구역|도로명주소|관할구역/;
const STRUCK_OFF = /말소|거주불명/;
const REGISTERED_AGAIN = /재등록/;
const OTHER_RELATION = /의(자|배우자|처|남편|세대원|동거인|부|모|손|형|누|매|제|사위|며느리)/;
const STARTS_WITH_CITY = /^[가-힣]{2,4}[시군] /;
const FOOTER_TOP = 0.78;

const isHead = ({ squeezed }) => /^(번호)?주소/.test(squeezed);
const isEnd = ({ squeezed }) => /이하여백|병역사항/.test(squeezed);
const isFootnote = ({ top, text }) => top >= FOOTER_TOP && /^[※*◆]|니다\.?$/.test(text);

/** What a line holds left of its dates, the dates, and where they end. */
function findColumns({ cells }) {
  const dated = cells.filter(({ text }) => !text.startsWith('[') && daysIn(text).length);
  const text = withoutRowNumber(joinWords(cells));
  return {
    address: text.split(/\d{4} ?[-./년] ?\d\d? ?[-./월]/)[0].trim(),
    days: daysIn(joinWords(dated)),
  };
}

/** Cells are centred in their row, so the address, the dates and the number start on any line. */
function readRows(lines) {
  const rows = [];
  for (const line of lines) {
    const { address, days } = findColumns(line);
    const opensAddress = startsWithProvince(address) || address.startsWith('[');
    let row = rows.at(-1);
    const hasItsDates = row?.days.length > 1 || (row?.days.length && REASON.test(row.squeezed));
    if (!row || (opensAddress && row.address) || (days.length && hasItsDates)) {
      rows.push((row = { address: '', days: [], squeezed: '', lines: [] }));
    }
    if (opensAddress || STARTS_WITH_CITY.test(address)) row.address ||= address;
    row.days.push(...days);
    row.squeezed += line.squeezed;
    row.lines.push(line);
  }
  return rows.filter(({ days }) => days.length);
}

/** A note, or a row with no address of its own, is where the row before it was. */
function withPlaces(rows) {
  let place = null;
  return rows.map((row) => {
    const isNote = !row.address || row.address.startsWith('[');
    if (!isNote) place = readPlace(row.address, place?.region);
    // Of the day it happened and the day it was reported, the later never overstates a stay.
    return { ...row, place, isNote, day: row.days.sort().at(-1) };
  });
}

const isRenaming = (row) => RENAMING.test(row.squeezed) && !row.squeezed.includes('전입');

/** The row that began the present stay in the city; none where an earlier address is unclear. */
function firstRowOfStay(rows) {
  for (let index = rows.length - 1; index > 0; index -= 1) {
    const [before, row] = [rows[index - 1], rows[index]];
    if (REGISTERED_AGAIN.test(row.squeezed) || STRUCK_OFF.test(before.squeezed)) return row;
    if (row.isNote || isRenaming(row)) continue;
    if (!before.place || !row.place) return null;
    if (before.place.region !== row.place.region) return row;
    if (!before.place.city || !row.place.city) return null;
    if (before.place.city !== row.place.city) return row;
  }
  return rows[0];
}

/** From the last row that names a head. The column is printed only on request. */
function isHouseholdHead(rows) {
  for (const { lines } of [...rows].reverse()) {
    const dateWords = lines
      .flatMap(({ words }) => words)
      .filter(({ text }) => /^\d{4}[-./년]/.test(text));
    const left = Math.max(...dateWords.map(({ end }) => end));
    const column = lines.map(({ words }) => joinWords(words.filter(({ x }) => x >= left)));
    const text = squeeze(column.join(''));
    if (text.includes('본인')) return true;
    if (OTHER_RELATION.test(text)) return false;
    if (!RENAMING.test(lines.map(({ squeezed }) => squeezed).join(''))) return null;
  }
  return null;
}

export function readAbstract(pages, today) {
  const numbered = pages[0].find(({ text }) => hasResidentNumber(text));
  const birthDate = numbered && birthDateIn(numbered.text, today);
  const lines = tableLines(pages, isHead, isEnd).filter((line) => !isFootnote(line));
  const rows = withPlaces(readRows(lines));
  const current = rows.at(-1);
  if (!current?.place || STRUCK_OFF.test(current.squeezed)) return { values: { birthDate } };

  const first = firstRowOfStay(rows);
  const mayBeEarlier = first === rows[0] && !first.squeezed.includes('출생');
  return {
    values: {
      birthDate,
      ...residenceValues(current.place),
      residenceSince: first?.day,
      isHouseholdHead: isHouseholdHead(rows),
    },
    caveats: mayBeEarlier ? ['stayMayBeLonger'] : [],
  };
}
