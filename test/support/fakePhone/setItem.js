/** `setItem` is a `multiSet` of one pair, which rejects with its first error instead of the array. */
export const setItemThrough = (multiSet) => (key, value) => {
  try {
    multiSet([[key, value]]);
  } catch (errors) {
    throw errors[0] ?? errors;
  }
};
