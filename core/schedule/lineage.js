const isUnnamed = (value) => value == null || value === 'none';
const agree = (a, b) => a === b || isUnnamed(a) || isUnnamed(b);

const mayBeSame = (a, b) =>
  agree(a.audience, b.audience) &&
  agree(a.channel, b.channel) &&
  agree(a.supplyCategory, b.supplyCategory);

/**
 * A Map from each new item to the old ones that it takes the place of. An id holds the audience
 * and the complex, so a correction that names no audience, or a merge, changes it.
 */
export function findPredecessors(oldItems, newItems) {
  const hasId = (items, { id }) => items.some((item) => item.id === id);
  const gone = oldItems.filter((item) => !hasId(newItems, item));
  const come = newItems.filter((item) => !hasId(oldItems, item));
  const isHeir = (item, old) => item.stage === old.stage && mayBeSame(item, old);
  const unclaimed = gone.filter((old) => !come.some((item) => isHeir(item, old)));

  function predecessors(item) {
    if (!come.includes(item)) return oldItems.filter(({ id }) => id === item.id);
    const alike = gone.filter((old) => isHeir(item, old));
    // With none alike, its group may have been renamed.
    const olds = alike.length ? alike : unclaimed.filter(({ stage }) => stage === item.stage);
    const unmoved = olds.filter((old) => old.startAt === item.startAt && old.endAt === item.endAt);
    const isOneOfSeveral = come.some((other) => other !== item && isHeir(other, item));
    return unmoved.length && isOneOfSeveral ? unmoved : olds;
  }
  return new Map(newItems.map((item) => [item, predecessors(item)]));
}
