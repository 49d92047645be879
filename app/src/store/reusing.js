const isSameList = (one, other) =>
  one.length === other.length && one.every((value, index) => value === other[index]);

/**
 * Makes `compute` give its last result again while `inputsOf(...args)` lists the same values. One
 * result is kept for each first input, while that object lives. A selector over all the stars
 * uses it to redo only the one that changed.
 */
export function reusing(compute, inputsOf) {
  const latest = new WeakMap();
  return (...args) => {
    const inputs = inputsOf(...args);
    let known = latest.get(inputs[0]);
    if (!known || !isSameList(known.inputs, inputs)) {
      latest.set(inputs[0], (known = { inputs, result: compute(...args) }));
    }
    return known.result;
  };
}
