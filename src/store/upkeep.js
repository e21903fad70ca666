import { photosIn } from '../domain/records';
import { RECORD_LISTS } from '../domain/schemas';
import { createQueue } from '../utils/queue';
import { writeSafetyCopy } from './safetyCopy';
import { journalOfFile } from './storageLayout';

// Long enough for the screen to show an edit first.
const DELAY_MS = 200;

const needsNewCopy = (copied, state) =>
  !copied ||
  [...RECORD_LISTS, 'adopted'].some((list) => copied[list] !== state[list]) ||
  ['hemisphere', 'language'].some((name) => copied.settings[name] !== state.settings[name]);

/**
 * What follows a commit: write the safety copy, and only then delete the photos that went. It
 * touches nothing of a set-aside journal. A failure sets `upkeepFailed`, and the work is done
 * again after the next edit and at the next launch.
 */
export function createUpkeep({ store, files, photosAreLeased, clearJournals }) {
  const inTurn = createQueue();
  let copied = null;
  let timer = null;

  async function refreshCopy() {
    const state = store.getState();
    if (!needsNewCopy(copied, state)) return;
    await writeSafetyCopy(files.safety, state);
    if (state.adopted.length && state.adopted !== copied?.adopted) {
      await clearJournals(state.adopted);
    }
    copied = state;
  }

  async function sweepPhotos() {
    const names = await files.photos.list();
    if (photosAreLeased()) return;
    const owners = [copied.journalId, ...copied.adopted];
    const kept = new Set([...photosIn({ summers: copied.summers }), ...photosIn(store.getState())]);
    for (const name of names) {
      if (owners.includes(journalOfFile(name)) && !kept.has(name)) await files.photos.remove(name);
    }
  }

  function run() {
    clearTimeout(timer);
    timer = null;
    return inTurn(async () => {
      if (store.getState().status !== 'ready') return;
      try {
        await refreshCopy();
        await sweepPhotos();
        if (store.getState().upkeepFailed) store.setState({ upkeepFailed: false });
      } catch {
        store.setState({ upkeepFailed: true });
      }
    });
  }

  return {
    run,
    soon() {
      timer ??= setTimeout(run, DELAY_MS);
    },
  };
}
