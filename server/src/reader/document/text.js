// Small facts about Korean announcements' text that every finder needs.

/** Labels are spaced out (`구 분`) and wrap anywhere, so they are compared without spaces. */
export const squeezed = (text) => text.replace(/\s/g, '');

export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

/** List markers, from the outermost that announcements use to the innermost. */
const MARKERS = [
  /^(?:[Ⅰ-Ⅻ]\.?|\d\d?(?: ?\||\.(?!\d| \d+ ?[.(]| \d+$)))/,
  /^\d\d?-\d\d?(?:\.| |\))/,
  /^[가나다라마바사아자차카타파하]\.(?= |[^\d.])/,
  /^[■□▣▢◆◇◈❚▮❖◾◼￭☐]/,
  /^[▶▷►▸➤]/,
  /^(?:[○◦●◎❍⚪]|ㅇ(?= )|o(?= ))/,
  /^[•▪∙·‧․ㆍ・･☞]/,
  /^(?:\(?\d\d?\)(?= ?[^\d\s])|[①-⒇❶-❿➀-➉㉮-㉻㉠-㉭ⓐ-ⓩ](?! ?[~～∼,]))/,
  /^[-–](?! ?\d+ ?점)(?= ?\S)/,
  /^(?:※|\*+)/,
];

export const [ARROW_LEVEL, RING_LEVEL, DOT_LEVEL, NUMBER_LEVEL] = [4, 5, 6, 7];
const NOTE_LEVEL = 9;

/** How deep the text's marker lies, or -1 if it has none. */
export const markerLevel = (text) => MARKERS.findIndex((marker) => marker.test(text));

export const isNote = (text) => markerLevel(text) === NOTE_LEVEL;

export function unmarked(text) {
  const rest = text.replace(MARKERS[markerLevel(text)] ?? '', '').trim();
  // One marker can follow another, but in `④ ①,②에` the second is a reference.
  return rest === text || markerLevel(rest) === markerLevel(text) ? rest : unmarked(rest);
}

export const endsSentence = (text) =>
  /(?:니다|한다|된다|이다|는다|[세시]요|시오)[.)\] ]*$/.test(text);

/** Paragraphs without the notes among them. A note runs on until the next list item. */
export function withoutNotes(nodes, isLeftOut = isNote) {
  let inNote = false;
  return nodes.filter(({ text }) => {
    if (text && markerLevel(text) >= 0) inNote = isLeftOut(text);
    return text && !inNote;
  });
}
