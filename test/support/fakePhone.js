/**
 * A phone in memory, whose disk outlives the app's processes.
 *
 *   const phone = createFakePhone({ platform: 'ios' }); // Or 'android'.
 *   let app = await phone.start();
 *
 *   phone.offerPhoto(makeJpeg('lake')); // For the next pick. With no offer, the parent cancels.
 *   phone.offerDocument(textOrBytes);
 *   phone.shared; // [{ name, mimeType, uri, bytes, text }], and likewise `printed` and `shrunk`.
 *   phone.keys(); // { key: value }
 *   phone.files('photos'); // { name: Buffer }. With no folder, every file by its path.
 *   phone.writes; // What was written or removed so far: ['write photos/…', 'set sunkept:…'].
 *
 *   phone.failWrite(3); // The third from now. Or failWrite(3, { fromThenOn: true }).
 *   phone.failWrites(/safety/); // Likewise failReads.
 *   phone.fillDisk(); // Or fillDisk(bytesLeft).
 *   phone.killAtWrite(3);
 *   await phone.untilKilled(saveMemory(app, …)); // A dead process's calls never settle.
 *   phone.heal(); // Ends all of these. A restart does not.
 *
 *   await app.journal.settle(); // Writes the safety copy and sweeps photos now.
 *   app = await phone.start(); // Kills the earlier process.
 */
import { launch } from '../../src/services/launch';
import { createRepository } from '../../src/store/repository';
import { createAndroidStorage } from './fakePhone/androidStorage';
import { createDevice } from './fakePhone/device';
import { createDisk } from './fakePhone/disk';
import { createIosStorage } from './fakePhone/iosStorage';
import { createProcess } from './fakePhone/process';

export { makeJpeg } from './fakePhone/jpeg';

export const PLATFORMS = ['ios', 'android'];

export function createFakePhone({ platform = 'ios', region = 'US' } = {}) {
  const disk = createDisk();
  const store = platform === 'ios' ? createIosStorage(disk) : createAndroidStorage(disk);
  const world = {
    platform,
    container: 1,
    canShare: true,
    files: new Map(),
    offers: { photos: [], documents: [] },
    shared: [],
    printed: [],
    shrunk: [],
  };
  let running = createProcess();

  const phone = {
    ...disk.faults,
    platform,
    writes: disk.writes,
    reads: disk.reads,
    shared: world.shared,
    printed: world.printed,
    shrunk: world.shrunk,

    /** A new process's `device` and async-storage, with no app launched on them yet. */
    boot() {
      running.kill();
      running = createProcess();
      return { device: createDevice(disk, world, running), storage: running.bind(store.open()) };
    },
    async start() {
      const { device, storage } = phone.boot();
      const app = launch({ device, repository: createRepository(storage), region });
      await phone.untilKilled(app.launched);
      return app;
    },
    kill: () => running.kill(),
    isRunning: () => running.isAlive(),
    untilKilled: (promise) => Promise.race([promise, running.killed]),

    offerPhoto: (bytes) => world.offers.photos.push(Buffer.from(bytes)),
    offerDocument: (content) => world.offers.documents.push(Buffer.from(content)),
    disableSharing: () => Object.assign(world, { canShare: false }),
    /** As an app update may: every file stays, and every uri given out so far is dead. */
    moveContainer: () => Object.assign(world, { container: world.container + 1 }),

    keys: store.keys,
    /** Changes a key behind the app's back, for its next process. `undefined` removes it. */
    setKey: store.setKey,
    /** Makes async-storage wipe itself, as it does when it cannot open its data. */
    wipeStorage: store.wipe,
    files(folder) {
      const prefix = folder ? `${folder}/` : '';
      const inside = [...world.files].filter(([path]) => path.startsWith(prefix));
      return Object.fromEntries(inside.map(([path, bytes]) => [path.slice(prefix.length), bytes]));
    },
    setFile(path, content) {
      if (content === undefined) world.files.delete(path);
      else world.files.set(path, Buffer.from(content));
    },
    /** Every key and file that holds this text or these bytes, listed by async-storage or not. */
    find: (content) =>
      [...store.everything(), ...world.files]
        .filter(([, held]) => Buffer.from(held).includes(content))
        .map(([place]) => place),
  };
  return phone;
}
