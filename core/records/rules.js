import * as v from 'valibot';
import { CountField } from './fields.js';
import { choice } from './tolerant.js';

const Flag = v.nullable(v.boolean());

/** What eligibility and the contract-miss warning need. Null means that no source says. */
export const RulesSchema = v.object({
  national: Flag, // 국민주택
  speculationZone: Flag, // 투기과열지구
  adjustmentZone: Flag, // 조정대상지역
  priceCapped: Flag, // 분양가상한제
  underPublicHousingAct: v.optional(Flag), // 공공주택 특별법
  inPublicHousingDistrict: v.optional(Flag), // 공공주택지구
  areaClass: v.nullable(choice(['regulated', 'capital', 'other'], () => null)),
  accountMonths: v.nullable(CountField),
  accountPayments: v.nullable(CountField),
  // In won, for the smallest unit, by where the applicant lives.
  deposits: v.nullable(
    v.object({ seoulBusan: CountField, metropolitan: CountField, elsewhere: CountField }),
  ),
  floorAreas: v.array(v.number()),
  // By supply (`general`, or a key of a type's `specialUnits`), the smallest area with such units.
  smallestAreas: v.optional(v.nullable(v.record(v.string(), v.number()))),
  residenceMonths: v.nullable(CountField),
  residencePage: v.nullable(CountField),
  rewinYears: v.nullable(CountField), // 재당첨 제한 as printed; 0 is 없음
  rewinPage: v.nullable(CountField),
});
