// An announcement that the issuer replaces is a newer word than the operator's entry.
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY } from '#core';
import { complexes } from '../../src/db/schema/content.js';
import { findings, manualEntries } from '../../src/db/schema/pipeline.js';
import { fileIn } from '../../src/pipeline/store/findings.js';
import { table, writePdf } from '../../src/reader/testing/inventedPdf.js';
import { useImporter } from '../support/importHarness.js';
import { FILE, offerWithAnnouncement } from '../support/inventedAnnouncement.js';
import { NOW, apartmentRow } from '../support/inventedRows.js';

const importer = await useImporter();
const { db, portal, save } = importer;
const ID = 'applyhome-1';

const FIRST_EDITION = {
  '1순위 청약접수': '2030.03.12',
  '2순위 청약접수': '2030.03.13',
  '당첨자 발표': '2030.03.20',
  '서류 제출': '2030.03.22 ~ 2030.03.26 10:00~16:00',
  '계약 체결': '2030.04.01 ~ 2030.04.03 10:00~16:00',
};
const edition = (changes, ...blocks) =>
  writePdf([
    [
      '■ 나래 센트럴의 공급금액과 공급계약을 다음과 같이 안내합니다.',
      ...Object.entries({ ...FIRST_EDITION, ...changes }).flatMap(([label, value]) =>
        value ? `■ ${label} : ${value}` : [],
      ),
      ...blocks,
    ],
  ]);

let days;
beforeEach(() => {
  days = 0;
  offerWithAnnouncement(portal);
});

/** A download is checked once a day. */
const importNextDay = () => importer.run({ now: NOW + days++ * DAY });
function publish(...changes) {
  portal.pages[FILE] = { body: edition(...changes) };
  return importNextDay();
}
const enter = (text) => save('manual/a.yaml', `id: ${ID}\n${text}`);
async function enterOverFirstEdition(text, ...changes) {
  await enter(text);
  await publish(...changes);
}
const served = async (stage, id = ID) =>
  (await importer.lines(id)).filter((line) => line.startsWith(stage)).join('; ');
const servedTerms = async () => (await importer.details('terms', ID))[0];
const warnings = async () =>
  (await importer.status()).sources.flatMap((source) => source.warnings).join('\n');

const DOCUMENTS = 'schedule: { documents: 2030.03.22~03.27 09:00~17:00 }';
const AS_ENTERED = 'documents 03-22 09:00 → 03-27 17:00 stated';
const EARLIER = { '서류 제출': '2030.03.21 ~ 2030.03.23 10:00~15:00' };
const AS_REPRINTED = 'documents 03-21 10:00 → 03-23 15:00 stated';

test('a stage that the new file moves overtakes the entry, until that stage is written again', async () => {
  await enterOverFirstEdition(DOCUMENTS);
  assert.equal(await served('documents'), AS_ENTERED);
  assert.equal(await warnings(), '');

  await publish(EARLIER);
  assert.equal(await served('documents'), AS_REPRINTED);
  assert.match(
    await warnings(),
    /schedule.documents is no longer used: .* 2030-03-21 to 2030-03-23 10:00~15:00/,
  );
  await enter(`${DOCUMENTS}\nunits: 7`);
  await importNextDay();
  assert.equal(await served('documents'), AS_REPRINTED);
  await publish();
  assert.equal(await served('documents'), 'documents 03-22 10:00 → 03-26 16:00 stated');

  await enter('schedule: { documents: 2030.03.22~03.25 09:00~12:00 }');
  await importNextDay();
  assert.equal(await served('documents'), 'documents 03-22 09:00 → 03-25 12:00 stated');
  assert.equal(await warnings(), '');
});

for (const [entered, changes, expected] of [
  [
    'contract: 09:00~18:00',
    { '계약 체결': '2030.04.01 ~ 2030.04.03 10:00~14:00' },
    'contract 04-01 10:00 → 04-03 14:00 stated',
  ],
  [
    'priority1: 09:00~18:00',
    { '1순위 청약접수': '2030.03.12 10:00~15:00' },
    'priority1/local 03-12 10:00 → 03-12 15:00 stated',
  ],
  [
    'winnerAnnounce: "16:00"',
    { '당첨자 발표': '2030.03.20 10:00 이후' },
    'winnerAnnounce 03-20 10:00 → 03-20 11:00 stated',
  ],
  ['documents: []', EARLIER, AS_REPRINTED],
]) {
  test(`the new file overtakes "${entered}"`, async () => {
    const [stage] = entered.split(':');
    await enterOverFirstEdition(`schedule: { ${entered} }`);
    assert.notEqual(await served(stage), expected);
    await publish(changes);
    assert.equal(await served(stage), expected);
  });
}

test('the new file’s dates are served while the feed lags, and until the feed moves again', async () => {
  await enterOverFirstEdition('schedule: { contract: 2030.04.02~04.04 }');
  await publish({ '계약 체결': '2030.03.28 ~ 2030.03.29 10:00~15:00' });
  assert.equal(await served('contract'), 'contract 03-28 10:00 → 03-29 15:00 stated');

  const moved = { CNTRCT_CNCLS_BGNDE: '2030-03-27', CNTRCT_CNCLS_ENDDE: '2030-03-27' };
  portal.tables.getAPTLttotPblancDetail = [apartmentRow('1', moved)];
  await importNextDay();
  assert.equal(await served('contract'), 'contract 03-27 10:00 → 03-27 16:00 assumed');
});

test('a new file that changes another stage, or catches up with the entry, leaves it', async () => {
  await enterOverFirstEdition(DOCUMENTS);
  await publish({ '계약 체결': '2030.04.01 ~ 2030.04.03 10:00~14:00' });
  assert.equal(await served('documents'), AS_ENTERED);
  await publish({ '서류 제출': '2030.03.22 ~ 2030.03.27 10:00~16:00' });
  assert.equal(await served('documents'), AS_ENTERED);
  assert.equal(await warnings(), '');
});

for (const [name, entered, changes] of [
  ['prints it unclearly', DOCUMENTS, { '서류 제출': '추후 안내' }],
  ['prints it twice', DOCUMENTS, { '서류 접수': '2030.03.21', '서류 제출': '2030.03.25' }],
  [
    'moves one of the ranks',
    'schedule: { priority1: 2030.03.12 }',
    { '1순위 청약접수': '2030.03.11' },
  ],
]) {
  test(`a new file that ${name} leaves the entry, and asks for a check`, async () => {
    await enterOverFirstEdition(entered);
    const [stage] = entered.match(/documents|priority1/);
    const before = await served(stage);
    await publish(changes);
    assert.equal(await served(stage), before);
    assert.match(await warnings(), new RegExp(`schedule.${stage} may be out of date`));
  });
}

test('the first reading of a file is no newer word', async () => {
  portal.pages[FILE] = { body: '<html>없는 파일입니다</html>' };
  await enter(DOCUMENTS);
  await importNextDay();
  await publish();
  assert.equal(await served('documents'), AS_ENTERED);
  assert.equal(await warnings(), '');
});

/** Makes the stored findings those of an earlier reader, which found no periods. */
async function asReadEarlier(versionOf) {
  const [{ version, content }] = await db.select().from(findings);
  const earlier = { version: versionOf(version), content: { ...content, periods: [] } };
  await db.update(findings).set(earlier);
  await db.update(manualEntries).set({ standing: null });
  await db.update(complexes).set({ compositionVersion: 1 });
}

for (const [name, versionOf] of [
  ['a better reader', (version) => `0 ${fileIn(version)}`],
  ['an upgrade from release 1.0', () => null],
]) {
  test(`reading the same file after ${name} is no newer word, and the next file is`, async () => {
    await enterOverFirstEdition(DOCUMENTS);
    await asReadEarlier(versionOf);
    await importNextDay();
    assert.equal(await served('contract'), 'contract 04-01 10:00 → 04-03 16:00 stated');
    assert.equal(await served('documents'), AS_ENTERED);
    assert.equal(await warnings(), '');
    await publish(EARLIER);
    assert.equal(await served('documents'), AS_REPRINTED);
  });
}

test('a file that is replaced during an upgrade is a newer word', async () => {
  await enterOverFirstEdition(DOCUMENTS);
  await asReadEarlier((version) => `0 ${fileIn(version)}`);
  await publish(EARLIER);
  assert.equal(await served('documents'), AS_REPRINTED);
});

test('an entry that ignores the announcement is not overtaken by it', async () => {
  await enterOverFirstEdition(`${DOCUMENTS}\nusePdf: false`);
  await publish(EARLIER);
  assert.equal(await served('documents'), AS_ENTERED);
});

test('a new edition in the operator’s folder counts, unless its dates may be another offer’s', async () => {
  const id = 'manual-narae';
  const saveEdition = async (changes) => {
    await save(`notices/${id}.pdf`, edition(changes));
    await importNextDay();
  };
  await save(
    'manual/a.yaml',
    `id: ${id}\nname: 나래\nregion: 서울\nhousingType: publicRental\nschedule:
  winnerAnnounce: 2030.03.20\n  contract: 2030.04.01~04.03 09:00~18:00`,
  );
  await saveEdition();
  await saveEdition({ '계약 체결': '2030.04.08 ~ 2030.04.09 10:00~14:00' });
  assert.equal(await served('contract', id), 'contract 04-01 09:00 → 04-03 18:00 stated');
  assert.match(await warnings(), /schedule.contract may be out of date/);

  await saveEdition({ '계약 체결': '2030.04.01 ~ 2030.04.03 10:00~14:00' });
  assert.equal(await served('contract', id), 'contract 04-01 10:00 → 04-03 14:00 stated');
  assert.doesNotMatch(await warnings(), /out of date/);
});

test('a corrected term is overtaken only by a file that changes that term', async () => {
  await enterOverFirstEdition(
    'terms: { resaleBan: 2년, reserveDraw: 2030.04.03 15:00 }\nrules: { rewinYears: 7 }',
    { 전매제한: '1년', 재당첨제한: '5년', '예비입주자 동·호 배정': '2030.04.03 14:00까지 입장' },
  );
  await publish({
    ...{ 전매제한: '1년', 재당첨제한: '10년' },
    '예비입주자 동·호 배정': '2030.04.02 11:00까지 입장',
  });
  const { resaleBan, reserveDraw } = await servedTerms();
  assert.equal(resaleBan.months, 24);
  assert.deepEqual(reserveDraw, { day: '2030-04-02', entryBy: '11:00', page: 1 });
  assert.equal((await importer.complex(ID)).record.rules.rewinYears, 10);
  assert.match(await warnings(), /terms.reserveDraw is no longer used/);
  assert.doesNotMatch(await warnings(), /resaleBan/);
});

test('instalments that the new file moves overtake the operator’s, and the rest of the plan stays', async () => {
  const plan = (day) => [
    '■ 공급금액 및 납부일정',
    table([
      ['구분', '계약금(10%)', '중도금(40%)', '잔금(50%)'],
      ['납부일', '계약 시', day, '입주지정일'],
    ]),
  ];
  const entry = 'terms: { payments: { interimDays: 2030.09.20, hasInterimLoan: true } }';
  await enterOverFirstEdition(entry, {}, ...plan('2030.09.10'));
  await publish(EARLIER, ...plan('2030.09.10'));
  assert.deepEqual((await servedTerms()).payments.interimDays, ['2030-09-20']);

  await publish({}, ...plan('2030.08.10'));
  const { interimDays, hasInterimLoan } = (await servedTerms()).payments;
  assert.deepEqual([interimDays, hasInterimLoan], [['2030-08-10'], true]);
  assert.match(await warnings(), /terms.payments.interimDays is no longer used/);
});
