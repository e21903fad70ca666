import { updateChild } from '../../../src/services/children';
import { draftIds, dropDraft, keepDraft } from '../../../src/services/drafts';
import { addIntention, removeIntention } from '../../../src/services/intentions';
import { launch } from '../../../src/services/launch';
import { choosePhoto, saveMemory } from '../../../src/services/memories';
import { removeMilestone } from '../../../src/services/milestones';
import { createRepository } from '../../../src/store/repository';
import { createFakePhone, makeJpeg, PLATFORMS } from '../../support/fakePhone';
import {
  addChildNamed,
  backupFrom,
  familyPhone,
  keepMemory,
  long,
  onAJulyDay,
  summerOf,
} from './family';
import { childNamed, journalOn, stateOf, straysOn } from './inspect';

onAJulyDay();

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone, app, before;

  beforeEach(async () => {
    ({ phone, app } = await familyPhone(platform));
    before = journalOn(phone, app);
  });

  const afterRestart = async () => journalOn(phone, (app = await phone.start()));

  test('a write asked for while loading takes 2 s loses nothing that is stored', async () => {
    const { device, storage } = phone.boot();
    const loading = new Promise((resolve) => setTimeout(resolve, 2000));
    const getItem = (key) => loading.then(() => storage.getItem(key));
    app = launch({ device, repository: createRepository({ ...storage, getItem }) });
    const adding = addChildNamed(app, 'Noor');
    await jest.advanceTimersByTimeAsync(1999);
    expect([stateOf(app).status, phone.writes]).toEqual(['opening', []]);
    await jest.advanceTimersByTimeAsync(1);
    await adding;
    expect((await afterRestart()).children).toMatchObject([
      ...before.children,
      { firstName: 'Noor' },
    ]);
  });

  test('1,200 full-length Japanese milestones all load, behind a short pointer', async () => {
    const [first] = stateOf(app).milestones;
    const milestones = Array.from({ length: 1200 }, () => ({
      ...first,
      id: app.device.newId(),
      title: '夏'.repeat(60),
      note: '思'.repeat(500),
    }));
    expect(Buffer.byteLength(JSON.stringify(milestones))).toBeGreaterThan(2 * 1024 * 1024);
    await app.journal.change(() => ({ milestones }));
    expect(stateOf(await phone.start()).milestones).toEqual(milestones);
    expect(phone.keys()[`sunkept:${stateOf(app).journalId}:pointer`].length).toBeLessThan(700);
  });

  test('a refused edit is not persisted by a later write', async () => {
    const { device, storage } = phone.boot();
    app = launch({ device, repository: createRepository(storage) });
    phone.failWrites(/pointer/);
    await expect(addChildNamed(app, 'Noor')).rejects.toMatchObject({ key: 'errors.noSpace' });
    expect(journalOn(phone, app)).toEqual(before);
    await storage.setItem('another key', 'any value');
    expect(await afterRestart()).toEqual(before);
  });

  test('a save that a full disk refuses keeps its draft, and works once there is room', async () => {
    const save = () =>
      saveMemory(app, { ...summerOf(app, 'Marisol', 2025), memoryTitle: 'Now', memoryStory: '' });
    phone.fillDisk();
    await expect(save()).rejects.toMatchObject({ key: 'errors.noSpace' });
    expect(journalOn(phone, app)).toEqual(before);
    phone.heal();
    await save();
    const [{ summers, drafts }] = (await afterRestart()).children;
    expect([summers[2025].photo, drafts]).toEqual(['Marisol, not yet saved', {}]);
  });

  test('a story and its photo are offered again after a kill, apart from the saved memory', async () => {
    const { childId, year } = summerOf(app, 'Marisol', 2023);
    const values = { memoryStory: long('We were just about to ') };
    await keepDraft(app, { id: draftIds.memory(childId, year), childId, values });
    phone.offerPhoto(makeJpeg('a kite'));
    await choosePhoto(app, { childId, year });
    await (await phone.start()).journal.settle();
    const [marisol] = (await afterRestart()).children;
    expect(marisol.drafts['memory 2023']).toEqual({ ...values, photo: 'a kite' });
    expect(marisol.summers).toEqual(before.children[0].summers);
  });

  test('after photo A, then B, then C picked and cancelled, B is the only file', async () => {
    phone = createFakePhone({ platform });
    app = await phone.start();
    const place = { childId: await addChildNamed(app, 'Noor'), year: 2025 };
    for (const label of ['A', 'B']) await keepMemory(phone, app, place, label);
    phone.offerPhoto(makeJpeg('C'));
    await choosePhoto(app, place);
    await dropDraft(app, draftIds.memory(place.childId, place.year));
    await jest.advanceTimersByTimeAsync(1000);
    expect(journalOn(phone, app).children[0].summers[2025].photo).toBe('B');
    expect(phone.find('<photo')).toEqual([`photos/${stateOf(app).summers[0].photoPath}`]);
    expect(phone.shrunk[0]).toMatchObject({ maxEdge: 2048, quality: 0.85 });
  });

  test('a photo is found after the document folder has moved', async () => {
    phone.moveContainer();
    expect(await afterRestart()).toEqual(before);
    const { files } = app.device;
    const reader = await files.openReader(files.photos.uri(stateOf(app).summers[0].photoPath));
    expect(reader.size).toBe(makeJpeg('Marisol at the lake').length);
    expect(phone.find('file://')).toEqual([]);
  });

  test('a file that is no image gets a message, and the draft and the old photo stay', async () => {
    phone.offerPhoto('Dear diary');
    await expect(choosePhoto(app, summerOf(app, 'Marisol', 2025))).rejects.toMatchObject({
      key: 'errors.notAPhoto',
    });
    expect(straysOn(phone, app)).toEqual([]);
    expect(await afterRestart()).toEqual(before);
  });

  test('the upkeep spares a photo that is written and not yet committed', async () => {
    const { photos } = app.device.files;
    const { copyIn } = photos;
    photos.copyIn = (...what) => copyIn(...what).then(app.journal.settle);
    await keepMemory(phone, app, summerOf(app, 'Marisol', 2022), 'a kite');
    expect((await afterRestart()).children[0].summers[2022].photo).toBe('a kite');
  });

  test('Undo brings back the very record, once', async () => {
    const { intentions, milestones } = stateOf(app);
    const undos = [
      await removeIntention(app, intentions[1].id),
      await removeMilestone(app, milestones[1].id),
    ];
    expect(stateOf(app)).toMatchObject({
      intentions: [intentions[0]],
      milestones: [milestones[0]],
    });
    await Promise.all([...undos, ...undos].map((undo) => undo()));
    expect(stateOf(await phone.start())).toMatchObject({ intentions, milestones });
  });

  test('overlapping edits all count, though one among them is refused', async () => {
    const marisol = childNamed(app, 'Marisol');
    const add = (text) => addIntention(app, { childId: marisol.id, year: 2022, text });
    const results = await Promise.allSettled([
      add('Swim'),
      updateChild(app, marisol.id, { ...marisol, firstName: '' }),
      add('Camp'),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    const { intentions } = (await afterRestart()).children[0].summers[2022];
    expect(intentions.map(({ text }) => text)).toEqual(['Swim', 'Camp']);
  });

  test('a shared file that resists removal is no failed export, and goes at the next launch', async () => {
    phone.failWrites(/remove outbox/);
    expect(String(await backupFrom(phone, app))).toContain('Marisol');
    phone.heal();
    await phone.start();
    expect(phone.files('outbox')).toEqual({});
  });
});
