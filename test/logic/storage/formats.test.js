import { addIntention } from '../../../src/services/intentions';
import { restoreSetAside } from '../../../src/services/recovery';
import format1 from '../../fixtures/store-format-1.json';
import { createFakePhone, PLATFORMS } from '../../support/fakePhone';
import { onAJulyDay, summerOf } from './family';
import { journalOn, loadImage, stateOf, straysOn } from './inspect';

onAJulyDay();

// A fixture stands for what is on parents' phones. It is never written again.
function phoneWith({ keys, safety, photos }, platform) {
  const files = [
    ...Object.entries(safety).map(([name, text]) => [`safety/${name}`, text]),
    ...Object.entries(photos).map(([name, data]) => [
      `photos/${name}`,
      Buffer.from(data, 'base64'),
    ]),
  ];
  return loadImage(createFakePhone({ platform }), { keys, files: Object.fromEntries(files) });
}

const photosShown = (phone, app) =>
  journalOn(phone, app)
    .children.flatMap(({ summers, drafts }) => Object.values({ ...summers, ...drafts }))
    .flatMap(({ photo }) => photo ?? []);

describe.each(PLATFORMS)('a store of format 1, on %s', (platform) => {
  test('opens whole, with its hidden summer, its draft and every photo', async () => {
    const phone = phoneWith(format1, platform);
    const app = await phone.start();
    await app.journal.settle();
    expect(stateOf(app)).toMatchObject({ ...format1.records, status: 'ready', setAside: [] });
    expect(photosShown(phone, app)).toEqual(['hidden', 'beach', 'fireworks', 'draft']);
    expect(straysOn(phone, app)).toEqual([]);
  });

  test('takes an edit and keeps the rest', async () => {
    const phone = phoneWith(format1, platform);
    const app = await phone.start();
    await addIntention(app, { ...summerOf(app, 'João', 2025), text: 'Nadar' });
    const intentions = [...format1.records.intentions, { text: 'Nadar' }];
    expect(stateOf(await phone.start())).toMatchObject({ ...format1.records, intentions });
  });

  test('is restored from its safety copy alone', async () => {
    const phone = phoneWith({ ...format1, keys: {} }, platform);
    const app = await phone.start();
    await restoreSetAside(app);
    expect(stateOf(app)).toMatchObject({ ...format1.records, drafts: [] });
    expect(photosShown(phone, app)).toEqual(['hidden', 'beach', 'fireworks']);
  });
});
