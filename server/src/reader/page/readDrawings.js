import { fileURLToPath } from 'node:url';
import { watchForBackMatter } from './backMatter.js';
import { readDrawing } from './drawing.js';
import { AnnotationMode, getDocument } from './pdfjs.js';

const packaged = (folder) =>
  fileURLToPath(new URL(`${folder}/`, import.meta.resolve('pdfjs-dist/package.json')));

const OPTIONS = {
  // Without the character maps, a Korean font that is not embedded gives no text and no error.
  cMapUrl: packaged('cmaps'),
  standardFontDataUrl: packaged('standard_fonts'),
  // Pictures are never decoded.
  maxImageSize: 0,
  useWasm: false,
  useSystemFonts: false,
  // Otherwise the outline of every glyph is worked out.
  disableFontFace: false,
  verbosity: 1,
};

/** Fewer Korean letters than this on the average page means a scan with a stamp or a cover. */
const LEAST_LETTERS_A_PAGE = 15;

const explained = (cause) =>
  new Error(
    cause.name === 'PasswordException'
      ? 'The PDF is encrypted: save it without the password'
      : `The PDF is corrupt: ${cause.message}`,
  );

// pdf.js reads what it can of a damaged page and only warns. Half a page could give half a table.
// No option reports these: `stopAtErrors` misses most, and refuses the pictures that are skipped.
const DAMAGE =
  /getOperatorList - ignoring errors|Invalid stream|Empty "\w+" stream|Unknown command/;
let warnings = [];
console.warn = (warning) => warnings.push(warning);

async function readPages(document) {
  const drawings = [];
  const isRestBackMatter = watchForBackMatter();
  for (let number = 1; number <= document.numPages; number++) {
    warnings = [];
    const page = await document.getPage(number);
    const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
    if (warnings.some((warning) => DAMAGE.test(warning)))
      throw new Error(`page ${number} is damaged`);
    drawings.push(await readDrawing(page, operators));
    page.cleanup();
    if (isRestBackMatter(drawings.at(-1))) break;
  }
  return drawings;
}

async function drawingsInFile(data, maxPages) {
  const fail = (cause) => Promise.reject(explained(cause));
  const task = getDocument({ data, ...OPTIONS });
  try {
    const document = await task.promise.catch(fail);
    if (document.numPages > maxPages) throw new Error(`The PDF has over ${maxPages} pages`);
    return await readPages(document).catch(fail);
  } finally {
    await task.destroy();
  }
}

/** Each page's glyphs and ruling lines, up to where a sale's back matter begins. */
export async function readDrawings(data, maxPages) {
  const drawings = await drawingsInFile(data, maxPages);
  const letters = drawings
    .flatMap(({ glyphs }) => glyphs)
    .filter(({ text }) => /[가-힣]/.test(text));
  if (letters.length < LEAST_LETTERS_A_PAGE * drawings.length) {
    throw new Error('The PDF has no Korean text to read: it may hold only pictures');
  }
  return drawings;
}
