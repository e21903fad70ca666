import { photosIn } from '../domain/records';
import { RECORD_LISTS } from '../domain/schemas';
import { createQueue } from '../utils/queue';
import { copiesOf, lastWrittenCopy, writeSafetyCopy } from './safetyCopy';
import { journalOfFile, keysOf } from './storageLayout';

// Long enough for the screen to be drawn first.
const AFTER_EDIT_MS = 200;
const AFTER_LAUNCH_MS = 800;

const isCurrent = (copy, { documents, settings }) =>
  copy &&
  [...RECORD_LISTS, 'adopted'].every(
    (list) => copy.documents[list]?.revision === documents[list]?.revision,
  ) &&
  ['hemisphere', 'language'].every((name) => copy.settings[name] === settings[name]);

/**
 * What follows a commit: write the safety copy, and only then delete the photos that went. It
 * touches nothing of a set-aside journal. A failure sets `upkeepFailed`, and the work is done
 * again after the next edit and at the next launch.
 */
export function createUpkeep({ store, files: { safety, photos }, photosAreLeased, clearKeys }) {
  const inTurn = createQueue();
  let copy = null; // The newest whole one. Nothing that it needs is removed.
  let timer = null;

  async function refreshCopy(journalId) {
    copy ??= await lastWrittenCopy(safety, journalId);
    const state = store.getState();
    if (!isCurrent(copy, state)) copy = await writeSafetyCopy(safety, state);
  }

  async function removeOtherCopies(journalId) {
    const names = (await safety.list()).filter((name) => name !== copy.name);
    for (const id of [...copy.adopted, journalId]) {
      const others = copiesOf(names, id);
      // After a wipe, an adopted journal's copy is the last record of where it was stored.
      const last = id !== journalId && others.length && (await lastWrittenCopy(safety, id));
      if (last) await clearKeys([id], keysOf(id, last.documents));
      for (const name of others) await safety.remove(name);
    }
  }

  async function sweepPhotos(journalId) {
    const names = await photos.list();
    if (photosAreLeased()) return;
    const owners = [journalId, ...copy.adopted];
    const kept = new Set([...photosIn(copy), ...photosIn(store.getState())]);
    for (const name of names) {
      if (owners.includes(journalOfFile(name)) && !kept.has(name)) await photos.remove(name);
    }
  }

  async function keepUp(journalId) {
    try {
      await refreshCopy(journalId);
    } finally {
      // Also beside an older copy: what a killed import left may be what fills the disk.
      if (copy) {
        await removeOtherCopies(journalId);
        await sweepPhotos(journalId);
        await clearKeys(copy.adopted);
      }
    }
  }

  function run() {
    clearTimeout(timer);
    timer = null;
    return inTurn(async () => {
      const { status, journalId } = store.getState();
      if (status !== 'ready') return;
      const [outcome] = await Promise.allSettled([keepUp(journalId)]);
      const upkeepFailed = outcome.status === 'rejected';
      if (upkeepFailed !== store.getState().upkeepFailed) store.setState({ upkeepFailed });
    });
  }

  const runIn = (delay) => () => {
    timer ??= setTimeout(run, delay);
  };

  return { run, soon: runIn(AFTER_EDIT_MS), afterLaunch: runIn(AFTER_LAUNCH_MS) };
}
