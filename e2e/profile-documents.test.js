// Document Import, on invented certificates that are made as the tests run.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ABSTRACT,
  FAMILY,
  RANK,
  inventedHousehold,
  inventedPage,
  toPdf,
} from '../core/testing/certificates.js';
import { answer, field, press, storedText, tap } from './support/profile.js';
import { useSite } from './support/site.js';

const site = useSite();
const UNREADABLE = "Couldn't read this file; enter manually";

async function choose(page, bytes) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page.getByRole('button', { name: /Choose a PDF|Add another document/ }));
  await (
    await chooser
  ).setFiles({ name: '증명서.pdf', mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}

/** Chromium lays the page out and embeds the font, as an issuer's site would. */
async function printed(html) {
  const page = await site.browser.newPage();
  await page.setContent(
    `<style>body{font-size:12px;margin:40px}table{width:100%}td,th{padding:6px 12px}</style>${html}`,
  );
  const pdf = await page.pdf({ format: 'A4' });
  await page.close();
  return pdf;
}

const htmlTable = (...rows) =>
  `<table border=1>${rows.map((cells) => `<tr>${cells.map((cell) => `<td>${cell}`).join('')}`).join('')}</table>`;
const titled = (title) => `<h1 style="text-align:center;letter-spacing:.5em">${title}</h1>`;

const FILLED = {
  'Date of birth': '1991.10.17',
  'Living there since': '2018.04.23',
  'Children under 19': '1',
  'Opened on': '2019.11.27',
  'Recognised payments': '83',
  'Total paid in': '1537만',
};

async function importAll(page, files) {
  for (const [index, file] of files.entries()) {
    await choose(page, file);
    await page
      .getByText(/^Read the /)
      .nth(index)
      .waitFor();
  }
  for (const [name, value] of Object.entries(FILLED))
    assert.equal(await field(page, name).inputValue(), value);
  assert.equal(await page.getByRole('combobox', { name: 'Province' }).inputValue(), '서울');
  assert.ok(
    await page
      .getByRole('radiogroup', { name: 'Head on' })
      .getByRole('radio', { name: 'Yes' })
      .isChecked(),
  );
}

test('acceptance 6: certificates fill the fields, and no request carries profile data', async () => {
  const requests = [];
  const said = [];
  const page = await site.open('/eligibility', {
    prepare(opening) {
      opening.context().on('request', (request) => requests.push(request));
      opening.on('websocket', (socket) => assert.fail(socket.url()));
      opening.on('console', (message) => said.push(message.text()));
    },
  });
  const hasReader = () => requests.some((request) => request.url().includes('pdfPages'));
  await press(page, 'Fill from documents');
  assert.ok(!hasReader());
  await importAll(
    page,
    [ABSTRACT, inventedHousehold(FAMILY), RANK].map((pages) => toPdf(pages)),
  );
  assert.ok(hasReader());
  await answer(page, { 'Recognised payments': '84' });
  await press(page, 'Save');

  await page.getByRole('progressbar', { name: '1 of 8' }).waitFor();
  assert.equal(await field(page, 'Date of birth').inputValue(), '1991.10.17');
  for (let step = 1; step < 8; step += 1) await press(page, 'Next');
  await press(page, 'Finish');
  await press(page, 'See them on the calendar');
  await page.getByRole('checkbox', { name: 'Eligible only' }).waitFor();
  const stored = await storedText(page);
  assert.match(stored, /depositCount\\":84/);
  assert.doesNotMatch(stored, /1234567|홍길동|심청|가상로/);

  const secrets =
    /1991\W?10\W?17|911017|2018\W?04\W?23|2019\W?11\W?27|2023\W?08\W?09|1537(만|0000)|서울|홍길동|birthDate/;
  for (const request of requests) {
    assert.equal(new URL(request.url()).origin, site.server.url);
    assert.deepEqual([request.method(), request.postData()], ['GET', null]);
    assert.doesNotMatch(
      decodeURIComponent(request.url()) + JSON.stringify(request.headers()),
      secrets,
    );
  }
  assert.doesNotMatch(said.join() + site.server.output(), secrets);
  assert.doesNotMatch(said.join(), /Content Security Policy/);
});

test('tables laid out by a browser are read too', async () => {
  const files = [
    titled('주민등록표<br>(초본)') +
      htmlTable(['성명(한자)', '홍길동', '주민등록번호', '911017-1234567']) +
      htmlTable(
        ['번호', '주 소', '발생일 / 신고일<br>변동사유', '세대주및관계<br>등록상태'],
        [1, '강원도 춘천시 가상로 1', '1991-10-20<br>출생등록', '홍판서의 자녀<br>거주자'],
        [
          2,
          '서울특별시 마포구 가상로 2,<br>101동 101호<br>(가상동)',
          '2018-04-21 2018-04-23<br>전입',
          '홍길동의 본인<br>거주자',
        ],
      ),
    `${titled('주민등록표(등본)')}<p>신청인: 홍길동` +
      htmlTable(
        ['주 소', '발생일'],
        ['현주소 : 서울특별시 마포구 가상로 2,<br>101동 101호', '2018-04-23'],
      ) +
      htmlTable(
        ['번호', '세대주<br>관계', '성명(한자)<br>주민등록번호', '등록상태'],
        ...FAMILY.map(([relation, name, number], index) => [
          index + 1,
          relation,
          `${name}<br>${number}`,
          '거주자',
        ]),
      ),
    titled('청약통장 순위확인서') +
      htmlTable(
        ['저축종류', '가입일', '납입인정회차', '납입인정금액'],
        ['종합저축', '2019. 11. 27.', '83', '15,370,000'],
      ),
  ];
  await importAll(await site.open('/documents'), await Promise.all(files.map(printed)));
});

test('acceptance 7: a PNG renamed to PDF is refused, and so is each other wrong file', async () => {
  const page = await site.open('/documents');
  await page.getByText('Choose a PDF').waitFor();
  const png = await page.screenshot();
  const valid = toPdf(RANK);
  for (const [bytes, title, cause] of [
    [png, UNREADABLE, 'not a PDF'],
    [
      await printed(`<img src="data:image/png;base64,${png.toString('base64')}">`),
      UNREADABLE,
      'only a picture',
    ],
    [
      await printed(titled('입주자 모집공고') + '<p>주민등록표 초본을 제출하세요'.repeat(5)),
      UNREADABLE,
      'another document',
    ],
    [valid.slice(0, 200), UNREADABLE, 'damaged'],
    [toPdf(Array(21).fill(inventedPage([]))), UNREADABLE, 'too long'],
    [Buffer.concat([valid], 10 * 1024 * 1024 + 1), UNREADABLE, 'larger than 10 MB'],
    [toPdf(RANK, { isEncrypted: true }), 'Remove the password and try again', 'without a password'],
  ]) {
    await choose(page, bytes);
    await page.getByRole('alert').getByText(cause).waitFor();
    assert.ok(await page.getByRole('alert').getByText(title).isVisible(), cause);
  }
  await press(page, 'Enter manually');
  await field(page, 'Date of birth').waitFor();
});

test('"Get documents" leads to 정부24, and a second link to 청약홈', async () => {
  const page = await site.open('/documents');
  await page.evaluate(
    () => (window.open = (url) => void (window.opened ??= []).push(new URL(url).host)),
  );
  await press(page, 'Get documents');
  await press(page, 'Get the 순위확인서 at 청약홈');
  assert.deepEqual(await page.evaluate(() => window.opened), ['www.gov.kr', 'www.applyhome.co.kr']);
});

test('a stay typed for one city is asked again when a 등본 gives another', async () => {
  const page = await site.open('/eligibility');
  await press(page, 'Skip');
  await answer(page, {
    'Province or metropolitan city': { option: '부산' },
    'Living there since': '2010.3.2',
  });
  await press(page, 'Fill from documents');
  await choose(page, toPdf(inventedHousehold(FAMILY)));
  await press(page, 'Save');
  await page.getByRole('progressbar', { name: '2 of 8' }).waitFor();
  assert.equal(await page.getByRole('combobox', { name: 'Province' }).inputValue(), '서울');
  assert.equal(await field(page, 'Living there since').inputValue(), '');
});
