import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../tools.js';

const read = (file) => readFileSync(path.join(ROOT, 'app', file), 'utf8');

// Larger than the rest of the app, so only those who read a certificate fetch it.
const PDF_READER = 'pdfPages';

/** Scripts run in the page's order, so the smallest, which arrives first, comes first. */
const importsOf = (entry, files) =>
  files
    .filter(({ fileName }) => entry.imports.includes(fileName))
    .sort((a, b) => a.code.length - b.code.length)
    .map(({ fileName }) => fileName);

/** The app's page, for the files that `bundleWeb` wrote. Expo fills the same template in development. */
export function pageFor(files) {
  const { name: title, web } = JSON.parse(read('app.json')).expo;
  const entry = files.find(({ isEntry }) => isEntry);
  const offline = files.filter(({ name }) => name !== PDF_READER);
  const head = [
    `<meta name="theme-color" content="${web.themeColor}" />`,
    ...[...importsOf(entry, files), entry.fileName].map(
      (file) => `<script src="/${file}" type="module"></script>`,
    ),
    `<meta name="offline-files" content="${offline.map((file) => `/${file.fileName}`).join(' ')}" />`,
    `<link rel="icon" href="data:image/png;base64,${readFileSync(path.join(ROOT, 'app', web.favicon), 'base64')}" />`,
  ];
  return read('public/index.html')
    .replace('%LANG_ISO_CODE%', web.lang)
    .replace('%WEB_TITLE%', title)
    .replace('</head>', `  ${head.join('\n    ')}\n  </head>`);
}
