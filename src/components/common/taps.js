const DOUBLE_TAP = { withinMs: 300, withinPoints: 24 };

let last = {};

export const lastTappedControl = () => last.control;

/** False for the second half of a double tap that lands on what the first half brought up. */
export function takeTap({ currentTarget: control, timeStamp: time, nativeEvent } = {}) {
  // Where the system counts taps, `detail` is their number.
  const { pageX: x, pageY: y, detail = 2 } = nativeEvent ?? {};
  const isEcho =
    detail > 1 &&
    control !== last.control &&
    time - last.time < DOUBLE_TAP.withinMs &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.withinPoints;
  if (!isEcho) last = { control, time, x, y };
  return !isEcho;
}
