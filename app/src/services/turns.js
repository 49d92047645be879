/** Returns `exclusively(name, work)`, which starts `work` once all earlier work of that name has ended. */
export function createTurns() {
  const latest = new Map();
  return (name, work) => {
    const done = Promise.allSettled([latest.get(name)]).then(work);
    latest.set(name, done);
    return done;
  };
}
