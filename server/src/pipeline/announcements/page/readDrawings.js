import { fileURLToPath } from 'node:url';
import { drawingOf } from './drawing.js';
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
  verbosity: 0,
};

/** Fewer Korean letters than this on the average page means a scan with a stamp or a cover. */
const LEAST_LETTERS_A_PAGE = 15;

const explained = (cause) =>
  new Error(
    cause.name === 'PasswordException'
      ? 'The PDF is encrypted: save it without the password'
      : `The PDF is corrupt: ${cause.message}`,
  );

async function drawingsOf(document) {
  const drawings = [];
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
    drawings.push(await drawingOf(page, operators));
    page.cleanup();
  }
  return drawings;
}

/** Each page's glyphs and ruling lines. */
export async function readDrawings(data, maxPages) {
  const fail = (cause) => Promise.reject(explained(cause));
  const document = await getDocument({ data, ...OPTIONS }).promise.catch(fail);
  if (document.numPages > maxPages) throw new Error(`The PDF has over ${maxPages} pages`);
  const drawings = await drawingsOf(document).catch(fail);
  const letters = drawings
    .flatMap(({ glyphs }) => glyphs)
    .filter(({ text }) => /[가-힣]/.test(text));
  if (letters.length < LEAST_LETTERS_A_PAGE * drawings.length) {
    throw new Error('The PDF has no Korean text to read: it may hold only pictures');
  }
  return drawings;
}
