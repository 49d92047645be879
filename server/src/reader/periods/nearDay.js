import { addDays, groupedBy } from '#core';
import { findPrintedPeriods } from '../printed/index.js';

/** A schedule lies within the year after its announcement, so this is about its middle. */
const DAYS_TO_MIDDLE = 150;
const ISSUE_DAY = /공고일[^\d가-힣]*(?:은|현재)?[^\d가-힣]*\d.{6,16}/g;

/** The day that dates printed without a year lie near. A re-offer also quotes an older one. */
export function guessNearDay(nodes) {
  const daysIn = (text) => findPrintedPeriods(text).flatMap(({ from }) => from ?? []);
  const texts = nodes.flatMap(({ text }) => text ?? []);
  const named = texts.flatMap((text) => text.match(ISSUE_DAY) ?? []).flatMap(daysIn);
  const commonest = () =>
    [...groupedBy(texts.flatMap(daysIn), String).values()].sort(
      (a, b) => b.length - a.length,
    )[0]?.[0];
  const issueDay = named.sort().at(-1) ?? commonest();
  return issueDay && addDays(issueDay, DAYS_TO_MIDDLE);
}
