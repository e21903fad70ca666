// A timer can take a whole frame to fire, so pausing more often would slow the work down.
const WORK_MS = 100;
const PROGRESS_STEP = 0.01;

/**
 * Returns what a long loop awaits between its steps, with the fraction done where that has moved.
 * A phone's file calls never give the event loop a turn, so without it no tap on Cancel would arrive.
 */
export function createPace({ onProgress, signal } = {}) {
  let pausedAt = Date.now();
  let shown = 0;
  return async (fraction = shown) => {
    if (fraction > shown && (fraction === 1 || fraction - shown >= PROGRESS_STEP)) {
      shown = fraction;
      onProgress?.(fraction);
    }
    if (Math.abs(Date.now() - pausedAt) >= WORK_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      pausedAt = Date.now();
    }
    if (signal?.aborted) throw new Error('Cancelled');
  };
}
