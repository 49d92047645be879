import { hash } from 'node:crypto';
import { distinct, isApplication, isForRent, isPosting } from '#core';
import { overallRange } from '../../read/facts/periods.js';

// Words that the feeds add to an estate's name as they please. A bracket with a digit may name a block.
const FILLER =
  /\[[^\]]*\]|\([^)\d]*\)|\(20[\d. ]{6,}\)|입주자|모집|공고|공공분양|신혼희망타운|공공주택|본청약|주택|지구|블[록럭]|BL/gi;
const SHORTEST_NAME = 4;

const squeezed = (text) => text.replace(/[^\p{L}\d]/gu, '').toUpperCase();

/**
 * What tells whether a notice is a version, or another feed's copy, of some other notice,
 * whether it is due to be read again, and whether it has changed.
 */
export function extractClues(facts) {
  const { name, estateNames = [], periods, series } = facts;
  const winners = overallRange(periods.filter(({ stage }) => stage === 'winnerAnnounce'));
  const names = estateNames.length === 1 ? [name, ...estateNames] : [name];
  return {
    state: facts.state ?? 'listed',
    isAmendment: facts.isAmendment ?? false,
    replaces: facts.replaces ?? null,
    sameAs: facts.sameAs ?? null,
    name,
    title: series ? `${series} ${squeezed(name)}` : null,
    estates: names
      .map((each) => squeezed(each.replace(FILLER, '')))
      .filter((each) => each.length >= SHORTEST_NAME),
    isRental: isForRent(facts),
    noticeDate: facts.noticeDate,
    applications: overallRange(periods.filter(isApplication)),
    winnerDay: winners?.from ?? null,
    lastDay: overallRange(periods)?.to ?? null,
    closingDays: distinct(periods.filter((period) => !isPosting(period)).map(({ to }) => to)),
    listEntry: facts.listEntry ?? null,
    digest: hash('sha1', JSON.stringify(facts), 'base64url'),
  };
}
