import * as v from 'valibot';
import { SCHEMA_VERSION, STORED_SCHEMAS } from '../domain/schemas';
import { range } from '../utils/lists';

// Android cannot read back a value of more than about 2 MB.
const PIECE_LENGTH = 250_000;

/** iOS keeps a value up to this long in its manifest, and a longer one in a file of its own. */
export const INLINE_LENGTH = 1024;

const Count = v.pipe(v.number(), v.integer(), v.minValue(1));

/** Names the live document of each collection. It stays far under INLINE_LENGTH. */
export const Pointer = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  documents: v.record(
    v.picklist(['settings', ...Object.keys(STORED_SCHEMAS)]),
    v.object({ revision: Count, pieces: v.pipe(Count, v.maxValue(10_000)), checksum: v.number() }),
  ),
});

/** Changes with any one byte of `text`. It takes four bytes a step, because a launch waits for it. */
export function checksumOf(text) {
  const bytes = new TextEncoder().encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let sum = bytes.length;
  for (let at = 0, end = words.length; at < end; at += 1) {
    sum = (((sum << 5) | (sum >>> 27)) + words[at]) | 0;
  }
  return sum;
}

export const pointerKey = (journalId) => `sunkept:${journalId}:pointer`;

export const keysOf = (journalId, documents) =>
  Object.entries(documents).flatMap(([collection, { revision, pieces }]) =>
    range(1, pieces).map((piece) => `sunkept:${journalId}:${collection}:${revision}:${piece}`),
  );

/** Grows with every commit. */
export const revisionOf = (documents) =>
  Math.max(0, ...Object.values(documents).map(({ revision }) => revision));

export const journalOfKey = (key) => /^sunkept:([^:]+):/.exec(key)?.[1];

export const fileName = (journalId, rest) => `${journalId}_${rest}`;

export const journalOfFile = (name) => /^(\d+-[a-z\d]*)_/.exec(name)?.[1];

const sequenceOf = (journalId) => parseInt(journalId, 10) || 0;

export const oldestFirst = (journalIds) =>
  [...new Set(journalIds.filter(Boolean))].sort((a, b) => sequenceOf(a) - sequenceOf(b));

/** The random part tells it from a journal that could not be seen when it was named. */
export const journalIdAfter = (journalIds) =>
  `${sequenceOf(oldestFirst(journalIds).at(-1)) + 1}-${Math.random().toString(36).slice(2, 10)}`;

/** No piece starts with half a surrogate pair, or with what a reader may drop as a byte order mark. */
export function splitDocument(collection, text) {
  // Drafts change faster than the safety copy notes their keys, so they must never get a file.
  const length = collection === 'drafts' ? INLINE_LENGTH : PIECE_LENGTH;
  const pieces = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + length;
    while (end > start + 1 && /[\udc00-\udfff\ufeff]/.test(text.charAt(end))) end -= 1;
    pieces.push(text.slice(start, end));
  }
  return pieces;
}
