import * as v from 'valibot';
import { canBeCopied } from '../../domain/merge/ids';
import { inspectPhoto } from '../../domain/photoFormat';
import { findMisfit } from '../../domain/records';
import {
  Instant,
  RECORD_LISTS,
  RECORD_SCHEMAS,
  SCHEMA_VERSION,
  Settings,
} from '../../domain/schemas';
import { invalid } from './invalid';
import { BACKUP_LIMITS, base64Length } from './limits';

// Each check returns what it was given in the form that the app keeps, or throws the refusal.

const Head = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  exportedAt: Instant,
  settings: Settings,
  ...Object.fromEntries(RECORD_LISTS.map((list) => [list, v.array(v.unknown())])),
});

const SCHEMAS = {
  ...RECORD_SCHEMAS,
  summers: v.object({
    ...v.omit(RECORD_SCHEMAS.summers, ['photoPath']).entries,
    photo: v.nullish(v.object({ data: v.string() })),
  }),
};

const TIMES = ['createdAt', 'updatedAt'];

const stepTo = ({ key }) => (typeof key === 'number' ? `[${key}]` : `.${key}`);

function checked(schema, value, within) {
  const { issues, output } = v.safeParse(schema, value, { abortEarly: true });
  if (!issues) return output;
  const [{ path = [], input, message, requirement }] = issues;
  const place = `${within}${path.map(stepTo).join('')}`.replace(/^\./, '');
  if ((input ?? '') === '') throw invalid('backup.causes.missing', { place });
  if (message === 'errors.dateMissing') throw invalid('backup.causes.badDate', { place });
  if (message === 'errors.tooLong') {
    throw invalid('backup.causes.tooLong', { place, max: requirement });
  }
  throw invalid('backup.causes.badValue', { place });
}

export const checkHead = (head) => checked(Head, head, '');

export function checkRecord(list, value, place) {
  const record = checked(SCHEMAS[list], value, place);
  // Records are put in order by the text of their times, which therefore must all be in UTC.
  const zoned = TIMES.find((field) => record[field] && !record[field].endsWith('Z'));
  if (zoned) {
    return checkRecord(list, { ...record, [zoned]: new Date(record[zoned]).toISOString() }, place);
  }
  if (!canBeCopied(record.id)) throw invalid('backup.causes.badValue', { place: `${place}.id` });
  return record;
}

/** A photo is judged by its bytes, whatever its `mime` says. */
export function checkPhoto({ data }, place) {
  const photo = inspectPhoto(data);
  if (!photo) throw invalid('backup.causes.badPhoto', { place });
  if (photo.size > BACKUP_LIMITS.photoBytes)
    throw invalid('backup.causes.photoTooLarge', { place });
  // `atob` forgives line breaks and missing padding, which a phone's own decoder may not.
  const base64 = data.length === base64Length(photo.size) ? data : btoa(atob(data));
  return { extension: photo.extension, base64 };
}

export function checkLinks(records) {
  // Two summers of one child and year are no fault in a file: they are folded into one later.
  const summers = records.summers.map((summer, at) => ({ ...summer, seasonYear: at }));
  const misfit = findMisfit({ ...records, summers });
  if (!misfit) return records;
  const place = `${misfit.list}[${misfit.position}]`;
  if (misfit.fault === 'duplicateId') throw invalid('backup.causes.duplicateId', { place });
  if (misfit.list === 'intentions') throw invalid('backup.causes.noSuchSummer', { place });
  throw invalid('backup.causes.noSuchChild', { place });
}
