import { openBackup, replaceWithBackup } from '../../../src/services/backup/importBackup';
import { deleteChild, selectChild } from '../../../src/services/children';
import { addIntention } from '../../../src/services/intentions';
import { removePhoto, saveMemory } from '../../../src/services/memories';
import { restoreSetAside } from '../../../src/services/recovery';
import { makeJpeg, PLATFORMS } from '../../support/fakePhone';
import {
  backupFrom,
  backupOfAnotherFamily,
  familyPhone,
  importBackup,
  keepMemory,
  long,
  onAJulyDay,
  pickBackup,
  summerOf,
} from './family';
import { childNamed, journalOn, stateOf, straysOn, withoutDrafts } from './inspect';

onAJulyDay();

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone, app;

  beforeEach(async () => ({ phone, app } = await familyPhone(platform)));

  const replaceLakePhoto = () => keepMemory(phone, app, summerOf(app, 'Marisol', 2023), 'a kite');
  const remove = (name) => deleteChild(app, childNamed(app, name).id, name);

  async function wipeAndRestore() {
    phone.heal();
    phone.wipeStorage();
    app = await phone.start();
    await restoreSetAside(app);
  }

  describe('the safety copy', () => {
    test('follows the commit and the screen, and comes before the old photo goes', async () => {
      const [oldPhoto] = phone.find(makeJpeg('Marisol at the lake'));
      app.journal.store.subscribe((now, before) => {
        if (now.summers !== before.summers) phone.writes.push('show');
      });
      await replaceLakePhoto();
      await jest.advanceTimersByTimeAsync(1000);
      const steps = phone.writes.filter((write) => /pointer|show|safety|remove photos/.test(write));
      expect(steps.slice(-5)).toEqual([
        expect.stringMatching(/^set .*:pointer$/),
        'show',
        expect.stringMatching(/^write safety/),
        expect.stringMatching(/^remove safety/),
        `remove ${oldPhoto}`,
      ]);
    });

    test('is not written again for a draft, a change of child or a launch', async () => {
      await selectChild(app, childNamed(app, 'Marisol').id);
      await removePhoto(app, summerOf(app, 'Marisol', 2023));
      await app.journal.settle();
      phone.fillDisk();
      app = await phone.start();
      await app.journal.settle();
      expect(phone.writes.filter((write) => write.includes('safety'))).toEqual([]);
      expect(stateOf(app).upkeepFailed).toBe(false);
    });

    test.each([undefined, '{"schemaVersion":1,'])(
      'is made anew at launch if it is %j',
      async (text) => {
        const before = withoutDrafts(journalOn(phone, app));
        phone.setFile(`safety/${Object.keys(phone.files('safety'))[0]}`, text);
        await phone.start();
        await jest.advanceTimersByTimeAsync(1000);
        await wipeAndRestore();
        expect(journalOn(phone, app)).toEqual(before);
      },
    );

    describe('when it cannot be written', () => {
      let before;

      beforeEach(async () => {
        before = withoutDrafts(journalOn(phone, app));
        phone.failWrites(/write safety/);
        await replaceLakePhoto();
        await app.journal.settle();
      });

      test('is reported, and the older one keeps its photos', async () => {
        expect(stateOf(app).upkeepFailed).toBe(true);
        await wipeAndRestore();
        expect(journalOn(phone, app)).toEqual(before);
      });

      test('catches up after the next edit', async () => {
        phone.heal();
        await addIntention(app, { ...summerOf(app, 'Teodoro', 2025), text: 'Swim' });
        await jest.advanceTimersByTimeAsync(1000);
        expect(stateOf(app).upkeepFailed).toBe(false);
        const latest = withoutDrafts(journalOn(phone, app));
        await wipeAndRestore();
        expect(journalOn(phone, app)).toEqual(latest);
      });

      test('does not keep the photos of a killed import on the disk', async () => {
        await openBackup(app, await pickBackup(phone, app, await backupOfAnotherFamily()));
        expect(phone.find('Kenji')).toHaveLength(2);
        await (await phone.start()).journal.settle();
        expect(phone.find('Kenji')).toEqual([]);
      });
    });
  });

  describe.each([
    ['Delete child', () => remove('Marisol')],
    [
      'Replace all',
      async () =>
        importBackup(
          app,
          await pickBackup(phone, app, await backupOfAnotherFamily()),
          replaceWithBackup,
        ),
    ],
  ])('%s leaves no trace', (_, removeMarisol) => {
    test('in any key, draft, copy, photo, export or cache', async () => {
      const photo = makeJpeg('Marisol at the lake');
      await backupFrom(phone, app);
      phone.setFile('cache/ImagePicker/original.jpg', photo);
      phone.setFile('imageCache/decoded', photo);
      const { id } = childNamed(app, 'Marisol');
      const traces = () => ['Marisol', id, photo, photo.toString('base64')].flatMap(phone.find);
      expect(new Set(traces()).size).toBeGreaterThan(10);
      await removeMarisol();
      expect([...traces(), ...straysOn(phone, app)]).toEqual([]);
    });

    test('of a save that was killed at any write', async () => {
      for (let nth = 1; nth <= 8; nth += 1) {
        const memory = { memoryTitle: `Try ${nth}`, memoryStory: long('Marisol') };
        phone.killAtWrite(nth);
        await phone.untilKilled(saveMemory(app, { ...summerOf(app, 'Marisol', 2022), ...memory }));
        phone.heal();
        app = await phone.start();
        await selectChild(app, childNamed(app, 'Teodoro').id);
      }
      await removeMarisol();
      expect(phone.find('Marisol')).toEqual([]);
    });

    test('of what the store held before it wiped itself', async () => {
      await removePhoto(app, summerOf(app, 'Marisol', 2025));
      await wipeAndRestore();
      await removeMarisol();
      expect(phone.find('Marisol')).toEqual([]);
    });

    test('when old keys resist at first', async () => {
      phone.failWrites(/^unset/);
      await removeMarisol();
      expect(stateOf(app).upkeepFailed).toBe(phone.find('Marisol').length > 0);
      phone.heal();
      await app.journal.settle();
      expect(phone.find('Marisol')).toEqual([]);
    });
  });

  test('deleting a child leaves the other as they were, and the last one leaves no file', async () => {
    const [, teodoro] = journalOn(phone, app).children;
    await remove('Marisol');
    expect(journalOn(phone, app).children).toEqual([teodoro]);
    await remove('Teodoro');
    expect([phone.files(), phone.find('Teodoro')]).toEqual([{}, []]);
    expect(stateOf(await phone.start())).toMatchObject({ children: [], setAside: [] });
  });
});
