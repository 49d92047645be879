// The one place where a complex's layers become what is published. It is pure.
import * as v from 'valibot';
import {
  ComplexSchema,
  SUPPLY_TYPES,
  ScheduleItemSchema,
  ScoreTableSchema,
  SummarySchema,
  TermsSchema,
  buildSchedule,
  coveredDays,
  deriveRules,
  kstIso,
} from '#core';
import { checked } from '../store/checked.js';
import { applyFindings } from './applyFindings.js';
import { chooseFindings, isMisfiled } from './chooseFindings.js';
import { composeSummaries } from './composeSummaries.js';
import { composeTerms } from './composeTerms.js';
import { deriveListFields } from './listFields.js';
import { mergeNotices } from './mergeNotices.js';
import { withEntryStages } from './entryStages.js';

/** Raise it when the same layers would compose differently: stored complexes are composed again. */
export const COMPOSITION_VERSION = 6;

const PublicationSchema = v.object({
  record: ComplexSchema,
  schedule: v.array(ScheduleItemSchema),
  summaries: v.array(SummarySchema),
  scoreTables: v.array(ScoreTableSchema),
  terms: v.array(TermsSchema),
});

/** Where an applicant looks up their own result. */
const RESULT_URLS = {
  applyhome: 'https://www.applyhome.co.kr/',
  lh: 'https://apply.lh.or.kr/',
  sh: 'https://www.i-sh.co.kr/app/',
  gh: 'https://apply.gh.or.kr/',
};

const NOTHING_KNOWN = {
  district: '',
  address: '',
  operator: '',
  announcementUrl: null,
  noticeDate: null,
  units: null,
  rent: null,
  status: 'listed',
  unitTypes: [],
  categories: [],
  periods: [],
};

function deriveSupplyTypes({ categories, offer }, schedule) {
  const named = schedule.flatMap(({ stage, supplyCategory }) => [stage, supplyCategory]);
  const offered = SUPPLY_TYPES.filter((type) => [...named, ...categories].includes(type));
  if (offered.length > 0) return offered;
  if (SUPPLY_TYPES.includes(offer)) return [offer];
  return ['officetel', 'privateRental'].includes(offer) ? ['unranked'] : ['general'];
}

function composeRules(facts, { unitTypes }, findings, entry) {
  const { rewin, residence } = findings ?? {};
  const given = entry?.rules ?? {};
  return deriveRules(facts, {
    ...facts.rules,
    underPublicHousingAct: facts.underPublicHousingAct ?? null,
    unitTypes,
    floorAreas: unitTypes.flatMap(({ areaM2 }) => areaM2 ?? []),
    ...(rewin && { rewinYears: rewin.years, rewinPage: rewin.page }),
    ...(residence && { residenceMonths: residence.months, residencePage: residence.page }),
    ...('rewinYears' in given && { rewinPage: null }),
    ...('residenceMonths' in given && { residencePage: null }),
    ...given,
  });
}

function mergeStated({ id, notices, entry }) {
  const fromFeeds = notices.length > 0 ? mergeNotices(notices) : {};
  const facts = { ...NOTHING_KNOWN, ...fromFeeds, ...entry?.fields, id };
  return { facts, stated: withEntryStages(facts.periods, entry?.stages) };
}

/** The announcements in the operator's folder whose dates are not this complex's. */
export const findMisfiled = (layers) =>
  layers.announcements.filter((each) => isMisfiled(each, mergeStated(layers).stated));

const findingsOf = ({ announcements, entry }, stated) =>
  entry?.usePdf === false ? null : chooseFindings(announcements, stated);

/** Whether the entry corrects a part of the payments, and nothing gives the rest. */
export function lacksPayments(layers) {
  const given = layers.entry.terms;
  if (!given?.payments) return false;
  const { facts, stated } = mergeStated(layers);
  return !composeTerms(facts, findingsOf(layers, stated)?.terms, given).payments;
}

/**
 * What to publish for a complex, from its `notices`, its `announcements` and the operator's
 * `entry`. The operator wins over the feeds, and findings only add what neither has stated.
 */
export function composeComplex({ id, notices, announcements, entry, now, isSample }) {
  const { facts, stated } = mergeStated({ id, notices, entry });
  const findings = findingsOf({ announcements, entry }, stated);
  const isRemoved = ({ stage }) => entry?.stages?.[stage]?.length === 0;
  const periods = findings
    ? applyFindings(stated, findings).filter((each) => !isRemoved(each))
    : stated;
  const schedule = buildSchedule(facts, periods);
  const terms = composeTerms(facts, findings?.terms, entry?.terms);
  const filled = (tabs) => tabs?.filter(({ items }) => items.length > 0);

  const publication = checked(PublicationSchema, {
    record: {
      ...deriveListFields(facts, terms.unitTypes, schedule),
      supplyTypes: deriveSupplyTypes(facts, schedule),
      resultUrl: RESULT_URLS[facts.applySite] ?? null,
      ...facts,
      rules: composeRules(facts, terms, findings, entry),
      aliases: notices
        .map((notice) => notice.id)
        .filter((each) => each !== id)
        .sort(),
      sample: isSample,
      updatedAt: kstIso(now),
    },
    schedule,
    summaries: composeSummaries(
      id,
      [entry?.summaries, filled(findings?.summaries), facts.summaries],
      periods,
    ),
    scoreTables: (entry?.scoreTables ?? findings?.scoreTables ?? []).map((table) => ({
      ...table,
      complexId: id,
    })),
    terms: [terms],
  });
  const { from: firstDay = null, to: lastDay = null } = coveredDays(schedule) ?? {};
  const unitTypes = facts.unitTypes.map(({ name, areaM2, units, price }) => ({
    name,
    areaM2,
    units,
    price,
  }));
  return { id, ...publication, unitTypes, firstDay, lastDay };
}
