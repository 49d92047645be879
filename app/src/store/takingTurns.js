/**
 * Makes a thunk run one at a time in each store. A call resolves once a run that began after it has
 * ended, and the calls made during one run share the next.
 */
export function takingTurns(thunk) {
  const turns = new WeakMap();
  return (dispatch, getState) => {
    const latest = turns.get(getState);
    if (latest?.isWaiting) return latest.done;
    const turn = { isWaiting: true };
    turn.done = Promise.allSettled([latest?.done]).then(() => {
      turn.isWaiting = false;
      return dispatch(thunk);
    });
    turns.set(getState, turn);
    return turn.done;
  };
}
