import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, describe, test } from 'node:test';
import { startReplay, withoutRealData } from '../server/test/support/realData.js';
import { makeTempDir, removeDir, runCommand } from '../server/test/support/server.js';
import { moveClockTo } from './support/browser.js';
import { button, openTab, sees } from './support/looking.js';
import { useSite } from './support/site.js';
import { GAON, useTimetableSite } from './support/timetables.js';
import { inTray, watchTray } from './support/tray.js';

const BANPO = 'applyhome-2025000527';

async function type(page, opener, text) {
  await button(page, opener).click();
  await page.getByRole('dialog').getByRole('textbox').first().fill(text);
  await button(page, 'Save').click();
}

describe('on the real Banpo notice', { skip: withoutRealData }, () => {
  let replay, dataDir;
  const site = useSite(async () => {
    [replay, dataDir] = await Promise.all([startReplay(), makeTempDir()]);
    const env = { ...replay.env, DATA_DIR: dataDir };
    await runCommand(['import', '--from', '2025-10-01'], env);
    await runCommand(['import', '--complex', BANPO], env);
    return env;
  });
  after(() => Promise.all([replay.close(), removeDir(dataDir)]));

  test('the cost tab says when the cash falls short, and asks about an unclear amount', async () => {
    const page = await site.open(`/complex/${BANPO}`, { at: '2025-11-01 12:00' });
    await openTab(page, 'Types & cost');
    await type(page, /^Cash that I have/, '70000');
    await sees(page, 'Which amount do you mean?');
    await page.getByRole('dialog').getByText('7억 원').click();
    await button(page, 'Save').click();
    await sees(
      page.getByTestId('payment-plan'),
      'on signing · 1 Dec – 4 Dec',
      'From Mon 23 Feb 2026 you are 1억 3,520만 원 short',
      'The announcement offers an instalment loan.',
      'p. 9',
    );
  });

  test('a winner is led from the result to the first instalment, and no money leaves', async () => {
    const requests = [];
    const page = await site.open(`/complex/${BANPO}`, {
      at: '2025-11-19 00:10',
      permissions: ['notifications'],
      async prepare(one) {
        one.on('request', (sent) => requests.push(sent.url() + sent.postData()));
        await watchTray(one);
      },
    });
    const steps = page.getByTestId('winner-steps');
    await button(page, 'I won').click();
    await sees(page, 'Hand in documents by Thu 27 Nov 17:30');

    await button(steps, 'Papers').click();
    await sees(page, 'issued on or after the notice date, Fri 31 Oct 2025');
    await page.getByRole('radio', { name: 'Newlywed' }).click();
    await page.getByRole('checkbox', { name: '인감도장' }).first().click();
    await page.keyboard.press('Escape');
    await steps.getByRole('radio', { name: '59A' }).click();
    await sees(steps, 'Transfer the down payment of 4억 1,760만 원', '충민로 17', '02-401-3301');
    await type(page, /^The contract's real price/, '20억 5천');
    await sees(steps, 'Transfer the down payment of 4억 1,000만 원');

    await moveClockTo(page, '2025-12-01 10:00');
    await page.reload();
    await sees(page, /^Papers 1\//, 'Sign by Thu 4 Dec 17:30');
    await button(page, 'I have signed').click();
    await sees(steps, 'The resale ban (전매제한) ends on Sun 19 Nov 2028');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Add the payment days to my calendar').click(),
    ]);
    const file = await readFile(await download.path(), 'utf8');
    assert.equal(file.match(/BEGIN:VEVENT/g).length, 3);
    assert.doesNotMatch(file, /억|410000000/);

    await page.goto(site.server.url);
    await sees(page.getByTestId('your-next-turn'), 'Instalment 1');
    await page.context().setOffline(true);
    await moveClockTo(page, '2026-02-16 08:59');
    await page.clock.runFor(90_000);
    assert.match((await inTray(page, 1)).join(), /Instalment 1: due Mon 23 Feb/);
    assert.doesNotMatch(requests.join(), /2050000000|59A|signed/);
  });
});

describe('where a payment counts from the signing', () => {
  const downParts = [{ amount: '1,000만' }, { daysAfterSigning: 30 }];
  const payments = { downPercent: 10, interimPercent: 0, balancePercent: 90, downParts };
  const site = useTimetableSite([{ ...GAON, terms: { payments } }]);

  test('a signing day in the wrong year is refused, and the right one moves the payment', async () => {
    const page = await site.open('/complex/manual-gaon', { at: '2049-01-27 12:00' });
    await button(page, 'I won').click();
    await button(page, 'I have signed').press('Enter');
    await sees(page.getByTestId('payment'), 'Wed 24 Feb 2049');
    await type(page, /^The day I signed/, '2050.1.27');
    await sees(page.getByRole('dialog'), 'Check the year and the day.');
    await page.getByRole('dialog').getByRole('textbox').fill('2049.1.27');
    await button(page, 'Save').click();
    await sees(page.getByTestId('payment'), 'Fri 26 Feb 2049');
  });
});

describe('where the terms were not read', () => {
  const site = useTimetableSite();

  test('a reserve notes their number, and once allotted adds a payment of their own', async () => {
    const page = await site.open('/complex/manual-gaon', { at: '2049-01-13 09:00' });
    await button(page, "I'm a reserve").click();
    await type(page, /^My reserve number/, '14번');
    await sees(page.getByTestId('reserve-steps'), 'No. 14', 'Waiting to be called');
    await button(page, 'I was allotted a unit').click();
    await sees(page, 'A reserve is given a contract date of their own');
    assert.equal(await page.getByText(/^Sign by/).count(), 0);

    await button(page, 'I have signed').click();
    await sees(page, 'No payment days were read');
    await type(page, 'Add a payment', '2048.5.14');
    await sees(page.getByRole('dialog'), 'This day has passed, so no alert will come.');
    await page.getByRole('dialog').getByRole('textbox').first().fill('2049.5.14');
    await button(page, 'Save').click();
    await sees(page.getByTestId('payment'), 'Fri 14 May 2049');
    await sees(page.getByTestId('upcoming-alert').first(), 'Fri 7 May 09:00');

    await moveClockTo(page, '2049-05-14 08:00');
    await page.goto(site.server.url);
    await sees(button(page, '가온숲 1단지. Other payment Fri 14 May'), /^Pay$/);
    const row = page.getByTestId('agenda-row').filter({ hasText: '가온숲 1단지' });
    await sees(row, 'Other payment');
    assert.doesNotMatch(await row.innerText(), /\d:\d\d|all day/);
    await page.getByText('Lines', { exact: true }).click();
    await sees(page.getByTestId('line-row').first(), /^Other payment · /, /^Pay$/);

    await moveClockTo(page, '2049-05-15 09:00');
    await page.goto(`${site.server.url}/complex/manual-gaon`);
    await sees(page.getByTestId('payment'), 'Fri 14 May 2049 · past its day');

    await type(page, 'Add a payment', '2049.5.1');
    await sees(page.getByRole('dialog'), 'save again if it is right');
    await button(page, 'Save').press('Enter');
    await sees(page.getByTestId('payment').first(), 'Sat 1 May 2049 · past its day');
  });
});
