import * as v from 'valibot';
import { familyRecords, soundRecords } from '../domain/records';
import { isNewerFormat, SCHEMA_VERSION } from '../domain/schemas';
import { jsonIn } from '../utils/json';
import { fileName, journalOfFile, Pointer, revisionOf } from './storageLayout';

// A copy is named after the revision that it holds.
const numberOf = (name) => Number(/_(\d+)\.json$/.exec(name)?.[1] ?? 0);

const inOrder = (names) => names.filter(journalOfFile).sort((a, b) => numberOf(a) - numberOf(b));

/** The names of a journal's copies, oldest first. */
export const copiesOf = (names, journalId) =>
  inOrder(names).filter((name) => journalOfFile(name) === journalId);

/** The latest revision of each journal of which a copy was begun. */
export const copiedRevisions = (names) =>
  Object.fromEntries(inOrder(names).map((name) => [journalOfFile(name), numberOf(name)]));

/**
 * Overwriting a file is not atomic, so each copy is a new file. Returns what it holds, with its
 * `name`. A journal with no child needs no file.
 */
export async function writeSafetyCopy(folder, state) {
  const { journalId, documents, adopted, children } = state;
  const copy = { schemaVersion: SCHEMA_VERSION, documents, ...familyRecords(state), adopted };
  if (!children.length) return copy;
  const name = fileName(journalId, `${revisionOf(documents)}.json`);
  try {
    await folder.writeText(name, JSON.stringify(copy));
  } catch (error) {
    await folder.remove(name);
    throw error;
  }
  return { ...copy, name };
}

/** What `understand` makes of the newest of a journal's copies that it does not reject. */
async function readNewest(folder, journalId, understand) {
  for (const name of copiesOf(await folder.list(), journalId).reverse()) {
    // A copy that was cut inside a character cannot even be read as text.
    const found = understand(await folder.readText(name).then(jsonIn, () => undefined), name);
    if (found) return found;
  }
  return null;
}

/** A journal's newest copy as `writeSafetyCopy` returned it, or null. Its records are not checked. */
export const lastWrittenCopy = (folder, journalId) =>
  readNewest(folder, journalId, (copy, name) => {
    const isWhole = v.is(Pointer, copy) && Object.values(familyRecords(copy)).every(Boolean);
    return isWhole && copy.adopted && { ...copy, name };
  });

/** A journal's newest sound copy as `{records}`, `{newer: true}` for a later format, or null. */
export const readSafetyCopy = (folder, journalId) =>
  readNewest(folder, journalId, (copy) => {
    if (isNewerFormat(copy)) return { newer: true };
    const records = copy?.schemaVersion === SCHEMA_VERSION && soundRecords(copy);
    return records?.settings && { records };
  });
