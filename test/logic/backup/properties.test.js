import * as fc from 'fast-check';
import { originalId } from '../../../src/domain/merge/ids';
import { mergeUnasked } from '../../../src/domain/merge/unasked';
import { findMisfit, photosIn, soundRecords } from '../../../src/domain/records';
import { findById } from '../../../src/utils/lists';
import { backupFile, mergeChoices } from '../../support/arbitraries';
import { family } from './files';
import { NOTHING_NEW, phoneWith } from './phones';

const numRuns = Number(process.env.BACKUP_RUNS ?? 80);
const forAll = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: 18, numRuns });

/** A phone's past: the backup that it started from, and the merges since. */
const history = fc.tuple(
  backupFile,
  fc.array(fc.tuple(backupFile, mergeChoices), { maxLength: 2 }),
);

async function phoneAfter([first, merges]) {
  const phone = await phoneWith(first);
  for (const [backup, choices] of merges) await phone.merge(backup, choices);
  return phone;
}

function expectSound(phone) {
  expect(soundRecords(phone.records())).not.toBeNull();
  expect(Object.keys(phone.files('photos')).sort()).toEqual(photosIn(phone.state()).sort());
}

test('Replace all gives what the file holds', () =>
  forAll(backupFile, async (backup) => {
    const { schemaVersion, exportedAt, ...records } = backup;
    const summers = records.summers.map((one) => ({ ...one, photo: one.photo?.data ?? null }));
    expect((await phoneWith(backup)).journal()).toEqual({ ...records, summers });
  }));

test('export, then Replace all on any phone, gives the same journal', () =>
  forAll(history, backupFile, async (past, other) => {
    const [phone, second] = [await phoneAfter(past), await phoneWith(other)];
    await second.replace(await phone.export());
    await second.restart();
    expect(second.journal()).toEqual(phone.journal());
    expectSound(second);
  }));

test('a repeated merge changes nothing, with the same choices or with none', () =>
  forAll(history, history, mergeChoices, async (ours, theirs, choices) => {
    const phone = await phoneAfter(ours);
    const backup = await (await phoneAfter(theirs)).export();
    await phone.merge(backup, choices);
    const merged = phone.records();

    expect(await phone.merge(backup, choices)).toMatchObject(NOTHING_NEW);
    expect(await phone.merge(backup)).toMatchObject(NOTHING_NEW);
    expect(await phone.merge(await phone.export())).toMatchObject(NOTHING_NEW);
    expect(phone.records()).toEqual(merged);
    expectSound(phone);
  }));

/** Each milestone and intention, with the child and summer that a parent finds it under. */
function entriesOf({ summers, intentions, milestones }) {
  const placed = intentions.map(({ summerId, ...intention }) => {
    const { childId, seasonYear } = findById(summers, summerId);
    return { ...intention, childId, seasonYear };
  });
  return [...placed, ...milestones].map((entry) => ({ ...entry, id: originalId(entry.id) }));
}

test('a merge loses no milestone or intention, and moves none to another child or year', () =>
  forAll(history, history, mergeChoices, async (ours, theirs, choices) => {
    const [phone, partner] = [await phoneAfter(ours), await phoneAfter(theirs)];
    const local = entriesOf(phone.state());
    const { sameChildren, added } = await phone.merge(await partner.export(), choices);
    const incoming = entriesOf(partner.state()).map((entry) => {
      const offer = sameChildren.find((one) => one.joined && one.incoming.id === entry.childId);
      return offer ? { ...entry, childId: offer.local.id } : entry;
    });

    const merged = entriesOf(phone.state());
    const isKept = (entry) =>
      merged.some(
        (kept) =>
          ['id', 'childId', 'seasonYear'].every((field) => kept[field] === entry[field]) &&
          kept.updatedAt >= entry.updatedAt,
      );
    expect([...local, ...incoming].filter((entry) => !isKept(entry))).toEqual([]);
    expect([...local, ...incoming]).toEqual(expect.arrayContaining(merged));
    expect(merged).toHaveLength(local.length + added.intentions + added.milestones);
  }));

test('a merge that asks nothing keeps every word and photo of every memory', () =>
  forAll(history, history, async (ours, theirs) => {
    const journals = [await phoneAfter(ours), await phoneAfter(theirs)].map((phone) => ({
      ...phone.records(),
      summers: phone.journal().summers.map(({ photo, ...rest }) => ({ ...rest, photoPath: photo })),
    }));
    const merged = mergeUnasked(...journals, (a, b) => a === b);

    const isKept = (summer) =>
      merged.summers.some(
        (kept) =>
          kept.seasonYear === summer.seasonYear &&
          kept.memoryTitle.includes(summer.memoryTitle) &&
          kept.memoryStory.includes(summer.memoryStory) &&
          [null, kept.photoPath].includes(summer.photoPath),
      );
    expect(journals.flatMap(({ summers }) => summers).filter((one) => !isKept(one))).toEqual([]);
    expect(findMisfit(merged)).toBeNull();
  }));

const whole = Buffer.from(JSON.stringify(family()));

const withBytesChanged = fc
  .tuple(fc.noBias(fc.nat(whole.length)), fc.nat(3), fc.uint8Array({ maxLength: 2 }))
  .map(([at, cut, put]) => Buffer.concat([whole.subarray(0, at), put, whole.subarray(at + cut)]));

const withValueChanged = fc
  .tuple(fc.noBias(fc.nat(85)), fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined }))
  .map(([nth, other]) => {
    let seen = 0;
    return JSON.stringify(family(), (_, value) => (seen++ === nth ? other : value)) ?? '';
  });

test.each([
  ['bytes', withBytesChanged],
  ['a value', withValueChanged],
])('a file with %s changed ends in a refusal or a valid journal', (_, damaged) =>
  forAll(damaged, fc.constantFrom('merge', 'replace'), async (content, way) => {
    const phone = await phoneWith(family());
    const before = phone.journal();
    await phone[way](content).catch((error) => {
      expect([error.key, error.cause?.key]).toEqual([
        'backup.invalid',
        expect.stringMatching(/^backup\.causes\./),
      ]);
      expect(phone.journal()).toEqual(before);
    });
    expectSound(phone);
    expect((await phoneWith(await phone.export())).journal()).toEqual(phone.journal());
  }),
);
