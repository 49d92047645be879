// A sale's announcement ends with dozens of pages on options, finishes and the site. Parsing pages
// is nearly all of a reading's time, so it stops once those have begun.

/** Once all have been printed, the prices, the winners' papers and the contract lie behind. */
const LANDMARKS = [
  /계약금.*중도금.*잔금/,
  /당첨자발표/,
  /가족관계증명서/,
  /중도금(?:대출|융자)/,
  /입주예정|입주지정/,
];
/** Words of every section that a finder reads. */
const MATTERS =
  /당첨자|예비입주자|재당첨|전매제한|거주의무|중도금(?:대출|융자)|월평균소득|청약통장|임대보증금|증명서/;
const QUIET_PAGES = 3;

/** A function to call with each page's drawing in turn. It says when the rest cannot matter. */
export function watchForBackMatter() {
  let awaited = LANDMARKS;
  let quietPages = 0;
  return ({ glyphs }) => {
    const text = glyphs.map((glyph) => glyph.text).join('');
    const [letters, digits] = [/[^가-힣]/g, /\D/g].map((others) => text.replace(others, ''));
    awaited = awaited.filter((landmark) => !landmark.test(letters));
    if (awaited.length || MATTERS.test(letters)) quietPages = 0;
    // A price list or a picture may run for pages in the middle of what matters.
    else if (letters.length > digits.length) quietPages++;
    return quietPages >= QUIET_PAGES;
  };
}
