import { child, file, intention, LATER, milestone, summer } from './files';
import { counts, NOTHING_NEW, phoneWith } from './phones';

/** A journal in which each child has a memory of another year, an intention and a milestone. */
const journalOf = (...children) =>
  file({
    children: children.map((one, order) => ({ ...one, order })),
    summers: children.map(({ id }) =>
      summer(`summer ${id}`, { childId: id, seasonYear: 2010 + parseInt(id, 16), memoryTitle: id }),
    ),
    intentions: children.map(({ id }) => intention(`intention ${id}`, `summer ${id}`)),
    milestones: children.map(({ id }) => milestone(`milestone ${id}`, { childId: id })),
  });

/** The titles of each child's milestones, by the child's id. */
function milestonesOn(phone) {
  const { children, milestones } = phone.state();
  const titlesOf = (id) => milestones.filter((one) => one.childId === id).map((one) => one.title);
  return Object.fromEntries(children.map(({ id }) => [id, titlesOf(id).sort()]));
}

const [a, b, c] = ['a', 'b', 'c'].map((id) => child(id));
const BOTH = ['milestone a', 'milestone b'];

async function expectAtRest(phone, partner) {
  for (const [one, other] of [
    [phone, partner],
    [partner, phone],
  ]) {
    const before = one.journal();
    expect(await one.merge(await other.export())).toMatchObject(NOTHING_NEW);
    expect(one.journal()).toEqual(before);
  }
}

test('a child with the same name and birth date is offered as the same, and joined by default', async () => {
  const theirs = journalOf(child('b', { firstName: 'INÊS'.normalize('NFD') }));
  const [phone, partner] = [await phoneWith(journalOf(a)), await phoneWith(theirs)];
  expect(await phone.merge(theirs)).toMatchObject({
    sameChildren: [{ incoming: { id: 'b' }, local: { id: 'a' }, joined: true }],
    added: counts({ memories: 1, intentions: 1, milestones: 1 }),
    updated: counts(),
  });
  await partner.merge(await phone.export());

  expect(milestonesOn(phone)).toEqual({ a: BOTH });
  expect(milestonesOn(partner)).toEqual({ b: BOTH });
  await expectAtRest(phone, partner);
});

test('once joined, the child is known on both phones after a change of name', async () => {
  const renamed = journalOf(child('b', { firstName: 'Nês', updatedAt: LATER }));
  const [phone, partner] = [await phoneWith(journalOf(a)), await phoneWith(renamed)];
  await phone.merge(journalOf(b));

  expect((await partner.merge(await phone.export())).sameChildren).toMatchObject([
    { joined: true },
  ]);
  expect((await phone.merge(renamed)).sameChildren).toMatchObject([{ joined: true }]);
  expect(phone.state().children).toMatchObject([{ id: 'a', firstName: 'Nês' }]);
  expect(partner.state().children).toMatchObject([{ id: 'b', firstName: 'Nês' }]);
});

test('children who were kept apart stay apart, on the partner’s phone too', async () => {
  const [phone, partner] = [await phoneWith(journalOf(a)), await phoneWith(journalOf(b))];
  expect(await phone.merge(journalOf(b), { apart: { b: true } })).toMatchObject({
    sameChildren: [{ joined: false }],
    added: { children: 1 },
  });
  expect(await phone.merge(journalOf(b))).toMatchObject({ ...NOTHING_NEW, sameChildren: [] });
  expect((await partner.merge(await phone.export())).sameChildren).toEqual([]);

  for (const one of [phone, partner]) {
    expect(milestonesOn(one)).toEqual({ a: ['milestone a'], b: ['milestone b'] });
  }
  await expectAtRest(phone, partner);
});

test('parting children who were joined gives the second a whole journal and takes nothing away', async () => {
  const [phone, partner] = [await phoneWith(journalOf(a)), await phoneWith(journalOf(b))];
  await phone.merge(journalOf(b));
  await phone.merge(journalOf(b), { apart: { b: true } });
  await partner.merge(await phone.export());

  for (const one of [phone, partner]) {
    expect(milestonesOn(one)).toEqual({ a: BOTH, b: ['milestone b'] });
  }
  await expectAtRest(phone, partner);
});

test.each([
  ['a twin', { firstName: 'Rita' }],
  ['a namesake born on another day', { birthDate: '2018-04-13' }],
])('%s is never offered as the same child, and comes last', async (_, fields) => {
  const phone = await phoneWith(journalOf(a));
  expect((await phone.merge(journalOf(child('b', fields)))).sameChildren).toEqual([]);
  expect(phone.state().children).toMatchObject([
    { id: 'a', order: 0 },
    { id: 'b', order: 1 },
  ]);
});

test.each([
  [{}, { a: BOTH, c: ['milestone c'] }],
  [{ b: true }, { a: ['milestone a', 'milestone c'], b: ['milestone b'] }],
])('of two incoming children who match one, one is joined (apart: %j)', async (apart, expected) => {
  const phone = await phoneWith(journalOf(a));
  await phone.merge(journalOf(b, c), { apart });
  expect(await phone.merge(journalOf(b, c))).toMatchObject(NOTHING_NEW);
  expect(milestonesOn(phone)).toEqual(expected);
});

test('children whom this phone joined stay one, though the partner holds them as two', async () => {
  const phone = await phoneWith(journalOf(a));
  await phone.merge(journalOf(b));
  expect(await phone.merge(journalOf(a, b))).toMatchObject({
    ...NOTHING_NEW,
    sameChildren: [{ incoming: { id: 'b' }, joined: true }],
  });
});

test('they are parted once the partner has given each another memory of one summer', async () => {
  const phone = await phoneWith(journalOf(a));
  await phone.merge(journalOf(b));
  const theirs = journalOf(a, b);
  theirs.summers.push(
    ...['a', 'b'].map((id) => summer(id, { childId: id, seasonYear: 2024, memoryTitle: id })),
  );

  expect(await phone.merge(theirs)).toMatchObject({ sameChildren: [], conflicts: [] });
  expect(await phone.merge(theirs)).toMatchObject(NOTHING_NEW);
  expect(phone.state().summers.filter((one) => one.seasonYear === 2024)).toMatchObject([
    { childId: 'a', memoryTitle: 'a' },
    { childId: 'b', memoryTitle: 'b' },
  ]);
});
