import { familyRecords } from '../../../src/domain/records';
import { exportBackup } from '../../../src/services/backup/exportBackup';
import {
  mergeBackup,
  openBackup,
  previewMerge,
  replaceWithBackup,
} from '../../../src/services/backup/importBackup';
import { createFakePhone } from '../../support/fakePhone';

const NONE = { children: 0, memories: 0, intentions: 0, milestones: 0 };
export const counts = (some) => ({ ...NONE, ...some });
export const NOTHING_NEW = { added: NONE, updated: NONE };

/** What a refused file's error holds, for `toMatchObject`. */
export const refusal = (cause, values) => ({
  key: 'backup.invalid',
  cause: expect.objectContaining({ key: `backup.causes.${cause}`, values }),
});

const running = [];
afterEach(() => Promise.all(running.splice(0).map((phone) => phone.app.journal.settle())));

/** A running phone, with the steps that a parent takes on it. It starts out holding `backup`. */
export async function phoneWith(backup, options) {
  const fake = createFakePhone(options);

  async function using(content, task) {
    const opened = await phone.open(content);
    try {
      return await task(opened);
    } finally {
      await opened.close();
      await phone.app.journal.settle();
    }
  }

  const phone = {
    ...fake,
    app: await fake.start(),
    state: () => phone.app.journal.store.getState(),
    records: () => familyRecords(phone.state()),

    /** The records, with each photo's base64 in the place of its file name. */
    journal() {
      const photos = fake.files('photos');
      const summers = phone.state().summers.map(({ photoPath, ...summer }) => ({
        ...summer,
        photo: photoPath && photos[photoPath].toString('base64'),
      }));
      return { ...phone.records(), summers };
    },
    async restart() {
      await phone.app.journal.settle();
      phone.app = await fake.start();
    },
    async open(content, watching) {
      const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
      fake.offerDocument(isRaw ? content : JSON.stringify(content));
      return openBackup(phone.app, await phone.app.device.pickDocument(), watching);
    },
    preview: (content, choices) =>
      using(content, (opened) => previewMerge(phone.app, opened, choices)),
    /** Returns the preview that the parent saw. */
    merge: (content, choices) =>
      using(content, async (opened) => {
        const preview = previewMerge(phone.app, opened, choices);
        await mergeBackup(phone.app, opened, choices);
        return preview;
      }),
    replace: (content) => using(content, (opened) => replaceWithBackup(phone.app, opened)),
    async export() {
      await exportBackup(phone.app);
      return fake.shared.at(-1).text;
    },
  };
  running.push(phone);
  if (backup) await phone.replace(backup);
  return phone;
}
