import { familyRecords, soundRecords } from '../domain/records';
import { isNewerFormat, SCHEMA_VERSION } from '../domain/schemas';
import { jsonIn } from '../utils/json';
import { fileName, journalOfFile } from './storageLayout';

const numberOf = (name) => Number(/_(\d+)\.json$/.exec(name)?.[1] ?? 0);

const newestFirst = (names, journalIds) =>
  names
    .filter((name) => journalIds.includes(journalOfFile(name)))
    .sort((a, b) => numberOf(b) - numberOf(a));

/** Overwriting a file is not atomic, so a new copy is whole before the older ones go. */
export async function writeSafetyCopy(folder, state) {
  const { journalId, adopted, children } = state;
  const older = newestFirst(await folder.list(), [journalId, ...adopted]);
  if (children.length) {
    const name = fileName(journalId, `${numberOf(older[0]) + 1}.json`);
    const copy = { schemaVersion: SCHEMA_VERSION, ...familyRecords(state), adopted };
    try {
      await folder.writeText(name, JSON.stringify(copy));
    } catch (error) {
      await folder.remove(name);
      throw error;
    }
  }
  for (const name of older.reverse()) await folder.remove(name);
}

/** A journal's newest whole copy as `{records}`, `{newer: true}` for a later format, or `{}`. */
export async function readSafetyCopy(folder, journalId) {
  for (const name of newestFirst(await folder.list(), [journalId])) {
    // A copy that was cut inside a character cannot even be read as text.
    const copy = await folder.readText(name).then(jsonIn, () => undefined);
    if (isNewerFormat(copy)) return { newer: true };
    const records = copy?.schemaVersion === SCHEMA_VERSION && soundRecords(copy);
    if (records?.settings) return { records };
  }
  return {};
}
