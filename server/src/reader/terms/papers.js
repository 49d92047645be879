// The papers that a winner hands in, one by one, each with whom it is for.
import { distinct, groupedBy } from '#core';
import { squeezed } from '../document/text.js';
import { findListedDocuments } from '../summaries/documentLists.js';

const SPECIAL_SUPPLY =
  /기관추천|다자녀|신혼|노부모|생애최초|신생아|청년|이전기관|한부모|특별공급|일반공급|우선공급|계층/;
const FOR_EVERYONE = /^(?:공통|기본|전원|필수|본인(?:계약|방문)시?$)/;
const FOR_SOME = /해당|추가|선택|경우|한하여|한함/;
const SOME_WITHOUT_REASON = '해당자';

/** A list's title may name one kind of supply. One that names both is for everyone. */
function supplyIn(title) {
  const kinds = distinct(squeezed(title).match(/특별공급|일반공급|사전청약/g) ?? []);
  return kinds.length === 1 ? kinds[0] : null;
}

/** Without ticks, the row's label or the title says that everyone hands a paper in. */
function isCommon({ title, who }) {
  if (who.length) return who.every((label) => FOR_EVERYONE.test(squeezed(label)));
  return /공통|전원|\(필수\)/.test(title);
}

function audienceOf(listed, { need, isRequired, remark }) {
  const { title, groups, who } = listed;
  const labels = who.filter((label) => !FOR_EVERYONE.test(squeezed(label)));
  const ownGroup = labels.find((label) => SPECIAL_SUPPLY.test(squeezed(label)));
  // Beside a paper that all must bring, a remark's 경우 is advice and no condition.
  const isForAll = need ? isRequired : isCommon(listed);
  const isForSome = !isForAll && (Boolean(need) || FOR_SOME.test(title));
  const reasons = [...labels.filter((label) => label !== ownGroup), !isForAll && remark];
  return {
    group: ownGroup ?? groups.at(-1) ?? supplyIn(title),
    condition: reasons.filter(Boolean).join(' · ') || (isForSome ? SOME_WITHOUT_REASON : null),
  };
}

export function findPapers(nodes) {
  const all = findListedDocuments(nodes);
  const beforehand = all.filter(({ isForContractDay }) => !isForContractDay);
  // An officetel or an unranked offer may take its papers only at the signing.
  const papers = (beforehand.length ? beforehand : all)
    // Without ticks, a proxy's rows set two ways of proving a signature side by side.
    .filter(({ who, cases }) => cases[0].need || !/대리/.test(who.join()))
    .flatMap((listed) =>
      listed.cases.flatMap((each) =>
        listed.names.map((name) => ({
          name: name + each.holder,
          ...audienceOf(listed, each),
          page: listed.page,
        })),
      ),
    );
  const alike = groupedBy(papers, ({ name, group, condition }) =>
    [name, group, condition].join('|'),
  );
  return Array.from(alike.values(), ([first]) => first);
}
