// The expected values are model-labelled: read from the rendered pages of twelve real announcements.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { realDataPath, withoutRealData } from '../../test/support/realData.js';
import { applyFindings } from '../pipeline/compose/applyFindings.js';
import { readAnnouncement } from './index.js';
import { described, knownDates } from './testing/reading.js';

const ALL_TABS = ['incomeAssets', 'rent', 'specialEligibility', 'documents'];
const LOTTERY = 'lottery';

// `schedules` pair the dates that a feed or an operator would give with what the PDF makes of them.
// A score table is its page, then each criterion's points. `figures` are [tab, page, text].
const ANNOUNCEMENTS = {
  'apt-banpo-2025-10-31': {
    schedules: [
      [
        {
          special: '2025-11-10',
          priority1: ['2025-11-11', '2025-11-12'],
          priority2: '2025-11-13',
          winnerAnnounce: '2025-11-19',
          contract: '2025-12-01~2025-12-04',
        },
        [
          'special 2025-11-10 09:00-17:30',
          'priority1 2025-11-11 09:00-17:30',
          'priority1 2025-11-12 09:00-17:30',
          'priority2 2025-11-13 09:00-17:30',
          'winnerAnnounce 2025-11-19',
          'contract 2025-12-01~2025-12-04 09:30-17:30',
          'documents 2025-11-22~2025-11-27 09:30-17:30',
        ],
      ],
    ],
    rewin: { years: 10, page: 1 },
    residence: { months: 24, page: 1 },
    tabs: ['incomeAssets', 'specialEligibility', 'documents'],
    figures: [
      ['incomeAssets', 18, '3인 이하: 8,646,375원 ~11,528,499원'],
      ['specialEligibility', 16, '7년 이내'],
    ],
  },
  'lh-10yr-dongtan-2025-03': {
    schedules: [
      [
        { priority1: '2025-04-02', winnerAnnounce: '2025-04-08' },
        [
          'priority1 2025-04-02 09:00-16:00',
          'winnerAnnounce 2025-04-08 17:00',
          'documents 2025-04-09~2025-04-16',
        ],
      ],
    ],
    rewin: { years: 3, page: 2 },
    scores: [LOTTERY],
    figures: [['rent', 4, '보증금 65,845,000원, 월 임대료 664,920원']],
  },
  'lh-happy-gwanak-2025-03-13': {
    schedules: [
      [
        {
          priority1: '2025-03-24~2025-03-26',
          winnerAnnounce: '2025-07-18',
          contract: '2025-07-29~2025-07-31',
        },
        [
          'priority1 2025-03-24~2025-03-26 10:00→17:00',
          'winnerAnnounce 2025-07-18 17:00',
          'contract online 2025-07-29~2025-07-31 10:00→17:00',
          'contract inPerson 2025-07-31 10:00-16:00 lunch 12:00-13:00',
          'documents 2025-04-07~2025-04-11 shortlist 2025-04-03 17:00',
        ],
      ],
    ],
    scores: [LOTTERY],
    figures: [
      ['rent', 3, '보증금 43,520,000원, 월 임대료 174,080원'],
      ['incomeAssets', 7, '10,400만원'],
    ],
  },
  'lh-jeonse-youth-2025': {
    schedules: [
      [{ priority1: '2025-02-07~2025-12-31' }, ['priority1 2025-02-07~2025-12-31 10:00→18:00']],
    ],
    tabs: ['rent', 'specialEligibility', 'documents'],
    figures: [['rent', 4, '120백만원']],
  },
  'lh-kukmin-jeonbuk-2025-03-19': {
    schedules: [
      [
        { priority1: '2025-04-15', winnerAnnounce: '2025-08-01' },
        [
          'priority1 2025-04-15 10:00-24:00',
          'winnerAnnounce 2025-08-01 17:00',
          'documents 2025-04-28~2025-04-30 10:00→16:00 shortlist 2025-04-25 17:00',
        ],
      ],
      [
        {
          priority1: '2025-04-01',
          documents: '2025-04-07~2025-04-11',
          winnerAnnounce: '2025-07-24',
        },
        [
          'priority1 2025-04-01 10:00-17:00',
          'documents 2025-04-07~2025-04-11 shortlist 2025-04-04 16:00',
          'winnerAnnounce 2025-07-24 16:00',
        ],
      ],
    ],
    scores: [
      '6: 1 2 3 / 1 2 3 4 5 6 / 2 3 / 3 3 3 / 3 / 3 3 3 / -5 -3',
      '7: 3 2 1 / 3 2 1 / 3 3 / 3 1 / -5 -3',
    ],
    figures: [
      ['incomeAssets', 4, '3인: 5,338,881원'],
      ['incomeAssets', 4, '1인 가구 20% 가산'],
      ['rent', 3, '보증금 9,340,000원, 월 임대료 80,040원'],
    ],
  },
  'lh-maeip-general-seoul-2025-03': {
    schedules: [
      [
        { priority1: '2025-04-14~2025-04-15', priority2: '2025-04-16' },
        ['priority1 2025-04-14~2025-04-15', 'priority2 2025-04-16'],
      ],
    ],
    scores: ['5: 3 2 1 / 3 2 1 / 3 2 1 / 1 / 1 / 3 2 1 / 2 / 5 4 3 2'],
    figures: [
      ['incomeAssets', 4, '23,700만원'],
      ['rent', 6, '30%'],
    ],
  },
  'lh-maeip-youth-seoul-2025-03-27': {
    schedules: [
      [
        { priority1: '2025-04-07~2025-04-09', winnerAnnounce: '2025-06-13' },
        [
          'priority1 2025-04-07~2025-04-09 10:00→16:00',
          'winnerAnnounce 2025-06-13 17:00',
          'documents 2025-04-14~2025-04-16 shortlist 2025-04-11 17:00',
        ],
      ],
    ],
    scores: ['4: 3 3 / 2 / 2 1 / 3 / 3 2 1'],
    figures: [['incomeAssets', 3, '25,400만원']],
  },
  'lh-reits-incheon-2025': {
    schedules: [
      [
        { priority1: '2025-02-17~2025-02-20', winnerAnnounce: '2025-05-02' },
        [
          'priority1 2025-02-17~2025-02-20 10:00→18:00',
          'winnerAnnounce 2025-05-02 16:00',
          'documents 2025-02-26~2025-03-05 10:00-16:00 shortlist 2025-02-24 16:00',
        ],
      ],
    ],
    scores: ['3: 3 2 / 3 2 1 / 3 2 1 / 3 2 1 / 2 / 1'],
    figures: [['incomeAssets', 4, '2인: 7,040,426원 이하 (130%)']],
  },
  'sh-happy-2024-12-27': {
    schedules: [
      [
        {
          priority1: '2025-01-08~2025-01-10',
          winnerAnnounce: '2025-05-16',
          contract: '2025-05-29~2025-06-05',
        },
        [
          'priority1 2025-01-08~2025-01-10 10:00→17:00',
          'winnerAnnounce 2025-05-16 16:00',
          'contract online 2025-05-29~2025-06-05 10:00→17:00',
          'contract inPerson 2025-06-04~2025-06-05 10:00-17:00 lunch 12:00-13:00',
          'documents 2025-02-05~2025-02-07 shortlist 2025-01-24 16:00',
        ],
      ],
    ],
    scores: [
      '24: 3 1 3 1',
      '26: 3 1 / 3 1',
      '29: 3 1 / 3 1',
      '31: 3 2 1 / 3 2 1 / 3',
      '32: 3 2 1 / 3',
      LOTTERY,
    ],
    figures: [['rent', 10, '보증금 46,920,000원, 월 임대료 192,000원']],
  },
  'sh-janggi2-2025-04-11': {
    schedules: [
      [
        {
          priority1: '2025-04-24~2025-04-25',
          winnerAnnounce: '2025-08-08',
          contract: '2025-08-25~2025-08-27',
        },
        [
          'priority1 2025-04-24~2025-04-25 10:00→17:00',
          'winnerAnnounce 2025-08-08 16:00',
          'contract 2025-08-25~2025-08-27 10:00-17:00 lunch 12:00-13:00',
          'documents 2025-05-19~2025-05-21 shortlist 2025-05-12 16:00',
        ],
      ],
    ],
    scores: ['16: 5 4 3 2 1 / 5 4 3 2 1 / -10 -8 -6'],
    figures: [
      ['rent', 7, '전세금 322,140,000원'],
      ['incomeAssets', 12, '64,000만원'],
    ],
  },
  'sh-maeip-2025-02-21': {
    schedules: [
      [
        {
          priority1: '2025-03-05~2025-03-07',
          winnerAnnounce: '2025-05-16',
          contract: '2025-06-02~2025-06-04',
        },
        [
          'priority1 2025-03-05~2025-03-07 10:00→17:00',
          'winnerAnnounce 2025-05-16',
          'contract online 2025-06-03~2025-06-04',
          'contract inPerson 2025-06-02 09:30-17:00 lunch 12:00-13:00',
          'documents 2025-03-26~2025-03-28 shortlist 2025-03-21 17:00',
        ],
      ],
    ],
    scores: [LOTTERY],
    figures: [['rent', 6, '보증금 55,280,000원 ~ 59,690,000원']],
  },
  'sh-youth-safe-2025-04-09': {
    schedules: [
      [
        {
          priority1: '2025-04-21~2025-04-23',
          winnerAnnounce: '2025-08-29',
          contract: '2025-09-15~2025-09-17',
        },
        [
          'priority1 2025-04-21~2025-04-23 10:00→17:00',
          'winnerAnnounce 2025-08-29',
          'contract 2025-09-15~2025-09-17 10:00→17:00',
          'documents 2025-05-19~2025-05-21 shortlist 2025-05-09 16:00',
        ],
      ],
    ],
    scores: ['32: 3 / 3 / 2 / 2 / 1 / 3 / 3 2 1', '40: 3 2 / 3 2 1 / 2 / 2'],
    figures: [['rent', 17, '보증금 42,150,000원, 월 임대료 186,000원']],
  },
};

const pointsOf = ({ lottery, page, criteria }) =>
  lottery
    ? LOTTERY
    : `${page}: ${criteria.map(({ options }) => options.map(({ points }) => points).join(' ')).join(' / ')}`;

describe('real announcements', { skip: withoutRealData, concurrency: 2 }, () => {
  for (const [name, expected] of Object.entries(ANNOUNCEMENTS)) {
    test(name, async () => {
      const findings = await readAnnouncement(await readFile(realDataPath(`notices/${name}.pdf`)));
      for (const [dates, schedule] of expected.schedules) {
        assert.deepEqual(applyFindings(knownDates(dates), findings).map(described), schedule);
      }
      assert.deepEqual(findings.rewin, expected.rewin ?? null);
      assert.deepEqual(findings.residence, expected.residence ?? null);
      assert.deepEqual(findings.scoreTables.map(pointsOf), expected.scores ?? []);
      assert.deepEqual(
        findings.summaries.map(({ category }) => category),
        expected.tabs ?? ALL_TABS,
      );
      for (const [tab, page, text] of expected.figures) {
        const { items } = findings.summaries.find(({ category }) => category === tab);
        assert.ok(
          items.some((item) => item.page === page && item.value.includes(text)),
          text,
        );
      }

      // Another announcement's PDF, put under this complex by mistake, must change nothing.
      for (const [, other] of Object.entries(ANNOUNCEMENTS).filter(
        ([otherName]) => otherName !== name,
      )) {
        const known = knownDates(other.schedules[0][0]);
        assert.deepEqual(applyFindings(known, findings), known);
      }
    });
  }
});
