export const findById = (records, id) => records.find((record) => record.id === id);

export const withoutId = (records, id) =>
  findById(records, id) ? records.filter((record) => record.id !== id) : records;

/** The list with `record` in the place of the one with its id, or else at the end. */
export const withRecord = (records, record) =>
  findById(records, record.id)
    ? records.map((other) => (other.id === record.id ? record : other))
    : [...records, record];

/** Orders by code unit, which for ISO dates is by time and far quicker than parsing them. */
export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export const inOrder = (records) =>
  [...records].sort((a, b) => a.order - b.order || compareText(a.createdAt, b.createdAt));

export const nextOrder = (records) =>
  records.reduce((next, record) => Math.max(next, record.order + 1), 0);

export const clamp = (value, min, max) => (value < min ? min : value > max ? max : value);

export const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
