// Finds tables from ruling lines: lines that touch form a grid, and a missing line merges cells.
import { groupedBy } from '#core';

const NEAR = 2.5;
const DASH_GAP = 3.5;
const SHORTEST_RULE = 6;
const LEAST_NESTED_CELLS = 4;
// A map or a floor plan has more lines than any table, and comparing them all would be slow.
const MOST_RULES = 1500;
const MOST_SQUARES = 20_000;

/** Runs of values that each lie within NEAR of the run's first. */
function clustered(values, placeOf) {
  const runs = [];
  for (const value of values.toSorted((a, b) => placeOf(a) - placeOf(b))) {
    const run = runs.at(-1);
    if (run && placeOf(value) - placeOf(run[0]) <= NEAR) run.push(value);
    else runs.push([value]);
  }
  return runs;
}

/** Dashes, double lines and each cell's own border become one line. */
function joined(rules) {
  return clustered(rules, ({ at }) => at)
    .flatMap((run) => {
      const whole = [];
      for (const rule of run.toSorted((a, b) => a.from - b.from)) {
        const last = whole.at(-1);
        if (last && rule.from - last.to <= DASH_GAP) last.to = Math.max(last.to, rule.to);
        else whole.push({ ...rule });
      }
      return whole;
    })
    .filter(({ from, to }) => to - from >= SHORTEST_RULE);
}

const reaches = ({ from, to }, place) => from - NEAR <= place && place <= to + NEAR;

function disjointSets(count) {
  const parents = Array.from({ length: count }, (_, at) => at);
  const findRoot = (member) => {
    let at = member;
    while (parents[at] !== at) at = parents[at] = parents[parents[at]];
    return at;
  };
  return {
    join: (a, b) => (parents[findRoot(a)] = findRoot(b)),
    sets: () => [...groupedBy(parents.keys(), findRoot).values()],
  };
}

function touchingGroups(across, down) {
  const rules = [...across, ...down];
  const { join, sets } = disjointSets(rules.length);
  across.forEach((row, a) =>
    down.forEach((column, d) => {
      if (reaches(row, column.at) && reaches(column, row.at)) join(a, across.length + d);
    }),
  );
  return sets().map((members) => members.map((at) => rules[at]));
}

/** Where the lines lie, and where the crossing ones end: many tables have no outer border. */
function findEdges(rules, crossing) {
  const ends = [
    Math.min(...crossing.map(({ from }) => from)),
    Math.max(...crossing.map(({ to }) => to)),
  ];
  return clustered([...rules.map(({ at }) => at), ...ends], Number).map(([first]) => first);
}

const isRuled = (rules, start, end) =>
  rules.some(({ from, to }) => from <= (start + end) / 2 && (start + end) / 2 <= to);

const rulesAt = (rules, edges) =>
  edges.map((edge) => rules.filter(({ at }) => at >= edge && at - edge <= NEAR));

function buildGrid(rules) {
  const [across, down] = [true, false].map((way) => rules.filter((rule) => rule.across === way));
  if (!across.length || !down.length) return null;
  const [xs, ys] = [findEdges(down, across), findEdges(across, down)];
  const [columns, rows] = [xs.length - 1, ys.length - 1];
  if (columns * rows > MOST_SQUARES) return null;

  const [walls, floors] = [rulesAt(down, xs), rulesAt(across, ys)];
  const { join, sets } = disjointSets(columns * rows);
  for (let square = 0; square < columns * rows; square++) {
    const [row, column] = [Math.floor(square / columns), square % columns];
    if (column && !isRuled(walls[column], ys[row], ys[row + 1])) join(square, square - 1);
    if (row && !isRuled(floors[row], xs[column], xs[column + 1])) join(square, square - columns);
  }
  const squares = [];
  const cells = sets().map((members) => {
    const used = members.map((square) => square % columns);
    const [left, right] = [Math.min(...used), Math.max(...used) + 1];
    const [top, bottom] = [
      Math.floor(members[0] / columns),
      Math.floor(members.at(-1) / columns) + 1,
    ];
    const isHollow = members.length < (right - left) * (bottom - top);
    const cell = { left: xs[left], right: xs[right], top: ys[top], bottom: ys[bottom], isHollow };
    for (const square of members) squares[square] = cell;
    return cell;
  });
  const indexBetween = (edges, place) => edges.findIndex((edge) => edge > place) - 1;
  const cellAt = (x, y) => {
    const [column, row] = [indexBetween(xs, x), indexBetween(ys, y)];
    return column < 0 || row < 0 ? undefined : squares[row * columns + column];
  };
  return { cells, cellAt };
}

export const holds = (outer, inner) =>
  outer.left <= inner.left &&
  outer.right >= inner.right &&
  outer.top <= inner.top &&
  outer.bottom >= inner.bottom;

const areaOf = ({ left, right, top, bottom }) => (right - left) * (bottom - top);

const boundingBox = (cells) => ({
  left: Math.min(...cells.map(({ left }) => left)),
  right: Math.max(...cells.map(({ right }) => right)),
  top: Math.min(...cells.map(({ top }) => top)),
  bottom: Math.max(...cells.map(({ bottom }) => bottom)),
});

/** Cells in reading order, parted wherever a gap runs across. */
function stackCells(cells) {
  const stacks = [];
  let bottom = -Infinity;
  for (const cell of cells) {
    if (cell.top > bottom) stacks.push([]);
    stacks.at(-1).push(cell);
    bottom = Math.max(bottom, cell.bottom);
  }
  return stacks;
}

/** A table in a cell touches the outer one where a page break cuts both. It is parted again. */
function unnested({ cells, cellAt }) {
  const hollow = cells.filter(({ isHollow }) => isHollow).sort((a, b) => areaOf(a) - areaOf(b));
  const byHost = groupedBy(
    cells,
    (cell) => !cell.isHollow && hollow.find((host) => holds(host, cell)),
  );
  const inner = hollow.flatMap((host) =>
    stackCells(byHost.get(host) ?? [])
      .filter(({ length }) => length >= LEAST_NESTED_CELLS)
      .map((stack) => ({ host, stack })),
  );
  const hostByCell = new Map(inner.flatMap(({ host, stack }) => stack.map((cell) => [cell, host])));
  const toPart = (own, find) => ({
    ...boundingBox(own),
    cells: own,
    cellAt: (x, y) => find(cellAt(x, y)),
  });
  return [
    toPart(
      cells.filter((cell) => !hostByCell.has(cell)),
      (cell) => hostByCell.get(cell) ?? cell,
    ),
    ...inner.map(({ stack }) => toPart(stack, (cell) => stack.find((each) => each === cell))),
  ];
}

/** Every grid, a lone box included, smallest first: a table comes before one that holds it. */
export function findGrids(rules) {
  const [across, down] = [true, false].map((way) =>
    joined(rules.filter((rule) => rule.across === way)),
  );
  if (across.length + down.length > MOST_RULES) return [];
  return touchingGroups(across, down)
    .map(buildGrid)
    .filter((grid) => grid?.cells.length)
    .flatMap(unnested)
    .sort((a, b) => areaOf(a) - areaOf(b));
}
