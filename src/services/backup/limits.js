import { RECORD_LISTS } from '../../domain/schemas';

/** Megabytes and gigabytes are decimal, as phones show them. */
export const BACKUP_LIMITS = {
  fileBytes: 1_000_000_000,
  photoBytes: 25_000_000,
  records: 50_000,
  nesting: 16,
};

export const base64Length = (bytes) => Math.ceil(bytes / 3) * 4;

export const hasTooManyRecords = (records) =>
  RECORD_LISTS.reduce((count, list) => count + records[list].length, 0) > BACKUP_LIMITS.records;
