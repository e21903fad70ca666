import { Refusal } from '../../utils/refusal';

export const PATIENCE_MS = 90_000;

/**
 * Waits for native `work`, which cannot be stopped and may never answer, until the parent cancels
 * or patience runs out. A result that comes after that goes to `ifLate`.
 */
export function waitFor(work, { signal, ifLate }) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => giveUp(new Refusal('print.tooSlow')), PATIENCE_MS);
    const cancel = () => giveUp(new Error('Cancelled'));

    function stopWatching() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    }

    function giveUp(reason) {
      stopWatching();
      reject(reason);
      // Nobody is left to tell of a failure. The next launch clears what remains.
      Promise.allSettled([work.then(ifLate)]);
    }

    work.finally(stopWatching).then(resolve, reject);
    signal?.addEventListener('abort', cancel);
    if (signal?.aborted) cancel();
  });
}
