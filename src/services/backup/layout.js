import { calendarFor } from '../../domain/calendar';
import { localDay } from '../../domain/days';
import { SUMMER_COUNT } from '../../domain/limits';
import { RECORD_LISTS, SCHEMA_VERSION } from '../../domain/schemas';
import { clamp } from '../../utils/lists';
import { base64Length } from './limits';

const RECORD_BREAK = '\n    ';

const recordText = (record) => JSON.stringify(record, null, 2).replace(/\n/g, RECORD_BREAK);

/** The file in order: pieces of its text, and in the place of each summer that summer's record. */
export function* backupParts(records, now) {
  const { settings, children } = records;
  const today = localDay(now);
  const calendars = new Map(
    children.map((child) => [child.id, calendarFor(child.birthDate, settings.hemisphere, today)]),
  );
  function numbered({ id, childId, ...rest }) {
    const index = rest.seasonYear - calendars.get(childId).firstYear + 1;
    return { id, childId, index: clamp(index, 1, SUMMER_COUNT), ...rest };
  }

  const head = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    settings: { ...settings, schemaVersion: SCHEMA_VERSION },
  };
  yield JSON.stringify(head, null, 2).slice(0, -'\n}'.length);
  for (const list of RECORD_LISTS) {
    yield `,\n  "${list}": [`;
    for (const [at, record] of records[list].entries()) {
      yield at ? `,${RECORD_BREAK}` : RECORD_BREAK;
      yield list === 'summers' ? numbered(record) : recordText(record);
    }
    yield records[list].length ? '\n  ]' : ']';
  }
  yield '\n}\n';
}

/** A summer's text in pieces. Base64 needs no escaping, so it goes in as it is. */
export function summerTexts(summer, photo) {
  if (!photo) return [recordText({ ...summer, photoPath: null, photo: null })];
  // The file's own name differs from phone to phone, and equal journals should give equal backups.
  const photoPath = `summer-${summer.seasonYear}.${photo.extension}`;
  const text = recordText({ ...summer, photoPath, photo: { mime: photo.mime, data: '' } });
  const gap = text.lastIndexOf('"');
  return [text.slice(0, gap), photo.data, text.slice(gap)];
}

/** The bytes that a backup of `records` would take, given the size of each photo. */
export function backupSize(records, sizeOfPhoto) {
  const encoder = new TextEncoder();
  let size = 0;
  for (const part of backupParts(records, new Date())) {
    const photo = part.photoPath && { mime: 'image/jpeg', extension: 'jpg', data: '' };
    const text = typeof part === 'string' ? part : summerTexts(part, photo).join('');
    size += encoder.encode(text).length + (photo ? base64Length(sizeOfPhoto(part.photoPath)) : 0);
  }
  return size;
}
