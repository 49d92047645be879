// What a sale's price buys. No feed has a code for these kinds, so the title has to tell.

/** A title may say both 나눔형 and which kind of it, so the broad word comes last. */
const PARTIAL_SALES = [
  ['landLease', /토지\s*임대부/],
  ['sharedGain', /이익\s*공유/],
  ['partEquity', /지분\s*적립/],
  ['sharing', /나눔\s*형/],
];

export const isForRent = ({ offer }) => offer.endsWith('Rental');

/** Why the price is not that of a whole home whose gain is the buyer's, or null. */
export const partialSaleKind = ({ name }) =>
  PARTIAL_SALES.find(([, words]) => words.test(name))?.[0] ?? null;

/** 신혼희망타운, whose fund takes part of the gain. */
export const sharesGainWithFund = ({ name }) => /신혼\s*희망|신희타/.test(name);
