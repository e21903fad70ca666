import { createStore } from 'zustand/vanilla';
import { assertSound, emptyRecords, photosIn } from '../domain/records';
import { createQueue } from '../utils/queue';
import { Refusal, writing } from '../utils/refusal';
import { findSetAside } from './setAside';
import { fileName } from './storageLayout';
import { createUpkeep } from './upkeep';

/** Opens the journal. Its store holds only what the repository has committed. */
export function createJournal({ repository, device, hemisphere }) {
  const store = createStore(() => ({
    status: 'opening', // Then 'ready' or 'unreadable'.
    journalId: null,
    ...emptyRecords(hemisphere),
    // Ahead of settings.selectedChildId, so that a full disk does not stop a parent from reading.
    shownChildId: null,
    setAside: [],
    upkeepFailed: false,
  }));
  const inTurn = createQueue();
  const leases = new Set();
  const upkeep = createUpkeep({
    store,
    files: device.files,
    photosAreLeased: () => leases.size > 0,
    clearJournals: (ids) => inTurn(() => repository.clear(ids)),
  });

  const opened = inTurn(async () => {
    try {
      const loaded = await repository.load();
      store.setState({
        ...loaded.records,
        setAside: await findSetAside(device.files, loaded),
        status: 'ready',
        journalId: loaded.journalId,
        shownChildId: loaded.records.settings?.selectedChildId,
      });
      upkeep.soon();
    } catch {
      store.setState({ status: 'unreadable' });
    }
  });

  /**
   * Runs `edit(state)` once every earlier edit is done, commits the collections that it returns in
   * one step, and only then shows them.
   */
  const change = (edit) =>
    inTurn(async () => {
      const before = store.getState();
      if (before.status !== 'ready') throw new Refusal('errors.unreadable');
      const entries = Object.entries(edit(before)).filter(([name, next]) => next !== before[name]);
      const changes = Object.fromEntries(entries);
      assertSound(before, changes);
      await writing(async () => {
        for (const [collection, records] of entries) await repository.save(collection, records);
        await repository.commit();
      });
      if (changes.children && changes.settings) {
        changes.shownChildId = changes.settings.selectedChildId;
      }
      store.setState(changes);
      upkeep.soon();
    });

  /** Until a lease ends no photo is deleted, so its holder can read photos and stage new ones. */
  function leasePhotos() {
    const staged = [];
    leases.add(staged);
    return {
      async newName(extension) {
        // An empty commit stores a new journal, whose files would otherwise look like a wiped one's.
        if (!staged.length) await change(() => ({}));
        staged.push(fileName(store.getState().journalId, `${device.newId()}.${extension}`));
        return staged.at(-1);
      },
      /** Removes each staged photo that no commit took. One that resists is left to the upkeep. */
      async end() {
        const kept = new Set(photosIn(store.getState()));
        const unused = staged.splice(0).filter((name) => !kept.has(name));
        await Promise.allSettled(unused.map((name) => device.files.photos.remove(name)));
        leases.delete(staged);
        upkeep.soon();
      },
    };
  }

  return {
    store,
    opened,
    change,
    leasePhotos,
    /** Waits for the edits asked for so far, and does their upkeep now. */
    settle: () => inTurn(() => undefined).then(upkeep.run),
  };
}
