// The browser tests need Chromium and a Korean font. Where apt allows, this installs them.
import { spawnSync } from 'node:child_process';
import { installWithApt } from './apt.js';
import { findChromium } from './chromium.js';

const output = (command, ...args) => spawnSync(command, args, { encoding: 'utf8' }).stdout;

// macOS and Windows come with a Korean font.
const hasKoreanFont = process.platform !== 'linux' || Boolean(output('fc-list', ':lang=ko'));
const missing = [!findChromium() && 'chromium', !hasKoreanFont && 'fonts-noto-cjk'].filter(Boolean);

if (missing.length && !installWithApt(['fontconfig', ...missing])) {
  console.error(
    `The browser tests need ${missing.join(' and ')}.\n` +
      `On Debian or Ubuntu: sudo apt-get install ${missing.join(' ')}\n` +
      'Elsewhere, install Chrome or Chromium and set CHROMIUM_PATH to its executable.',
  );
  process.exit(1);
}
