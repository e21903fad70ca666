/** Which version was changed last: 'local', 'incoming', or null for a tie. */
export function newerSide(local, incoming) {
  if (local.updatedAt === incoming.updatedAt) return null;
  // A file may give its times with or without fractions of a second.
  const lead = Date.parse(incoming.updatedAt) - Date.parse(local.updatedAt);
  if (lead === 0) return null;
  return lead > 0 ? 'incoming' : 'local';
}

export const differIn = (fields, a, b) => fields.some((field) => a[field] !== b[field]);

export const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** The records in `merged`, as the very list `before` if none changed, so that it is not saved. */
export function listAfter(before, merged) {
  const after = [...merged.values()];
  return after.every((record, at) => record === before[at]) ? before : after;
}
