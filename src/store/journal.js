import { createStore } from 'zustand/vanilla';
import { assertSound, emptyRecords, photosIn } from '../domain/records';
import { createQueue } from '../utils/queue';
import { Refusal, writing } from '../utils/refusal';
import { openingState } from './opening';
import { fileName } from './storageLayout';
import { createUpkeep } from './upkeep';

/** Opens the journal. Its store holds only what the repository has committed. */
export function createJournal({ repository, device, hemisphere }) {
  const store = createStore(() => ({
    status: 'opening', // Then 'ready' or 'unreadable'.
    journalId: null,
    documents: {}, // Where the repository holds each collection.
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
    clearKeys: (...which) => inTurn(() => repository.clear(...which)),
  });

  const opened = inTurn(async () => {
    store.setState(await openingState(repository, device.files));
    upkeep.afterLaunch();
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
      const documents = await writing(async () => {
        for (const [collection, records] of entries) await repository.save(collection, records);
        return repository.commit();
      });
      if (changes.children && changes.settings) {
        changes.shownChildId = changes.settings.selectedChildId;
      }
      for (const staged of leases) {
        for (const name of photosIn({ ...before, ...changes })) staged.delete(name);
      }
      upkeep.soon();
      store.setState({ ...changes, documents });
    });

  /** Until a lease ends no photo is deleted, so its holder can read photos and stage new ones. */
  function leasePhotos() {
    const staged = new Set();
    leases.add(staged);
    return {
      async newName(extension) {
        // An empty commit stores a new journal, whose files would otherwise look like a wiped one's.
        if (!staged.size) await change(() => ({}));
        const name = fileName(store.getState().journalId, `${device.newId()}.${extension}`);
        staged.add(name);
        return name;
      },
      /** Removes each staged photo that no commit took. One that resists is left to the upkeep. */
      async end() {
        // An edit that is still waiting may be about to take one.
        await inTurn(() => undefined);
        await Promise.allSettled([...staged].map((name) => device.files.photos.remove(name)));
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
