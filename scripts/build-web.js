// Builds the web app into WEB_ROOT (app/dist by default), unless that build is up to date.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { ROOT, filesIn } from './tools.js';
import { bundleWeb } from './web/bundle.js';
import { pageFor } from './web/page.js';

const SOURCES = ['app/src', 'app/public', 'app/assets', 'core', 'scripts/web'];
const CONFIG = [
  'package-lock.json',
  'app/index.js',
  'app/app.json',
  'app/babel.config.js',
  'app/webFonts.mjs',
];
const SCRIPT_QUALITY = Number(process.env.BROTLI_QUALITY ?? 11);
const COMPRESSIBLE = /\.(js|html)$/;

const output = path.resolve(process.env.WEB_ROOT ?? path.join(ROOT, 'app/dist'));
const stampFile = path.join(output, '.sources');

function fingerprint() {
  const files = [
    ...SOURCES.flatMap((folder) => filesIn(path.join(ROOT, folder))),
    ...CONFIG.map((file) => path.join(ROOT, file)),
  ].filter((file) => !file.endsWith('.test.js'));
  const hash = createHash('sha256').update(String(SCRIPT_QUALITY));
  for (const file of files.sort())
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

function compress(file) {
  const bytes = readFileSync(file);
  const quality = file.endsWith('.js') ? SCRIPT_QUALITY : 5;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
}

const sources = fingerprint();
if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== sources) {
  console.error('Building the web app…');
  // WEB_ROOT may name any folder, so only one that holds an earlier build is emptied.
  if (existsSync(stampFile)) rmSync(output, { recursive: true });
  const files = await bundleWeb('index.js', output);
  cpSync(path.join(ROOT, 'app/public'), output, { recursive: true });
  writeFileSync(path.join(output, 'index.html'), pageFor(files));
  filesIn(output)
    .filter((file) => COMPRESSIBLE.test(file))
    .forEach(compress);
  writeFileSync(stampFile, sources);
}
