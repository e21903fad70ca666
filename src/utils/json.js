/** The value in `text`, or undefined when it is not JSON. */
export function jsonIn(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
