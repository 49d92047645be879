import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constants, deflateRawSync, deflateSync } from 'node:zlib';
import fc from 'fast-check';
import * as v from 'valibot';
import { ScoreTableSchema, SummarySchema, isDay } from '#core';
import { MAX_PDF_BYTES, READINGS_AT_ONCE, readAnnouncement } from './index.js';
import { readDrawings } from './page/readDrawings.js';
import { heading, writePdf, writeRawPdf, table } from './testing/inventedPdf.js';
import { described, findingsIn } from './testing/reading.js';

const PAGE = [
  '■ 가람마을 입주자 모집공고를 다음과 같이 안내합니다.',
  '■ 계약기간 : 2027.04.05.(월) 10:00~16:00',
];
const ANNOUNCEMENT = writePdf([PAGE]);

test('reads in a worker, gives plain data, and leaves the bytes with the caller', async () => {
  const findings = await readAnnouncement(ANNOUNCEMENT);
  assert.deepEqual(findings.periods.map(described), ['contract 2027-04-05 10:00-16:00']);
  assert.deepEqual(JSON.parse(JSON.stringify(findings)), findings);
  assert.deepEqual(ANNOUNCEMENT, writePdf([PAGE]));
});

const picture = deflateSync('q 595 0 0 842 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G ID \x7f EI Q');
const drawing = (commands) =>
  writeRawPdf([deflateSync(`BT /F 9 Tf 40 700 Td <ac00> Tj ${commands}`)]);

/** A gigabyte of spaces, so far past the limit that memory freed meanwhile cannot hide it. */
function hugeStream() {
  const megabyte = Buffer.alloc(2 ** 20, ' ');
  const unfinished = { finishFlush: constants.Z_FULL_FLUSH };
  const more = Array(1023).fill(deflateRawSync(megabyte, unfinished));
  return Buffer.concat([deflateSync(megabyte, unfinished), ...more, deflateRawSync('')]);
}

const DAMAGED = /corrupt: page 1 is damaged/;

for (const [name, bytes, message, limits] of [
  ['an empty file', Buffer.alloc(0), /not a PDF/],
  ['a web page', Buffer.from('<html>점검 중입니다</html>'), /not a PDF/],
  ['a download that was cut short', ANNOUNCEMENT.subarray(0, 900), /corrupt: it is cut short/],
  ['a PDF with no structure', Buffer.from('%PDF-1.4\nnothing\n%%EOF'), /corrupt/],
  // pdf.js only warns of these four, so they fail if an upgrade rewords or redirects its warnings.
  ['a page with an unknown command', drawing('Tq3 zz ET'), DAMAGED],
  ['a page that breaks off', drawing('1 '.repeat(40)), DAMAGED],
  ['a page that is not deflated', writeRawPdf([Buffer.from('BT ET')]), DAMAGED],
  ['a page with an empty stream', writeRawPdf([Buffer.alloc(0)]), DAMAGED],
  ['a locked PDF', writePdf([PAGE], { encrypted: true }), /encrypted/],
  ['a scan', writeRawPdf([picture]), /only pictures/],
  ['too many bytes', Buffer.alloc(MAX_PDF_BYTES + 1), /over 30 MB/],
  ['too many pages', writePdf([PAGE, PAGE, PAGE]), /over 2 pages/, { pages: 2 }],
  ['a PDF that takes too long', ANNOUNCEMENT, /took over/, { seconds: 0.001 }],
  ['a PDF that fills the heap', ANNOUNCEMENT, /too much memory/, { heapMb: 8 }],
  [
    'a stream that inflates past the limit',
    writeRawPdf([hugeStream()]),
    /too much memory/,
    { growthMb: 96 },
  ],
]) {
  test(`refuses ${name}`, () => assert.rejects(readAnnouncement(bytes, limits), message));
}

test('a file with random bytes changed is read or refused by name', async () => {
  const changes = fc.array(fc.tuple(fc.nat(ANNOUNCEMENT.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(changes, async (each) => {
      const bytes = new Uint8Array(ANNOUNCEMENT);
      for (const [at, byte] of each) bytes[at] = byte;
      await readDrawings(bytes, 10).then(
        (drawings) => assert.equal(drawings.length, 1),
        ({ message }) => assert.match(message, /^The PDF (is corrupt|has no Korean text)/),
      );
    }),
    { seed: 20270106, numRuns: 60 },
  );
});

test('any arrangement of an announcement’s words gives well-formed findings', async () => {
  const words = fc.constantFrom(
    ...`계약기간|서류제출|당첨자 발표|청약접수|전자|현장|재당첨제한|10년|해당지역|배점|평가항목|3점|1점|-5점|① 나이|② 거주|가. 2인|※ 단,|■ 신청자격|1순위|대상자|구비서류|○|필수|임대보증금|월임대료|임대조건|1인|2,500,000|소득|27.4.5.(월)|~|10:00~16:00|12시|4.7(수)|:|(|)`.split(
      '|',
    ),
  );
  const cell = fc.oneof(
    { weight: 5, arbitrary: fc.array(words, { maxLength: 2 }).map((each) => each.join('\n')) },
    fc.constantFrom('<', '^'),
  );
  const rows = fc.integer({ min: 1, max: 4 }).chain((width) =>
    fc.array(fc.array(cell, { minLength: width, maxLength: width }), {
      minLength: 1,
      maxLength: 4,
    }),
  );
  const line = fc.array(words, { minLength: 1, maxLength: 5 }).map((each) => each.join(' '));
  const block = fc.oneof(
    line,
    line.map(heading),
    fc
      .tuple(rows, fc.constantFrom('all', 'inner', 'none'))
      .map(([each, lines]) => table(each, { lines })),
  );
  const opening =
    '임대차 계약과 임대조건을 안내하는 입주자 모집공고입니다. 공고문을 끝까지 읽고 신청하시기 바랍니다.';
  const record = { complexId: 'manual-test', docStart: null, docEnd: null };
  await fc.assert(
    fc.asyncProperty(
      fc.array(block, { maxLength: 5 }),
      fc.array(block, { maxLength: 5 }),
      async (first, second) => {
        const { periods, summaries, scoreTables } = await findingsIn([[opening, ...first], second]);
        assert.ok(periods.every(({ from, to, page }) => isDay(from) && from <= to && page <= 2));
        summaries.forEach((summary) => v.parse(SummarySchema, { ...record, ...summary }));
        scoreTables.forEach((scores) => v.parse(ScoreTableSchema, { ...record, ...scores }));
      },
    ),
    { seed: 20270106, numRuns: 80 },
  );
});

test('readings side by side keep their own findings, whatever fails beside them', async () => {
  const days = Array.from({ length: READINGS_AT_ONCE + 2 }, (_, at) => `2027-04-1${at}`);
  const readings = days.map((day) =>
    readAnnouncement(writePdf([[PAGE[0], `■ 계약기간 : ${day}`]])),
  );
  const refusals = [
    assert.rejects(readAnnouncement(drawing('Tq3 zz ET')), DAMAGED),
    assert.rejects(readAnnouncement(ANNOUNCEMENT, { heapMb: 8 }), /too much memory/),
  ];
  const [findings] = await Promise.all([Promise.all(readings), ...refusals]);
  assert.deepEqual(
    findings.map(({ periods }) => periods[0].from),
    days,
  );
});
