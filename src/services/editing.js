import { stampAfter } from '../domain/days';
import { BLANK_MEMORY, findSummer } from '../domain/memories';
import { findById } from '../utils/lists';
import { Refusal } from '../utils/refusal';

export function mustFind(records, id) {
  const record = findById(records, id);
  if (!record) throw new Refusal('errors.gone');
  return record;
}

export function created(device, fields) {
  const now = stampAfter();
  return { id: device.newId(), ...fields, createdAt: now, updatedAt: now };
}

/** Saving what is already there is no edit, so it must not win a later merge. */
export const edited = (record, fields) =>
  Object.entries(fields).every(([name, value]) => record[name] === value)
    ? record
    : { ...record, ...fields, updatedAt: stampAfter(record) };

/** A summer gets its record with its first edit. */
export const summerToEdit = (device, { children, summers }, childId, year) =>
  findSummer(summers, childId, year) ?? {
    id: device.newId(),
    childId: mustFind(children, childId).id,
    seasonYear: year,
    ...BLANK_MEMORY,
    updatedAt: stampAfter(),
  };
