// A download came by the notice's own link. A file in the folder has only its name to say whose it
// is, so its dates must bear that out: another offer's 재당첨 years would make a wrong warning.
import { groupedBy } from '#core';
import { stageFamily } from '../read/facts/periods.js';
import { isAnotherOffer } from './applyFindings.js';

const contradicts = ({ findings }, periods) => isAnotherOffer(periods, findings.periods);

const isDropped = ({ origin }) => origin === 'folder';

export const isMisfiled = (announcement, periods) =>
  isDropped(announcement) && contradicts(announcement, periods);

/** What to take from a complex's `announcements`, given its known `periods`. The operator's file wins. */
export function chooseFindings(announcements, periods) {
  const own = announcements.filter((each) => !isMisfiled(each, periods));
  const dropped = own.find(isDropped);
  if (!dropped) return own[0]?.findings;
  // Most offers share two of their dates with another, so rules and terms need every stage to agree.
  const stages = [...groupedBy(periods, stageFamily).values()];
  return stages.some((ofStage) => contradicts(dropped, ofStage))
    ? { ...dropped.findings, rewin: null, residence: null, terms: undefined }
    : dropped.findings;
}
