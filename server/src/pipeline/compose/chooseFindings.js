// A download came by the notice's own link. A file in the folder has only its name to say whose it
// is, so its dates must bear that out: another offer's 재당첨 years would make a wrong warning.
import { groupedBy } from '#core';
import { stageFamily } from '../read/facts/periods.js';
import { isAnotherOffer } from './applyFindings.js';

const contradicts = ({ findings }, periods) => isAnotherOffer(periods, findings.periods);

const isDropped = ({ origin }) => origin === 'folder';

export const isMisfiled = (announcement, periods) =>
  isDropped(announcement) && contradicts(announcement, periods);

/** A draw is held with the contracts, so its printed day goes when theirs move. */
function withoutStaleDraw(announcement, periods) {
  const { findings } = announcement;
  const contracts = periods.filter(({ stage }) => stage === 'contract');
  return findings.terms && contradicts(announcement, contracts)
    ? { ...findings, terms: { ...findings.terms, reserveDraw: null } }
    : findings;
}

/**
 * What to take from a complex's `announcements`, given its known `periods`. The operator's file
 * wins, unless some of its dates have moved and the download has them all.
 */
export function chooseFindings(announcements, periods) {
  const stages = [...groupedBy(periods, stageFamily).values()];
  const agreesFully = (each) => !stages.some((ofStage) => contradicts(each, ofStage));
  const own = announcements.filter((each) => !isMisfiled(each, periods));
  const [dropped, downloaded] = [own.find(isDropped), own.find((each) => !isDropped(each))];
  if (dropped && agreesFully(dropped)) return dropped.findings;
  if (downloaded && (!dropped || agreesFully(downloaded))) {
    return withoutStaleDraw(downloaded, periods);
  }
  // Most offers share two of their dates with another, so rules and terms need every stage to agree.
  return dropped && { ...dropped.findings, rewin: null, residence: null, terms: undefined };
}
