/** Each kind of supply, by how an announcement's document list names it. */
const NAMES = {
  general: /일반/,
  newlywed: /신혼/,
  firstTime: /생애/,
  multiChild: /다자녀/,
  newborn: /신생아/,
  agency: /기관|장애인|유공자/,
  parents: /노부모/,
};
export const WINNER_SUPPLIES = Object.keys(NAMES);

/** What nearly every issuer asks for. Their names are `papers.usual.<key>`. */
const USUAL = ['id', 'seal', 'household', 'abstract', 'family', 'marriage', 'travel'];

/** The supplies that a printed group is for. None means everyone, in the case that it names. */
function suppliesFor(group) {
  const text = group?.replace(/\s/g, '') ?? '';
  const named = WINNER_SUPPLIES.filter((supply) => NAMES[supply].test(text));
  const isAllSpecial = /특별공급/.test(text) && named.every((supply) => supply === 'general');
  return isAllSpecial ? [...named, ...WINNER_SUPPLIES.filter((one) => one !== 'general')] : named;
}

/** The kind of supply that the user named, or else the one that their application implies. */
export function ownSupply({ items }, { supply, appliedItemIds }) {
  if (supply) return supply;
  const stages = items.filter(({ id }) => appliedItemIds.includes(id)).map(({ stage }) => stage);
  const isGeneral = (some) => some.length > 0 && !some.includes('special');
  return isGeneral(stages) || isGeneral(items.map(({ stage }) => stage)) ? 'general' : null;
}

/**
 * A winner's checklist as `{papers, isUsual, needsSupply}`, each paper being `{key, name,
 * condition, page}`. Without a list from the announcement it is the usual one, and says so.
 */
export function listPapers({ t }, terms, supply) {
  const printed = (terms?.papers ?? []).map((paper) => ({
    ...paper,
    supplies: suppliesFor(paper.group),
  }));
  const isCommon = (group) => !group || /공통/.test(group);
  const own = printed
    .filter(({ supplies }) => !supplies.length || supplies.includes(supply))
    .map(({ name, group, condition, page, supplies }) => {
      const conditions = [!supplies.length && !isCommon(group) && group, condition].filter(Boolean);
      return {
        key: [name, ...conditions].join('|'),
        name,
        condition: conditions.join(' · ') || null,
        page,
      };
    });
  const needsSupply = !supply && printed.some(({ supplies }) => supplies.length);
  if (own.length || needsSupply) {
    const papers = [...new Map(own.map((paper) => [paper.key, paper])).values()];
    // What everyone brings comes first.
    papers.sort((a, b) => Number(Boolean(a.condition)) - Number(Boolean(b.condition)));
    return { papers, isUsual: false, needsSupply };
  }
  const papers = USUAL.map((key) => ({ key, name: t(`papers.usual.${key}`), condition: null }));
  return { papers, isUsual: true, needsSupply: false };
}
