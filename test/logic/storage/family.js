import { exportBackup } from '../../../src/services/backup/exportBackup';
import { openBackup } from '../../../src/services/backup/importBackup';
import { addChild } from '../../../src/services/children';
import { draftIds, keepDraft } from '../../../src/services/drafts';
import { addIntention } from '../../../src/services/intentions';
import { choosePhoto, saveMemory } from '../../../src/services/memories';
import { saveMilestone } from '../../../src/services/milestones';
import { createFakePhone, makeJpeg } from '../../support/fakePhone';
import { childNamed, imageOf, loadImage } from './inspect';

/** Stops the clock, so that the upkeep runs only when a test asks for it. */
export function onAJulyDay() {
  jest.useFakeTimers({ now: new Date(2025, 6, 15, 12) });
  afterEach(() => jest.clearAllTimers());
}

/** Long enough for iOS to give its document a file. */
export const long = (words) => `${words} ${'夏の思い出🌻'.repeat(160)}`;

export const addChildNamed = (app, firstName) =>
  addChild(app, { firstName, birthDate: '2020-03-10', color: 'sky' });

export const summerOf = (app, name, year) => ({ childId: childNamed(app, name).id, year });

export async function keepMemory(phone, app, place, label) {
  phone.offerPhoto(makeJpeg(label));
  await choosePhoto(app, place);
  await saveMemory(app, { ...place, memoryTitle: label, memoryStory: long(label) });
}

/** A child with one of everything. Each text and each photo holds the child's name. */
export async function raise(phone, app, name) {
  const childId = await addChildNamed(app, name);
  await keepMemory(phone, app, { childId, year: 2023 }, `${name} at the lake`);
  await keepMemory(phone, app, { childId, year: 2024 }, `${name} by the sea`);
  await addIntention(app, { childId, year: 2025, text: `${name} picks berries` });
  await saveMilestone(app, { childId, date: '2021-02-02', title: `${name} walks`, note: name });
  phone.offerPhoto(makeJpeg(`${name}, not yet saved`));
  await choosePhoto(app, { childId, year: 2025 });
  const values = { memoryStory: long(`${name}, half written`) };
  await keepDraft(app, { id: draftIds.memory(childId, 2025), childId, values });
}

let familyImage;

/** A phone that holds Marisol and Teodoro, always under the same ids. */
export async function familyPhone(platform) {
  if (!familyImage) {
    const phone = createFakePhone({ platform });
    const app = await phone.start();
    for (const name of ['Marisol', 'Teodoro']) await raise(phone, app, name);
    await app.journal.settle();
    familyImage = imageOf(phone);
  }
  const phone = loadImage(createFakePhone({ platform }), familyImage);
  return { phone, app: await phone.start() };
}

export async function backupFrom(phone, app) {
  await exportBackup(app);
  return phone.shared.at(-1).bytes;
}

export async function backupOfAnotherFamily() {
  const phone = createFakePhone();
  const app = await phone.start();
  await raise(phone, app, 'Kenji');
  return backupFrom(phone, app);
}

export function pickBackup(phone, app, bytes) {
  phone.offerDocument(bytes);
  return app.device.pickDocument();
}

export async function importBackup(app, uri, apply) {
  const backup = await openBackup(app, uri);
  try {
    await apply(app, backup);
  } finally {
    await backup.close();
  }
}
