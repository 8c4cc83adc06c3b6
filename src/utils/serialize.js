/**
 * Runs `step` one call at a time. Calls that arrive while one is running share
 * the next run, so each caller gets a run that began after its call.
 */
export const serialize = step => {
  let last = Promise.resolve();
  let waiting;
  const run = () => {
    waiting = undefined;
    return step();
  };
  return () => (waiting ??= last = last.then(run, run));
};

/** Runs every task that it is given, one at a time and in order. */
export const createQueue = () => {
  let last = Promise.resolve();
  return task => (last = last.then(task, task));
};
