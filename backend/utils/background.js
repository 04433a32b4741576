/** Work that outlives its request. Each is given an AbortController, which `abort` trips. */
export function createBackground() {
  const running = new Map();
  let isAborted = false;

  return {
    run(work) {
      const controller = new AbortController();
      if (isAborted) controller.abort();
      const result = work(controller).finally(() => running.delete(controller));
      running.set(controller, result);
      return result;
    },
    abort() {
      isAborted = true;
      for (const controller of running.keys()) controller.abort();
    },
    isAborted: () => isAborted,
    settled: () => Promise.allSettled(running.values()),
  };
}
