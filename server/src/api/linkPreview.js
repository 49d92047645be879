// What a messenger shows of a shared complex. Its crawler runs no script, so the page must say it.
import {
  LANGUAGES,
  createWords,
  describeTiming,
  describeTurn,
  findTurn,
  placeName,
  priceRange,
  sizeRange,
  toTimeline,
} from '#core';
import { selectByIds } from './content/selection.js';
import { parseRecords } from './content/bundles.js';

const WORDS = new Map(LANGUAGES.map((language) => [language, createWords(language)]));
const LOCALES = { ko: 'ko_KR', en: 'en_GB' };
// A messenger keeps a preview for days, so it is worded from afar: never "today" or "tonight".
const LONG_BEFORE = 0;

const escapeHtml = (text) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function nextDeadline(words, timeline, now) {
  const turn = timeline.complex.status === 'cancelled' ? null : findTurn(timeline, {}, now);
  const { label } = describeTurn(words, turn, { timeline }, now);
  if (!turn) return label;
  const { closes, when } = describeTiming(words, turn.segment, LONG_BEFORE, 'dated');
  return `${label}: ${closes ?? when}`;
}

/** The Open Graph properties of a complex, or null for an id that no complex has. */
export async function previewOf(content, id, { language, now }) {
  const [bundle] = await selectByIds(content, [id]);
  if (!bundle) return null;
  const words = WORDS.get(language) ?? WORDS.get('ko');
  const [complex] = parseRecords(bundle.parts.complexes);
  const timeline = toTimeline({ complex, items: parseRecords(bundle.items) });
  const isInDoubt = ['corrected', 'unlisted'].includes(complex.status);
  const facts = [
    isInDoubt && words.t(`schedule.status.${complex.status}`),
    nextDeadline(words, timeline, now),
    placeName(words, complex),
    sizeRange(complex),
    priceRange(words, complex, { isShort: true }),
  ];
  return {
    type: 'website',
    locale: LOCALES[words.language],
    title: complex.name,
    description: facts.filter(Boolean).join(' · '),
  };
}

/** The page, titled and tagged with a preview. */
export function withPreview(page, preview) {
  const tags = Object.entries(preview).map(
    ([name, value]) => `<meta property="og:${name}" content="${escapeHtml(value)}" />`,
  );
  const head = [`<title>${escapeHtml(preview.title)}</title>`, ...tags].join('\n    ');
  // A function, since `$&` in a name would otherwise be a pattern.
  return page.replace(/<title>.*?<\/title>/s, () => head);
}
