// A search word as a pattern over plain syllables, so that no name has to be taken apart.
import { disassemble, hasBatchim, removeLastCharacter } from 'es-hangul';
import { remembering } from '../collections.js';

const FIRST_SYLLABLE = 0xac00;
const FIRST_INITIAL = 0x1100;
const PER_VOWEL = 28;
const PER_INITIAL = 21 * PER_VOWEL;
/** ㅗ can still become ㅘ, ㅙ or ㅚ, which follow it in Unicode. */
const REACHABLE = 4 * PER_VOWEL;

const INITIAL = /[\u1100-\u1112]/;
const SYLLABLE = /[가-힣]/;
const CLUSTERS = /[ㄳㄵㄶㄺ-ㅀㅄ]/g;
const NEEDS_FOLDING = /[^ -@[-~가-힣]/;
const IGNORED = /[^0-9a-z\u00df-\u024f\u1100-\u1112\u4e00-\u9fff가-힣]+/g;

const letter = (code) => String.fromCharCode(code);

/** Without spaces, marks, letter case and width, and with Hangul composed. */
export function fold(text) {
  // Normalising and lowering are slow, and most names need neither.
  const plain = NEEDS_FOLDING.test(text) ? text.normalize('NFKC').toLowerCase() : text;
  return plain.replace(IGNORED, '');
}

function startingWith(initial) {
  const first = FIRST_SYLLABLE + (initial.charCodeAt(0) - FIRST_INITIAL) * PER_INITIAL;
  return `[${letter(first)}-${letter(first + PER_INITIAL - 1)}]`;
}

// One syllable's keystrokes ask about the same hundred others.
const keysOf = remembering(disassemble);

/** The syllable being typed: 래 may become 랜, and 램 may be 래 and the start of 미. */
function unfinished(syllable) {
  const keys = keysOf(syllable);
  const code = syllable.charCodeAt(0);
  const longer = Array.from({ length: REACHABLE }, (_, step) => letter(code + step)).filter(
    (other) => SYLLABLE.test(other) && keysOf(other).startsWith(keys),
  );
  const carried = hasBatchim(syllable)
    ? `|${removeLastCharacter(syllable)}${startingWith(fold(keys.at(-1)))}`
    : '';
  return `(?:[${longer.join('')}]${carried})`;
}

/** A pattern for each word of the query. Folding leaves nothing that a pattern reads as syntax. */
export function wordPatterns(query) {
  // A keyboard joins ㄹ and ㅁ into ㄻ.
  const words = query
    .replace(CLUSTERS, disassemble)
    .split(/[\s,]+/)
    .map(fold)
    .filter(Boolean);
  return words.map((word, wordIndex) => {
    const parts = Array.from(word, (character, index) => {
      if (INITIAL.test(character)) return startingWith(character);
      const isLast = wordIndex === words.length - 1 && index === word.length - 1;
      return isLast && SYLLABLE.test(character) ? unfinished(character) : character;
    });
    return new RegExp(parts.join(''));
  });
}
