import { mergeBackup, replaceWithBackup } from '../../../src/services/backup/importBackup';
import { deleteChild, updateChild } from '../../../src/services/children';
import { choosePhoto, saveMemory } from '../../../src/services/memories';
import { eraseSetAside, restoreSetAside } from '../../../src/services/recovery';
import { createFakePhone, makeJpeg } from '../../support/fakePhone';
import {
  addChildNamed,
  backupFrom,
  backupOfAnotherFamily,
  familyPhone,
  importBackup,
  keepMemory,
  long,
  pickBackup,
  raise,
  summerOf,
} from './family';
import { childNamed } from './inspect';

async function emptyPhone(platform) {
  const phone = createFakePhone({ platform });
  return { phone, app: await phone.start() };
}

function pickFor({ phone, app }, year) {
  phone.offerPhoto(makeJpeg('a kite'));
  return choosePhoto(app, summerOf(app, 'Marisol', year));
}

const savingWithPhoto = (year) => ({
  async given(platform) {
    const scene = await familyPhone(platform);
    await pickFor(scene, year);
    return scene;
  },
  act: ({ app }) =>
    saveMemory(app, {
      ...summerOf(app, 'Marisol', year),
      memoryTitle: 'Kites',
      memoryStory: long('Wind'),
    }),
});

async function partnersBackup() {
  const { phone, app } = await familyPhone('ios');
  await keepMemory(phone, app, summerOf(app, 'Teodoro', 2021), 'Teodoro in a tent');
  await raise(phone, app, 'Kenji');
  return backupFrom(phone, app);
}

function importing(phoneFor, makeBackup, apply) {
  let bytes;
  return {
    async given(platform) {
      bytes ??= await makeBackup();
      const { phone, app } = await phoneFor(platform);
      return { phone, app, uri: await pickBackup(phone, app, bytes) };
    },
    act: ({ app, uri }) => importBackup(app, uri, apply),
  };
}

const newChildAfter = (harm) => async (platform) => {
  const { phone } = await familyPhone(platform);
  harm(phone);
  const app = await phone.start();
  await keepMemory(phone, app, { childId: await addChildNamed(app, 'Noor'), year: 2022 }, 'Noor');
  await app.journal.settle();
  return { phone, app };
};

const wiped = newChildAfter((phone) => phone.wipeStorage());
const damaged = newChildAfter((phone) =>
  phone.setKey(
    Object.keys(phone.keys()).find((key) => key.includes(':children:')),
    '[{',
  ),
);
const restore = ({ app }) => restoreSetAside(app);
const erase = ({ app }) => eraseSetAside(app, app.journal.store.getState().setAside[0]);

/** `removes` and `adds` are words that only the old, or only the new, journal holds. */
export const OPERATIONS = {
  'add the first child': {
    given: emptyPhone,
    act: ({ app }) => addChildNamed(app, 'Marisol'),
    adds: 'Marisol',
  },
  'choose a photo': { given: familyPhone, act: (scene) => pickFor(scene, 2022), adds: 'a kite' },
  'save a memory': { ...savingWithPhoto(2022), adds: 'Kites' },
  'replace a photo': { ...savingWithPhoto(2023), adds: 'Kites', removes: 'Marisol at the lake' },
  'change a birth date': {
    given: familyPhone,
    act({ app }) {
      const child = childNamed(app, 'Marisol');
      return updateChild(app, child.id, { ...child, birthDate: '2023-11-05' });
    },
    adds: '2023-11-05',
  },
  'delete a child': {
    given: familyPhone,
    act: ({ app }) => deleteChild(app, childNamed(app, 'Marisol').id, 'Marisol'),
    removes: 'Marisol',
  },
  'import into an empty phone': {
    ...importing(emptyPhone, backupOfAnotherFamily, replaceWithBackup),
    adds: 'Kenji',
  },
  'Replace all': {
    ...importing(familyPhone, backupOfAnotherFamily, replaceWithBackup),
    adds: 'Kenji',
    removes: 'Marisol',
  },
  Merge: { ...importing(familyPhone, partnersBackup, mergeBackup), adds: 'Kenji' },
  'restore a wiped journal': { given: wiped, act: restore },
  'restore a damaged journal': { given: damaged, act: restore },
  'erase a wiped journal': { given: wiped, act: erase, removes: 'Marisol' },
  'erase a damaged journal': { given: damaged, act: erase, removes: 'Marisol' },
};
