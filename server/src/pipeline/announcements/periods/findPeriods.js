import { findPrintedPeriods } from '../../printed/index.js';

const STAGES = [
  ['documents', /서류제출/],
  ['contract', /계약/],
  ['application', /청약|신청/],
];

export function findPeriods(blocks) {
  return blocks.flatMap((block) => {
    if (block.cells) return findPeriods(block.cells.flatMap((cell) => cell.blocks));
    return findPrintedPeriods(block.text).flatMap(({ index, from, to, hours, time }) => {
      const [stage] = STAGES.find(([, label]) => label.test(block.text.slice(0, index))) ?? [];
      const channel = /방문|현장/.test(block.text) ? 'inPerson' : null;
      return stage && from ? [{ stage, channel, from, to, hours, time, page: block.page }] : [];
    });
  });
}
