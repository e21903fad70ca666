import { isDeepStrictEqual } from 'node:util';
import { eraseSetAside, restoreSetAside } from '../../../../src/services/recovery';
import { createFakePhone, PLATFORMS } from '../../../support/fakePhone';
import { backupFrom, long, onAJulyDay } from '../family';
import { childNamed, journalOn, stateOf, straysOn, withoutDrafts } from '../inspect';
import { clone, EDITS, pickPhoto, replaceAll } from './edits';

const STEPS = Number(process.env.MODEL_STEPS ?? 1000);
const SEED = Number(process.env.MODEL_SEED ?? 1);

const MISHAPS = ['unknown', 'errors.noSpace', 'errors.photoUnavailable'];
const EMPTY = { hemisphere: 'north', children: [] };

onAJulyDay();

function createDice(seed) {
  let state = seed;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const upTo = (most) => 1 + Math.floor(next() * most);
  return { upTo, chance: (share) => next() < share, pick: (list) => list[upTo(list.length) - 1] };
}

const asCopied = (model) => (model.children.length ? withoutDrafts(model) : EMPTY);

async function createWalk(platform, dice) {
  const { chance, pick, upTo } = dice;
  const phone = createFakePhone({ platform });
  const tally = {};
  const count = (event) => (tally[event] = (tally[event] ?? 0) + 1);
  const names = new Set(); // Of children whose deletion must leave no trace.
  const outOfReach = new Set();
  let app = await phone.start();
  let model = EMPTY;
  let mayBeCopied = [EMPTY]; // Each journal since the last upkeep that is known to have worked.
  let wiped = false;
  let undos = [];
  let backup = null;
  let words = 0;

  function expectOneOf(candidates) {
    const journal = journalOn(phone, app);
    model = candidates.find((candidate) => isDeepStrictEqual(candidate, journal));
    if (!model) expect(journal).toStrictEqual(candidates.at(-1));
    for (const { firstName } of model.children) names.add(firstName);
  }

  function scene() {
    const child = pick(model.children);
    const word = `w${(words += 1)}.`;
    const story = (chance(0.3) ? long : String)(`${child?.firstName} ${word}`);
    const place = { child, childId: childNamed(app, child?.firstName)?.id, year: 2023 + upTo(2) };
    return { ...dice, ...place, phone, app, model, undos, word, story };
  }

  function someEdits() {
    if (!model.children.length) return [EDITS.addChild(scene())];
    const makers = Array.from({ length: chance(0.3) ? upTo(4) : 1 }, () =>
      pick(Object.values(EDITS)),
    );
    if (chance(0.1)) makers.push(pickPhoto);
    return makers.map((make) => make(scene())).filter(Boolean);
  }

  async function settle() {
    await app.journal.settle();
    mayBeCopied = [model];
    const gone = [...names].filter((name) => !childNamed(app, name));
    for (const name of gone) names.delete(name);
    const traces = gone.flatMap(phone.find).filter((key) => !outOfReach.has(key.split(':')[1]));
    const left = [...straysOn(phone, app), ...traces];
    // A library's copy that resisted removal waits for the next launch.
    expect(left.filter((place) => !/^(cache|outbox)\//.test(place))).toEqual([]);
    expect(stateOf(app).upkeepFailed).toBe(false);
  }

  async function restart(candidates) {
    count('restarts');
    undos = [];
    app = await phone.start();
    expect([phone.files('cache'), phone.files('outbox')]).toEqual([{}, {}]);
    if (!wiped) {
      expect(stateOf(app)).toMatchObject({ status: 'ready', setAside: [] });
      return expectOneOf(candidates);
    }
    wiped = false;
    await restoreSetAside(app);
    for (const entry of stateOf(app).setAside) await eraseSetAside(app, entry);
    expectOneOf([...candidates, ...mayBeCopied.map(asCopied)]);
    return settle();
  }

  async function perform(edits) {
    const faulty = chance(0.25);
    if (faulty) {
      count('faults');
      pick([
        () => phone.failWrite(upTo(10)),
        () => phone.failWrite(upTo(10), { fromThenOn: true }),
        () => phone.killAtWrite(upTo(10)),
        () => phone.failWrites(/safety/),
        () => phone.fillDisk(upTo(20_000)),
      ])();
    }
    // Starts the upkeep of earlier edits, which then runs alongside these.
    if (chance(0.5)) jest.advanceTimersByTime(1000);
    const outcomes = edits.map(() => 'unknown');
    const running = edits.map((edit, at) =>
      edit.run().then(
        () => (outcomes[at] = 'done'),
        (error) => (outcomes[at] = error.key ?? error.stack),
      ),
    );
    const andUpkeep = chance(0.5) ? app.journal.settle : undefined;
    await phone.untilKilled(Promise.all(running).then(andUpkeep));
    phone.heal();

    let candidates = [model];
    for (const [at, outcome] of outcomes.entries()) {
      count(outcome);
      const next = clone(candidates.at(-1));
      const due = edits[at].apply(next) ?? 'done';
      expect(faulty ? [due, ...MISHAPS] : [due]).toContain(outcome);
      if (outcome !== 'done' && outcome !== 'unknown') continue;
      candidates = outcome === 'done' ? [next] : [...candidates, next];
      wiped &&= outcome !== 'done';
      mayBeCopied.push(next);
    }
    return phone.isRunning() ? expectOneOf(candidates) : restart(candidates);
  }

  async function wipe() {
    count('wipes');
    wiped = true;
    if (chance(0.5)) await settle();
    // Only a current safety copy knows the files that iOS forgets.
    else if (platform === 'ios') outOfReach.add(stateOf(app).journalId);
    if (platform === 'android' && chance(0.5)) return phone.wipeStorage();
    phone.kill();
    phone.wipeStorage();
    return restart([]);
  }

  async function step() {
    phone.writes.length = phone.reads.length = phone.shrunk.length = phone.shared.length = 0;
    if (chance(0.05)) return restart([model]);
    if (chance(0.05)) return settle();
    if (chance(0.01)) return wipe();
    if (chance(0.99)) return perform(someEdits());
    if (!backup) return (backup = { model, bytes: await backupFrom(phone, app) });
    undos = [];
    const edit = await replaceAll({ phone, app }, backup);
    backup = null;
    return perform([edit]);
  }

  return { step, tally };
}

test.each(PLATFORMS)(
  'on %s the journal matches its model through random edits, faults, wipes and restarts',
  async (platform) => {
    const { step, tally } = await createWalk(platform, createDice(SEED));
    for (let at = 1; at <= STEPS; at += 1) {
      await step().catch((error) => {
        throw new Error(`MODEL_SEED=${SEED}, step ${at}: ${error.message}`, { cause: error });
      });
    }
    if (process.env.FAULT_FIGURES) console.table(tally);
    expect(tally.done).toBeGreaterThan(STEPS / 2);
  },
  60_000 + STEPS * 50,
);
