const ignore = () => {};

/** `lock(name, task)` runs the tasks of one name one after another, within this program. */
export function createLocks() {
  const tails = new Map();
  return (name, task) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(task);
    tails.set(name, result.then(ignore, ignore));
    return result;
  };
}

/** Callers who arrive during a run share the next one, so each gets a run that began after it asked. */
export function coalesce(task) {
  let running = Promise.resolve();
  let next = null;
  const begin = () => {
    next = null;
    running = task();
    return running;
  };
  return () => (next ??= running.then(begin, begin));
}
