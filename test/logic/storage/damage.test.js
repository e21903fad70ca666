import { deleteChild } from '../../../src/services/children';
import { addIntention } from '../../../src/services/intentions';
import { eraseSetAside, restoreSetAside } from '../../../src/services/recovery';
import { PLATFORMS } from '../../support/fakePhone';
import { addChildNamed, familyPhone, keepMemory, onAJulyDay, raise, summerOf } from './family';
import {
  childNamed,
  imageOf,
  journalOn,
  loadImage,
  stateOf,
  straysOn,
  withoutDrafts,
} from './inspect';

onAJulyDay();

const altering = (part, change) => (phone) => {
  const [key, value] = Object.entries(phone.keys()).find(([name]) => name.includes(part));
  phone.setKey(key, change(value));
};

const DAMAGE = {
  'a pointer cut short': altering(':pointer', (value) => value.slice(0, -1)),
  'a pointer of another shape': altering(':pointer', () => '[1]'),
  'a pointer that names nothing': altering(':pointer', () => '{"schemaVersion":1,"documents":{}}'),
  'a pointer of an unknown version': altering(':pointer', (value) => value.replace(':1,', ':0,')),
  'a missing pointer': altering(':pointer', () => undefined),
  'one byte cut from a document': altering(':summers:', (value) => value.slice(0, -1)),
  'one letter cut from a story': altering(':summers:', (value) => value.replace('夏', '')),
  'one letter changed in a story': altering(':summers:', (value) => value.replace('夏', '冬')),
  'an emptied document': altering(':milestones:', () => '[]'),
  'a missing piece': altering(':summers:', () => undefined),
  'an impossible date': altering(':milestones:', (value) => value.replace('02-02', '02-30')),
  'a record with no child': altering(':milestones:', (value) =>
    value.replace(/"childId":"./, '"childId":"?'),
  ),
  'a wipe': (phone) => phone.wipeStorage(),
};

async function reopened(phone) {
  const app = await phone.start();
  await app.journal.settle();
  return app;
}

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone, app, family;

  beforeEach(async () => {
    ({ phone, app } = await familyPhone(platform));
    family = withoutDrafts(journalOn(phone, app)).children;
  });

  const children = () => journalOn(phone, app).children;

  function expectStillThere({ keys, files }) {
    expect(phone.keys()).toMatchObject(keys);
    const now = phone.files();
    expect(Object.keys(files).filter((path) => !now[path]?.equals(files[path]))).toEqual([]);
  }

  async function expectOnly(expected) {
    expect([...stateOf(app).setAside, ...straysOn(phone, app)]).toEqual([]);
    app = await reopened(phone);
    expect(stateOf(app).setAside).toEqual([]);
    expect(new Set(children())).toEqual(new Set(expected));
  }

  describe.each(Object.entries(DAMAGE))('after %s', (name, harm) => {
    let raw;

    beforeEach(async () => {
      harm(phone);
      raw = imageOf(phone);
      app = await reopened(phone);
    });

    test('the app opens empty, says what happened and writes nothing', () => {
      const reason = name === 'a wipe' ? 'wiped' : 'damaged';
      expect(stateOf(app)).toMatchObject({ status: 'ready', children: [], setAside: [{ reason }] });
      expect(phone.writes).toEqual([]);
    });

    test('the raw values and photos outlive a new journal and its deletion', async () => {
      await raise(phone, app, 'Noor');
      app = await reopened(phone);
      await deleteChild(app, childNamed(app, 'Noor').id, 'Noor');
      app = await reopened(phone);
      expectStillThere(raw);
      expect(stateOf(app).setAside).toHaveLength(1);
    });

    describe.each([
      ['at once', []],
      ['after a new child', ['Noor']],
    ])('%s', (_, newcomers) => {
      beforeEach(async () => {
        for (const newcomer of newcomers) await raise(phone, app, newcomer);
        app = await reopened(phone);
      });

      test('restoring brings everything back', async () => {
        const newer = children();
        await restoreSetAside(app);
        await expectOnly([...family, ...newer]);
      });

      test('erasing leaves no trace', async () => {
        const newer = children();
        await eraseSetAside(app, stateOf(app).setAside[0]);
        expect(phone.find('Marisol')).toEqual([]);
        await expectOnly(newer);
      });
    });
  });

  test.each([
    ['pointer', altering(':pointer', () => '{"schemaVersion":2,"layout":"unknown"}')],
    [
      'safety copy',
      () => {
        phone.wipeStorage();
        phone.setFile(`safety/${Object.keys(phone.files('safety'))[0]}`, '{"schemaVersion":2}');
      },
    ],
  ])('a journal whose %s is of a newer version is left alone', async (_, harm) => {
    harm(phone);
    const raw = imageOf(phone);
    app = await reopened(phone);
    expect(phone.writes).toEqual([]);
    await raise(phone, app, 'Noor');
    await restoreSetAside(app);
    app = await reopened(phone);
    expect(stateOf(app).setAside).toMatchObject([{ reason: 'newer', copy: null }]);
    expectStillThere(raw);
  });

  test('with its safety copy damaged too, a journal keeps its photos until it is erased', async () => {
    const [[name, bytes]] = Object.entries(phone.files('safety'));
    phone.setFile(`safety/${name}`, bytes.subarray(0, bytes.indexOf('夏') + 1));
    phone.wipeStorage();
    const raw = imageOf(phone);
    app = await reopened(phone);
    await restoreSetAside(app);
    expect(stateOf(app).setAside).toMatchObject([{ reason: 'wiped', copy: null }]);
    expectStillThere(raw);
    await eraseSetAside(app, stateOf(app).setAside[0]);
    expect(phone.files()).toEqual({});
  });

  test('erasing one set-aside journal leaves another to be restored', async () => {
    phone.wipeStorage();
    app = await reopened(phone);
    await raise(phone, app, 'Noor');
    await app.journal.settle();
    phone.wipeStorage();
    app = await reopened(phone);
    await eraseSetAside(app, stateOf(app).setAside[1]);
    expect(phone.find('Noor')).toEqual([]);
    await restoreSetAside(app);
    await expectOnly(family);
  });

  test('a restored journal survives wipe after wipe', async () => {
    for (let round = 0; round < 3; round += 1) {
      phone.wipeStorage();
      app = await reopened(phone);
      await restoreSetAside(app);
      await expectOnly(family);
    }
  });

  test('two journals wiped in turn are restored together', async () => {
    phone.wipeStorage();
    app = await reopened(phone);
    await raise(phone, app, 'Noor');
    await app.journal.settle();
    const newer = withoutDrafts(journalOn(phone, app)).children;
    phone.wipeStorage();
    app = await reopened(phone);
    await restoreSetAside(app);
    await expectOnly([...family, ...newer]);
  });

  test('a store that has fallen back to an earlier commit does not cost the later one', async () => {
    const { keys } = imageOf(phone);
    await keepMemory(phone, app, summerOf(app, 'Marisol', 2023), 'a kite');
    await app.journal.settle();
    const latest = withoutDrafts(journalOn(phone, app)).children;
    phone.wipeStorage();
    loadImage(phone, { keys, files: {} });
    app = await reopened(phone);
    await restoreSetAside(app);
    await expectOnly(latest);
  });

  test.each([/list keys/, /get .*:summers:/])(
    'while %s fails, nothing is written and the safety copy can still be read',
    async (read) => {
      const whole = children();
      phone.failReads(read);
      app = await reopened(phone);
      expect(stateOf(app).status).toBe('unreadable');
      expect(children()).toEqual(family);
      phone.heal();
      await expect(addChildNamed(app, 'Noor')).rejects.toMatchObject({ key: 'errors.unreadable' });
      await expect(eraseSetAside(app, { id: '1-earlier' })).rejects.toMatchObject({
        key: 'errors.unreadable',
      });
      await app.journal.settle();
      expect(phone.writes).toEqual([]);
      app = await reopened(phone);
      await expectOnly(whole);
    },
  );

  test('a folder that cannot be listed neither locks a sound journal nor hides a wipe', async () => {
    phone.failReads(/list safety/);
    expect(stateOf(await reopened(phone))).toMatchObject({ status: 'ready', children: [{}, {}] });
    phone.wipeStorage();
    expect(stateOf(await reopened(phone)).status).toBe('unreadable');
    expect(phone.writes).toEqual([]);
  });
});

test('when Android wipes the store under the running app, the next edit writes all of it', async () => {
  const { phone, app } = await familyPhone('android');
  phone.wipeStorage();
  await addIntention(app, { ...summerOf(app, 'Marisol', 2025), text: 'Fly a kite' });
  const shown = journalOn(phone, app);
  const next = await phone.start();
  expect(stateOf(next).setAside).toEqual([]);
  expect(journalOn(phone, next)).toEqual(shown);
});
