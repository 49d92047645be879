import { distinct, groupedBy } from '../collections.js';
import { REGIONS } from '../records/complex.js';
import { DISTRICTS, districtsIn } from './districts.js';
import { isMetropolitan, regionSpellings } from './provinces.js';
import { FORMER_DISTRICTS, successorHolding } from './reforms.js';

const LONGEST_ADDRESS = 300;
const HANGUL = /[가-힣]/;
// What may follow a place's name: not more of a word, and not the number of a road or a project.
const WORD_END = String.raw`(?=일원|일대|산\s?\d|[^가-힣]|$)(?!\d+\s?(?:로|길|번길|번?가길|지구|구역|단지|블|차))`;
const DONG = new RegExp(
  String.raw`([가-힣]+(?:\d+가|\d*동|([읍면])))${WORD_END}(?:\s([가-힣]+\d*리)${WORD_END})?`,
  'g',
);
const NOT_A_DONG = /^(공동|.*(아파트|지구|구역).*)$/;

const tidied = (text) =>
  String(text ?? '')
    .slice(0, LONGEST_ADDRESS)
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
const withoutSuffix = (name) => name.slice(0, -1);

/** What an address can call a part of each region: a city, a metropolitan 구, or a former one. */
const PLACES = new Map(
  REGIONS.map((region) => {
    const districts = districtsIn(region);
    const current = [...groupedBy(districts, ({ city }) => city)].filter(([name]) => name);
    const former = FORMER_DISTRICTS.filter((old) => old.region === region).map((old) => [
      old.name,
      districts.filter(({ name }) => old.successors.some((next) => name.startsWith(next))),
    ]);
    return [region, [...current, ...former].map(([name, parts]) => ({ region, name, parts }))];
  }),
);

/** Where `word` starts a word, or follows one of `prefixes` with no space; -1 if nowhere. */
function indexOfWord(text, word, prefixes = []) {
  for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, at + 1)) {
    const startsWord = !HANGUL.test(text[at - 1] ?? '');
    if (startsWord || prefixes.some((prefix) => text.endsWith(prefix, at))) return at;
  }
  return -1;
}

const inOrder = (found) => found.filter(({ at }) => at >= 0).sort((a, b) => a.at - b.at);
const earliest = (found) => inOrder(found)[0];

/** A short name counts as a word of its own, or run together with a district: not in 세종대로. */
function indexOfShortName(text, region) {
  const at = indexOfWord(text, region);
  const rest = text.slice(at + region.length);
  const isName =
    !/^[가-힣]/.test(rest) || PLACES.get(region).some(({ name }) => rest.startsWith(name));
  return isName ? at : -1;
}

const SPELLINGS = REGIONS.flatMap((region) =>
  regionSpellings(region).map((name) => ({ region, name })),
);

/** The regions that the text names, in the order named. */
function regionsNamed(text) {
  const mentions = SPELLINGS.filter(({ name }) => text.includes(name)).map(({ region, name }) => ({
    region,
    at: name === region ? indexOfShortName(text, region) : indexOfWord(text, name),
  }));
  return distinct(inOrder(mentions).map(({ region }) => region));
}

function findPlace(text, region, wordOf) {
  const found = PLACES.get(region).flatMap((place) => {
    const word = wordOf(place.name);
    const at = word ? indexOfWord(text, word, regionSpellings(region)) : -1;
    return at < 0 ? [] : { ...place, at, rest: text.slice(at + word.length) };
  });
  return earliest(found);
}

const byFullName = (text, region) => findPlace(text, region, (name) => name);

/** 오산세교2지구 is in 오산시, but 오산동 and 오산로 are not, and a region's own name says nothing. */
function byStem(text, region) {
  const usable = (stem) => stem.length > 1 && !stem.startsWith(region) && stem;
  const place = findPlace(text, region, (name) => usable(withoutSuffix(name)));
  return place && !/^[가-힣]?\d*(?:[동읍면리로길]|대로)(?![가-힣])/.test(place.rest) ? place : null;
}

/** A name that only one region has; or a city's 구 that only one city has. */
function byUniqueName(text) {
  const places = REGIONS.flatMap((region) => byFullName(text, region) ?? []);
  const first = earliest(places);
  if (first) return places.filter(({ at }) => at === first.at).length === 1 ? first : null;
  const wards = DISTRICTS.filter(({ ward }) => ward?.length > 2 && indexOfWord(text, ward) >= 0);
  if (wards.length !== 1) return null;
  return { region: wards[0].region, name: wards[0].city, parts: wards, rest: text };
}

/** A word ending in 시, 군 or 구 that is one syllable away from exactly one name in the region. */
function byNearName(text, region) {
  const word = /^(?:\S+ )?([가-힣]{2,3}[시군구]) /.exec(`${text} `)?.[1];
  if (!word || word.endsWith('지구')) return null;
  const near = PLACES.get(region).filter(
    ({ name }) =>
      name.length === word.length && [...name].filter((letter, i) => letter !== word[i]).length < 2,
  );
  const rest = text.slice(text.indexOf(word) + word.length);
  return near.length === 1 ? { ...near[0], rest } : null;
}

/** A metropolitan city with no 구. The merged name stands for two regions, and so for neither. */
function wholeCity(text, [region, ...others]) {
  if (!isMetropolitan(region) || others.length > 0) return null;
  const rest = text.slice(regionSpellings(region).find((name) => text.startsWith(name))?.length);
  return { region, name: '', parts: districtsIn(region), rest };
}

/** The first dong in the text, in the land ministry's form: 반포동, 태평로3가, 배방읍 세교리. */
function dongIn(text) {
  for (const [, name, town, village] of text.matchAll(DONG)) {
    if (!NOT_A_DONG.test(name)) return town && village ? `${name} ${village}` : name;
  }
  return null;
}

function narrowed(place, text) {
  const ward = earliest(
    place.parts.map((part) => ({ part, at: part.ward ? place.rest.indexOf(part.ward) : -1 })),
  );
  const rest = ward ? place.rest.slice(ward.at + ward.part.ward.length) : place.rest;
  const dong = dongIn(rest) ?? dongIn(text.slice(0, place.at ?? 0));
  const successor = place.region === '인천' && successorHolding(place.name, { dong, text });
  const parts = ward
    ? [ward.part]
    : place.parts.filter(({ name }) => !successor || name === successor);
  return {
    region: place.region,
    district: parts.length === 1 ? parts[0].name : place.name,
    codes: parts.map(({ code }) => code),
    dong,
  };
}

const firstFound = (regions, find, text) =>
  regions.map((region) => find(text, region)).find(Boolean);

/**
 * Where a free-text address is: `{ region, district, codes, dong }`, or null. `codes` are today's
 * district codes, and all of a city's when the address names no 구. The address outranks the hint.
 */
export function locateAddress(address, regionHint) {
  const text = tidied(address);
  const named = regionsNamed(text);
  const regions = distinct([...named, ...regionsNamed(tidied(regionHint))]);
  const place =
    firstFound(regions, byFullName, text) ??
    byUniqueName(text) ??
    firstFound(regions, byStem, text) ??
    firstFound(regions, byNearName, text) ??
    // A hint alone says too little, except for 세종, which is one district.
    wholeCity(
      text,
      named.length > 0 ? named : regions.filter((region) => text && region === '세종'),
    );
  return place ? narrowed(place, text) : null;
}

/** One of REGIONS for any old or new spelling. 전남광주통합특별시 needs its district after it. */
export function findRegion(name) {
  const text = tidied(name);
  const named = regionsNamed(text);
  const isMerged = text.startsWith('전남광주');
  return (isMerged ? firstFound(['광주', '전남'], byFullName, text)?.region : named[0]) ?? null;
}
