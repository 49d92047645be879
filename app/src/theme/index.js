import { font, space, type } from './scales';

const STAGE_FILLS = {
  special: '#7c3aed',
  priority1: '#0369a1',
  priority2: '#0f766e',
  unranked: '#475569',
  shortlist: '#4d7c0f',
  winnerAnnounce: '#b45309',
  documents: '#be185d',
  contract: '#dc2626',
  appointment: '#4338ca',
  payment: '#86198f',
};

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** Opaque, so that a rail does not show through a pale bar. */
const blend = (color, ground, share) =>
  `rgb(${channels(color).map((value, index) => Math.round(value * share + channels(ground)[index] * (1 - share)))})`;

const PALE_SHARE = 0.3;

/**
 * `fill` lies under white text, `tint` under `text`, and `pale` under the strong text colour.
 * `mark` is for a dot or a thin bar, which must stand out from the ground by itself.
 */
function stageColors(texts, ground, tintShare, marks = STAGE_FILLS) {
  const colors = Object.fromEntries(
    Object.entries(STAGE_FILLS).map(([stage, fill]) => [
      stage,
      {
        fill,
        mark: marks[stage],
        tint: blend(fill, ground, tintShare),
        pale: blend(texts[stage] ?? fill, ground, PALE_SHARE),
        text: texts[stage] ?? fill,
      },
    ]),
  );
  const { unranked } = colors;
  return {
    ...colors,
    remaining: unranked,
    random: unranked,
    unknown: unranked,
  };
}

const tone = (fill, border, text) => ({ fill, border, text });

const shared = {
  font,
  type,
  space,
  radius: { card: 14, control: 8, pill: 999 },
  gutter: 14,
  touchTarget: 44,
  pageWidth: 720,
  wideScreen: 900,
  threeColumns: 1200,
  widestPage: 1440,
};

const fills = { primary: '#0284c7', primaryFill: '#0369a1', dangerFill: '#dc2626', onFill: '#fff' };

export const lightTheme = {
  ...shared,
  isDark: false,
  colors: {
    ...fills,
    link: '#0369a1',
    page: '#f8fafc',
    card: '#ffffff',
    border: '#e2e8f0',
    fieldBorder: '#94a3b8',
    chosen: '#eff6ff',
    track: '#64748b1c',
    rail: '#cbd5e1',
    strong: '#0f172a',
    body: '#475569',
    muted: '#5f6f86',
    danger: '#b91c1c',
    success: '#0f766e',
    saturday: '#1d4ed8',
    star: '#d97706',
    scrim: '#0f172a80',
  },
  tones: {
    plain: tone('#ffffff', '#e2e8f0', '#475569'),
    info: tone('#eff6ff', '#bfdbfe', '#1d4ed8'),
    success: tone('#f0fdfa', '#99f6e4', '#0f766e'),
    warning: tone('#fffbeb', '#fde68a', '#92400e'),
    danger: tone('#fef2f2', '#fecaca', '#b91c1c'),
  },
  stages: stageColors(
    { special: '#6d28d9', shortlist: '#3f6212', winnerAnnounce: '#92400e', contract: '#b91c1c' },
    '#ffffff',
    0.11,
  ),
};

const LIGHT_INKS = {
  special: '#c4b5fd',
  priority1: '#7dd3fc',
  priority2: '#5eead4',
  unranked: '#cbd5e1',
  shortlist: '#bef264',
  appointment: '#a5b4fc',
  payment: '#f0abfc',
  winnerAnnounce: '#fcd34d',
  documents: '#f9a8d4',
  contract: '#fca5a5',
};

export const darkTheme = {
  ...shared,
  isDark: true,
  colors: {
    ...fills,
    link: '#7dd3fc',
    page: '#0b1220',
    card: '#162032',
    border: '#2b3a52',
    fieldBorder: '#64748b',
    chosen: '#12244a',
    track: '#94a3b826',
    rail: '#475569',
    strong: '#f1f5f9',
    body: '#cbd5e1',
    muted: '#9aa9be',
    danger: '#fca5a5',
    success: '#5eead4',
    saturday: '#60a5fa',
    star: '#fbbf24',
    scrim: '#000000a0',
  },
  tones: {
    plain: tone('#162032', '#2b3a52', '#cbd5e1'),
    info: tone('#12244a', '#1e40af', '#bfdbfe'),
    success: tone('#0b2b2a', '#115e59', '#99f6e4'),
    warning: tone('#33240b', '#854d0e', '#fde68a'),
    danger: tone('#3a1518', '#991b1b', '#fecaca'),
  },
  stages: stageColors(LIGHT_INKS, '#162032', 0.3, LIGHT_INKS),
};
