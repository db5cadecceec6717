/** Leaves room for the work between two calls within a 100 ms block. */
const TIME_SLICE_MILLISECONDS = 30;

/** Resolves in a later task, after pending touches and drawing. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function that gives up the thread once a time slice has passed since it last did. */
export function createThreadYielder(): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime < TIME_SLICE_MILLISECONDS) return;
    await waitForNextTask();
    sliceStartTime = performance.now();
  };
}
