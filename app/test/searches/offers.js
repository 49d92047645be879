import { kstIso, offerFilters } from '@aptcal/core';
import { makeListing } from '@aptcal/core/testing';
import { saveSearch } from '../../src/store/searches';

/** An unranked offer in Seoul that takes applications for one day. */
export const oneDayOffer = (number, day, fields) =>
  makeListing({
    id: `applyhome-${number}`,
    name: `단지${number}`,
    offer: 'unranked',
    supplyTypes: ['unranked'],
    periods: day ? [{ stage: 'unranked', from: day }] : [],
    ...fields,
  });

export const save = (app, { eligibleOnly = false, ...filters }) =>
  app.dispatch(saveSearch({ ...offerFilters(filters), eligibleOnly }));

/** What the phone has shown about saved searches, each with the `ids` that it names. */
export const noticesShown = (phone) =>
  phone.shown
    .filter(({ data }) => JSON.parse(data.record).kind === 'notices')
    .map((shown) => ({
      ...shown,
      line: `${kstIso(shown.at).slice(5, 16)} ${shown.title}`,
      ids: JSON.parse(shown.data.record).parts.map(({ complexId }) => complexId),
    }));
