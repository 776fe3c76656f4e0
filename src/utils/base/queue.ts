export type Queue = (work: () => Promise<void>) => Promise<void>;

/** A queue that runs its jobs one at a time. One that fails doesn't stop the next. */
export function createQueue(): Queue {
  let last = Promise.resolve();
  return work => {
    const done = last.then(work);
    last = done.catch(() => {});
    return done;
  };
}
