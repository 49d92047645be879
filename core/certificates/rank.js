// 청약통장 순위(가입)확인서. Each value stands beside its label, or under it.
import { parseTypedCount, parseTypedDay, parseTypedWon } from '../typed/index.js';
import { squeeze } from './lines.js';
import { birthDateIn, daysIn } from './printedValues.js';

// For each field, the better label comes first.
const OPENED = ['순위기산일', '가입일'];
const PAYMENTS = ['납입인정회차', '납입인정횟수', '인정회차', '납입회차', '납입횟수'];
const TOTAL = ['납입인정금액', '인정금액', '예치금액', '납입총액', '예치금'];
const OTHERS =
  '생년월일 주민등록번호 성명 주택명 주택관리번호 입주자모집공고일 공고일 개설은행 은행 계좌번호 저축종류 발급일 순위'.split(
    ' ',
  );
const LABEL = new RegExp([...OPENED, ...PAYMENTS, ...TOTAL, ...OTHERS].join('|'), 'g');
const LARGER_UNIT = /(단위:?|\()[만천]원/;

/** Each label in the line, with its place and the text between it and the next label. */
function labelsIn({ words, squeezed }) {
  const wordAt = words.flatMap((word) => Array(word.text.length).fill(word));
  const found = [...squeezed.matchAll(LABEL)];
  return found.map(({ 0: name, index }, order) => {
    const stop = found[order + 1]?.index ?? squeezed.length;
    const beside = squeezed.slice(index + name.length, stop);
    return {
      name,
      middle: (wordAt[index].x + wordAt[index + name.length - 1].end) / 2,
      // "1순위" after a value would otherwise lend it a digit.
      beside: (found[order + 1]?.[0] === '순위'
        ? beside.replace(/(?<=\D)[12]$/, '')
        : beside
      ).replace(/^자?(\([^)]*\))?:?/, ''),
    };
  });
}

const nearest = (candidates, middle) =>
  candidates.reduce((best, other) =>
    Math.abs(other.middle - middle) < Math.abs(best.middle - middle) ? other : best,
  );

const centred = ({ cells }) => cells.map((cell) => ({ ...cell, middle: (cell.x + cell.end) / 2 }));

/** The cell under a label, unless it is nearer to another heading. */
function below(label, line, next) {
  if (!next || /\d/.test(line.squeezed)) return '';
  const cell = nearest(centred(next), label.middle);
  const heading = nearest(centred(line), cell.middle);
  const spread = line.words.filter(({ text }) => text.length === 1).length > 2;
  const isOwn = spread
    ? nearest(labelsIn(line), cell.middle).name === label.name
    : heading.x <= label.middle && label.middle <= heading.end;
  return isOwn ? squeeze(cell.text) : '';
}

export function readRank(pages, today) {
  const lines = pages.flat();
  const timelines = lines.flatMap((line, index) =>
    labelsIn(line).map((label) => ({ ...label, line, next: lines[index + 1] })),
  );
  function valueAt(names, parse) {
    for (const name of names) {
      for (const timeline of timelines.filter((other) => other.name === name)) {
        const value = parse(timeline.beside || below(timeline, timeline.line, timeline.next));
        if (value !== null) return value;
      }
    }
    return null;
  }

  const withoutRemark = (text) => text.replace(/\(.*/, '');
  const day = (text) =>
    parseTypedDay(withoutRemark(text)) ?? (/^\d/.test(text) ? (daysIn(text)[0] ?? null) : null);
  const hasLargerUnit = lines.some(({ squeezed }) => LARGER_UNIT.test(squeezed));
  const won = (text) =>
    hasLargerUnit && !text.includes('원')
      ? null
      : parseTypedWon(withoutRemark(text).replace(/^금/, ''));
  const account = {
    accountOpenedAt: valueAt(OPENED, day),
    depositCount: valueAt(PAYMENTS, (text) => parseTypedCount(withoutRemark(text))),
    depositTotal: valueAt(TOTAL, won),
  };
  return {
    values: {
      birthDate:
        valueAt(['생년월일'], day) ??
        valueAt(['주민등록번호', '생년월일'], (text) => birthDateIn(text, today)),
      hasAccount: Object.values(account).some((value) => value !== null) || null,
      ...account,
    },
  };
}
