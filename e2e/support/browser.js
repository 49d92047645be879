import { kstInstant } from '../../core/index.js';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';
import { watchRequests } from './resting.js';

const PHONE = { width: 390, height: 844 };

// Chromium would otherwise call its maker's servers at every start.
const QUIET = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

export const launchBrowser = () => chromium.launch({ executablePath: findChromium(), args: QUIET });

/** Runs in the page: a returning user's settings, unless the page has some already. */
function skipOnboarding() {
  const state = {
    dayBeforeOn: true,
    atEndOn: true,
    winnerAlert: 'midnight',
    language: null,
    isOnboarded: true,
    lastSyncAt: null,
  };
  if (!localStorage.getItem('aptcal.settings')) {
    localStorage.setItem('aptcal.settings', JSON.stringify({ version: 1, state }));
  }
}

/**
 * Opens `url` as a new device: an English phone in Seoul that is past the onboarding, unless the
 * options say otherwise. `at` (`'2027-01-06 09:00'`, in KST) starts its clock there, as does
 * `now` in epoch milliseconds. `prepare(page)` runs before the first load. Other options go to
 * Playwright's context. `page.errors` collects uncaught errors, and `page.rest()` waits for replies.
 */
export async function openDevice(
  browser,
  url,
  { at, now, isOnboarded = true, prepare, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    ...options,
  });
  if (isOnboarded) await context.addInitScript(skipOnboarding);
  const time = at ? kstInstant(...at.split(' ')) : now;
  if (time) await context.clock.install({ time });
  const page = await context.newPage();
  page.errors = [];
  page.on('pageerror', (error) => page.errors.push(error));
  watchRequests(page);
  await prepare?.(page);
  await page.goto(url);
  return page;
}

/** Moves the device's clock on to a KST time, firing each timer that falls due once. */
export async function moveClockTo(page, at) {
  // A request under way would time out, and an alert not yet armed would be passed over.
  await page.rest();
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(kstInstant(...at.split(' ')) - now);
}
