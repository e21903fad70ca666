import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { phoneWith } from './phones';

// Exported by version 1.0.0. Families hold files like it, so it is never written again.
const text = readFileSync(join(__dirname, '../../fixtures/backup-format-1.json'), 'utf8');

test.each(['replace', 'merge'])('a format-1 backup opens whole by %s', async (way) => {
  const phone = await phoneWith();
  await phone[way](text);
  await phone.restart();

  const { children, summers, intentions, milestones } = JSON.parse(text);
  expect(phone.records()).toMatchObject({
    settings: { hemisphere: 'south', language: 'pt-BR', selectedChildId: children[1].id },
    children,
    summers: summers.map(({ index, photoPath, photo, ...rest }) => rest),
    intentions,
    milestones,
  });

  const hashOf = (name) => createHash('sha1').update(phone.files('photos')[name]).digest('hex');
  const names = phone.state().summers.map((summer) => summer.photoPath);
  expect(names.map((name) => name && hashOf(name) + extname(name))).toEqual([
    '163d84eada370f5072f6f04009ab7b360b0ae32a.jpg',
    '4fe299278c84022da17d3403b8ba4e4f3fcf7f9e.png',
    null,
    null,
  ]);
});

test('its preview counts every record, and the hidden summer', async () => {
  expect(await (await phoneWith()).preview(text)).toMatchObject({
    added: { children: 2, memories: 3, intentions: 2, milestones: 2 },
    hiddenMemories: 1,
  });
});
