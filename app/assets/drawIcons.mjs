// Draws the icons in this folder: `node app/assets/drawIcons.mjs`.
import path from 'node:path';
import { launchBrowser } from '../../e2e/support/browser.js';

const BLUE = '#0284c7';

// A house whose front is a calendar page, with two stages as bars. White on clear, in a 100 box.
const MARK = `
  <mask id="cut" stroke-linejoin="round" stroke-linecap="round">
    <path d="M50 10 86 39H14Z" fill="#fff" stroke="#fff" stroke-width="8" />
    <path d="M16 48H84V84a8 8 0 0 1-8 8H24a8 8 0 0 1-8-8Z" fill="#fff" />
    <path d="M30 62H52M48 78H70" stroke="#000" stroke-width="9" />
    <path d="M70 62h0M30 78h0" stroke="#000" stroke-width="9" />
  </mask>
  <rect width="100" height="100" fill="#fff" mask="url(#cut)" />`;

// `share` is how much of the square the mark takes. Android may crop all but the middle 61%.
const ICONS = {
  icon: { size: 1024, share: 0.68, corner: 0 },
  'adaptive-icon': { size: 1024, share: 0.48 },
  'notification-icon': { size: 96, share: 0.96 },
  favicon: { size: 48, share: 0.76, corner: 22 },
};

const browser = await launchBrowser();
for (const [name, { size, share, corner }] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const margin = 50 * (1 - share);
  await page.setContent(`
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
      ${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${BLUE}" />`}
      <g transform="translate(${margin} ${margin}) scale(${share})">${MARK}</g>
    </svg>`);
  const file = path.join(import.meta.dirname, `${name}.png`);
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({ path: file, omitBackground: corner !== 0 });
}
await browser.close();
