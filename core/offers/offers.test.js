import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  NO_PROGRESS,
  applyLink,
  findTurn,
  inPyeong,
  keyTerms,
  mainAction,
  resultLink,
  toTimeline,
  unitTypeColumns,
  usualUnitType,
  windowsOpenMeanwhile,
} from '../index.js';
import { at, makeComplex, makeListing, makeTerms, makeUnitType } from '../testing/index.js';

const HOME = 'https://www.applyhome.co.kr/';
const APARTMENTS = `${HOME}ap/aph/reqst/selectSubscrtReqstAptMainView.do`;
const timeline = toTimeline(makeListing());

function actionAt(time, status = null, subject = timeline) {
  const progress = { ...NO_PROGRESS, status };
  const turn = findTurn(subject, { progress }, at(time));
  const action = mainAction(subject, { progress, turn }, at(time));
  return action && [action.kind, action.segment?.stage, action.isReady];
}

test('the main action follows the step', () => {
  assert.deepEqual(actionAt('2027-01-02 12:00'), ['apply', 'special', false]);
  assert.deepEqual(actionAt('2027-01-06 17:29'), ['apply', 'priority1', true]);
  assert.deepEqual(actionAt('2027-01-06 17:30'), ['apply', 'priority2', false]);
  assert.deepEqual(actionAt('2027-01-12 23:59'), ['result', 'winnerAnnounce', false]);
  assert.deepEqual(actionAt('2027-01-13 00:00'), ['result', 'winnerAnnounce', true]);
  assert.deepEqual(actionAt('2027-01-20 12:00'), ['result', 'winnerAnnounce', true]);
  assert.deepEqual(actionAt('2027-01-24 23:59', 'won'), ['sign', undefined, false]);
  assert.deepEqual(actionAt('2027-01-25 00:00', 'won'), ['sign', undefined, true]);
});

test('nothing is offered once the user is out, or the notice is over or cancelled', () => {
  for (const status of ['notApplied', 'notSelected', 'reserve', 'signed']) {
    assert.equal(actionAt('2027-01-14 12:00', status), null, status);
  }
  assert.equal(actionAt('2027-03-01 12:00'), null);
  const cancelled = toTimeline(makeListing({ status: 'cancelled' }));
  assert.equal(actionAt('2027-01-06 12:00', null, cancelled), null);
});

test('each kind of offer is applied for on its own page of 청약홈', () => {
  const link = (fields, stage = 'unranked') => applyLink(makeComplex(fields), { stage });
  assert.equal(link({}, 'special'), APARTMENTS);
  assert.equal(link({}, 'priority2'), `${APARTMENTS}?se=01&ty=10`);
  assert.equal(link({ offer: 'unranked' }), `${APARTMENTS}?se=04&ty=10`);
  assert.equal(link({ offer: 'random' }), `${APARTMENTS}?se=11&ty=10`);
  assert.equal(link({ offer: 'remaining' }, 'special'), `${APARTMENTS}?se=06&ty=20`);
  assert.match(link({ offer: 'officetel' }), /ReqstUOMainView/);
  assert.match(link({ offer: 'privateRental' }), /ReqstUOMainView/);
  const announcementUrl = `${HOME}ai/aia/view.do?pblancNo=1&houseSecd=03`;
  assert.match(link({ offer: 'privateRental', announcementUrl }), /ReqstPRMainView/);
  assert.equal(link({ offer: 'unknown' }), HOME);
});

test("elsewhere it is LH's own notice, SH's site, or the issuer's", () => {
  const notice = 'https://apply.lh.or.kr/lhapply/apply/wt/wrtanc/selectWrtancInfo.do?panId=1';
  const link = (fields, website) => applyLink(makeComplex(fields), { stage: 'special' }, website);
  assert.equal(link({ applySite: 'lh', announcementUrl: notice }), notice);
  assert.equal(link({ applySite: 'lh' }, notice), notice);
  assert.equal(link({ applySite: 'lh' }, 'https://example.org/'), 'https://apply.lh.or.kr/');
  assert.equal(link({ applySite: 'sh' }), 'https://www.i-sh.co.kr/app');
  assert.equal(link({ applySite: 'other' }, 'https://example.org/'), 'https://example.org/');
  assert.equal(link({ applySite: 'other', announcementUrl: null }), null);
});

test("results open on 청약홈's list for the kind, unless the operator gave a link", () => {
  const link = (fields) => resultLink(makeComplex(fields));
  assert.equal(link({ resultUrl: HOME }), `${HOME}wa/waa/selectAptPrzwinDescList.do`);
  assert.match(link({ resultUrl: HOME, offer: 'officetel' }), /wa\/wab\/selectOfctl/);
  assert.equal(link({}), 'https://example.org/result');
  assert.equal(link({ resultUrl: null }), 'https://example.org/notice');
});

test('"Did you apply?" names only windows that were open while the user was away', () => {
  const stages = (left, back) =>
    windowsOpenMeanwhile(timeline, NO_PROGRESS, at(left), at(back)).map(({ stage }) => stage);
  assert.deepEqual(stages('2027-01-04 08:30', '2027-01-04 08:55'), []);
  assert.deepEqual(stages('2027-01-04 08:55', '2027-01-04 09:10'), ['special']);
  assert.deepEqual(stages('2027-01-07 17:20', '2027-01-07 17:40'), ['priority2']);
});

test('a printed 없음 is a value, and an unread term is not', () => {
  const values = (fields, terms) =>
    Object.fromEntries(
      keyTerms(makeComplex(fields), terms).map(({ name, value }) => [name, value]),
    );
  assert.deepEqual(values({}, makeTerms()), {
    downPayment: { percent: 10, page: 7 },
    residenceDuty: { months: 0, page: 1 },
    resaleBan: { months: 36, untilRegistration: false, page: 1 },
    rewinBan: { months: 120, page: null },
  });
  assert.deepEqual(values({ offer: 'unranked', rules: { speculationZone: null } }, null), {
    downPayment: null,
    residenceDuty: null,
    resaleBan: null,
    rewinBan: null,
  });
  assert.deepEqual(values({ offer: 'publicRental' }, null), {
    downPayment: null,
    rewinBan: { months: 0, page: null },
  });
});

test('a page opens on the commonest type of the commonest size', () => {
  const types = [
    makeUnitType({ name: '59', areaM2: 59.9, units: 100 }),
    makeUnitType({ name: '84A', areaM2: 84.1, units: 60 }),
    makeUnitType({ name: '84B', areaM2: 84.9, units: 70 }),
  ];
  assert.equal(usualUnitType(types).name, '84B');
  assert.equal(usualUnitType(types.map((type) => ({ ...type, price: null }))).name, '59');
  assert.equal(usualUnitType([]), null);
});

test('the table has only the columns that its source fills', () => {
  const columns = (id, fields) => unitTypeColumns({ id }, [makeUnitType(fields)]);
  assert.deepEqual(columns('applyhome-1'), { money: 'highest', counts: ['general', 'special'] });
  assert.deepEqual(columns('lh-1', { specialUnits: {} }), { money: 'average', counts: ['total'] });
  assert.equal(columns('manual-a').money, 'price');
  assert.equal(columns('lh-2', { price: null, deposit: 1 }).money, 'rent');
  assert.equal(columns('lh-3', { price: null }).money, null);
  assert.deepEqual([79.5, 112.4].map(inPyeong), [24, 34]);
});
