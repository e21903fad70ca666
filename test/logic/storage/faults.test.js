import { isDeepStrictEqual } from 'node:util';
import { restoreSetAside } from '../../../src/services/recovery';
import { PLATFORMS } from '../../support/fakePhone';
import { onAJulyDay } from './family';
import { journalOn, stateOf, straysOn } from './inspect';
import { OPERATIONS } from './operations';

onAJulyDay();

const FAULTS = {
  'fails once': (phone, nth) => phone.failWrite(nth),
  'fails from then on': (phone, nth) => phone.failWrite(nth, { fromThenOn: true }),
  'is killed': (phone, nth) => phone.killAtWrite(nth),
};

const seen = (phone, app) => ({
  ...journalOn(phone, app),
  setAside: stateOf(app).setAside.map(({ reason, copy }) => [reason, Boolean(copy)]),
});

async function afterRestart(phone) {
  const app = await phone.start();
  await app.journal.settle();
  return { journal: seen(phone, app), strays: straysOn(phone, app) };
}

async function afterWipeAndRestore(phone) {
  phone.kill();
  phone.wipeStorage();
  const app = await phone.start();
  await restoreSetAside(app);
  return journalOn(phone, app);
}

/** Runs an operation and its upkeep. `outcome` is 'done', a refusal's key, or 'unknown'. */
async function attempt(platform, { given, act }, arm = () => {}) {
  const scene = await given(platform);
  const { phone, app } = scene;
  const earlier = phone.writes.length;
  let outcome = 'unknown';
  arm(phone);
  await phone.untilKilled(
    act(scene)
      .then(
        () => (outcome = 'done'),
        (error) => (outcome = error.key ?? error.stack),
      )
      .then(app.journal.settle),
  );
  phone.heal();
  return { phone, app, outcome, writes: phone.writes.slice(earlier) };
}

const writeCounts = {};

afterAll(() => {
  if (process.env.FAULT_FIGURES) console.table(writeCounts);
});

describe.each(PLATFORMS)('on %s', (platform) => {
  describe.each(Object.entries(OPERATIONS))('%s', (name, operation) => {
    const nothing = { ...operation, act: async () => {} };
    let writes, old, done, copies;

    beforeAll(async () => {
      const clean = await attempt(platform, operation);
      writes = clean.writes;
      writeCounts[name] = { ...writeCounts[name], [platform]: writes.length };
      done = await afterRestart(clean.phone);
      old = await afterRestart((await attempt(platform, nothing)).phone);
      copies = [
        await afterWipeAndRestore((await attempt(platform, nothing)).phone),
        await afterWipeAndRestore((await attempt(platform, operation)).phone),
      ];
    });

    async function atEveryWrite(fault, check) {
      for (const [at, write] of writes.entries()) {
        try {
          await check(await attempt(platform, operation, (phone) => FAULTS[fault](phone, at + 1)));
        } catch (error) {
          throw new Error(`At write ${at + 1} (${write}): ${error.message}`, { cause: error });
        }
      }
    }

    test('changes the journal and leaves nothing stray', () => {
      expect(done.journal).not.toEqual(old.journal);
      expect(JSON.stringify([old, done, copies])).not.toContain('MISSING');
      expect(done.strays).toEqual([]);
    });

    test.each(Object.keys(FAULTS))('is all or nothing when any write %s', (fault) =>
      atEveryWrite(fault, async ({ phone, app, outcome }) => {
        const shown = phone.isRunning() && seen(phone, app);
        const { journal, strays } = await afterRestart(phone);
        const isDone =
          outcome === 'unknown' ? isDeepStrictEqual(journal, done.journal) : outcome === 'done';
        const expected = isDone ? done : old;
        const absent = isDone ? operation.removes : operation.adds;

        expect(['done', 'unknown', 'errors.noSpace', 'errors.photoUnavailable']).toContain(outcome);
        expect(shown).toEqual(fault !== 'is killed' && expected.journal);
        expect(journal).toEqual(expected.journal);
        expect(strays.sort()).toEqual(expected.strays.sort());
        expect(absent ? phone.find(absent) : []).toEqual([]);
      }),
    );

    test.each(Object.keys(FAULTS))('keeps a whole safety copy when any write %s', (fault) =>
      atEveryWrite(fault, async ({ phone }) => {
        expect(copies).toContainEqual(await afterWipeAndRestore(phone));
      }),
    );
  });
});
