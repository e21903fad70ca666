import { selectingAmong } from '../../domain/merge';
import { isNewerFormat, RECORD_LISTS } from '../../domain/schemas';
import { checkHead, checkLinks, checkPhoto, checkRecord } from './checks';
import { invalid } from './invalid';
import { BACKUP_LIMITS } from './limits';
import { createListParser } from './listParser';

const READ_BYTES = 64 * 1024;

export function refuseAsUnreadable() {
  throw invalid('backup.causes.unreadable');
}

/** Checks and keeps each record as it arrives. After the first `fault` it only counts them. */
function createCollector(stagePhoto) {
  const lists = Object.fromEntries(RECORD_LISTS.map((list) => [list, []]));
  let count = 0;
  let fault = null;

  function check(list, value, place) {
    try {
      const record = checkRecord(list, value, place);
      return record.photo ? { ...record, photo: checkPhoto(record.photo, place) } : record;
    } catch (error) {
      fault = error;
      return null;
    }
  }

  async function take(entries) {
    for (const { list, position, value } of entries) {
      if (!RECORD_LISTS.includes(list)) continue;
      count += 1;
      if (count > BACKUP_LIMITS.records) throw invalid('backup.causes.tooManyRecords');
      const record = !fault && check(list, value, `${list}[${position}]`);
      if (record && list === 'summers') {
        const { photo, updatedAt, ...summer } = record;
        const photoPath = photo ? await stagePhoto(photo) : null;
        lists.summers.push({ ...summer, photoPath, updatedAt });
      } else if (record) {
        lists[list].push(record);
      }
    }
  }

  return { lists, take, fault: () => fault };
}

async function parseAll(reader, parser, collector, pace) {
  for (let done = 0; ;) {
    const bytes = await reader.read(READ_BYTES).catch(refuseAsUnreadable);
    if (!bytes.length) return parser.end();
    await collector.take(parser.write(bytes));
    // A record that breaks our rules may be right in a later format, and the version may come last.
    if (isNewerFormat(parser.head())) throw invalid('backup.causes.newer');
    if (collector.fault() && 'schemaVersion' in parser.head()) throw collector.fault();
    done += bytes.length;
    await pace(done / reader.size);
  }
}

/**
 * Reads and checks a backup, holding one photo at a time. `stagePhoto({extension, base64})` keeps a
 * photo and gives its file name. Returns `{exportedAt, records}`, or throws the refusal.
 */
export async function readBackup(reader, { stagePhoto, pace }) {
  if (reader.size === 0) throw invalid('backup.causes.empty');
  if (reader.size > BACKUP_LIMITS.fileBytes) throw invalid('backup.causes.fileTooLarge');

  const parser = createListParser();
  const collector = createCollector(stagePhoto);
  try {
    await parseAll(reader, parser, collector, pace);
  } catch (error) {
    // A later format may also have other limits.
    throw isNewerFormat(parser.head()) ? invalid('backup.causes.newer') : error;
  }

  if (!('schemaVersion' in parser.head())) throw invalid('backup.causes.otherContent');
  const { exportedAt, settings } = checkHead(parser.head());
  const lists = checkLinks(collector.lists);
  return { exportedAt, records: { settings: selectingAmong(lists.children, settings), ...lists } };
}
