// Cuts the fonts down to what the web app shows, into `generated/`. Metro runs it as it starts.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const SOURCES = path.join(import.meta.dirname, 'src');
const OUTPUT = path.join(import.meta.dirname, 'generated');
const STAMP = path.join(OUTPUT, '.inputs');

const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const INTER = { 400: 'Regular', 600: 'SemiBold', 700: 'Bold', 800: 'ExtraBold' };
// What browsers apply by themselves, and the even digits of a countdown.
const FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'];
// Latin, and the marks that Korean notices use. Anything else falls to a system font, as Hangul does.
const LETTER_RANGES = [' ~', '\u00a0ÿ', '‐‧', 'ⅠⅫ', '←↕', '①⑨'];
const MARKS = '′″‹›※₩€™−≈≠≤≥■□▲△▶▷▼▽◀◁◆◇○●★☆✓';

function spellOut(range) {
  const [first, last] = Array.from(range, (letter) => letter.codePointAt(0));
  return Array.from({ length: last - first + 1 }, (_, step) => String.fromCodePoint(first + step));
}

/** Each icon whose whole name stands in quotes somewhere in the app. */
function findUsedIcons() {
  const quoted = new Set(
    readdirSync(SOURCES, { recursive: true })
      .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
      .flatMap((file) => readFileSync(path.join(SOURCES, file), 'utf8').split(/['"]/)),
  );
  const icons = Object.entries(require(`${ICON_SET}/glyphmaps/Ionicons.json`));
  return Object.fromEntries(icons.filter(([name]) => quoted.has(name)));
}

const icons = findUsedIcons();
const fonts = [
  ...Object.entries(INTER).map(([weight, name]) => ({
    name: `Inter-${weight}`,
    source: `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
    text: LETTER_RANGES.flatMap(spellOut).join('') + MARKS,
  })),
  {
    name: 'Ionicons',
    source: `${ICON_SET}/Fonts/Ionicons.ttf`,
    text: String.fromCodePoint(...Object.values(icons)),
  },
].map((font) => ({ ...font, bytes: readFileSync(require.resolve(font.source)) }));

const inputs = fonts
  .reduce((hash, { text, bytes }) => hash.update(text).update(bytes), createHash('sha256'))
  .update(readFileSync(import.meta.filename))
  .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== inputs) {
  const subsetFont = require('subset-font');
  mkdirSync(OUTPUT, { recursive: true });
  for (const { name, text, bytes } of fonts) {
    const subset = await subsetFont(bytes, text, { targetFormat: 'woff2', keepFeatures: FEATURES });
    writeFileSync(path.join(OUTPUT, `${name}.woff2`), subset);
  }
  writeFileSync(path.join(OUTPUT, 'icons.json'), JSON.stringify(icons));
  writeFileSync(STAMP, inputs);
}
