import { calendarFor } from '../../src/domain/calendar';
import { localDay, shiftDay } from '../../src/domain/days';
import english from '../../src/i18n/catalogs/texts/en.json';
import { created } from '../../src/services/editing';
import { FAMILY } from './family';
import { drawPicture } from './pictures';

const HEMISPHERE = 'north';

const suggestionKeyOf = (text) =>
  Object.keys(english.suggestions).find((key) => english.suggestions[key] === text) ?? null;

const intentionsOf = (summerId, { done = [], open = [] }) =>
  [...done, ...open].map((text, order) => ({
    summerId,
    text,
    done: done.includes(text),
    fromSuggestion: suggestionKeyOf(text) !== null,
    suggestionKey: suggestionKeyOf(text),
    order,
  }));

async function sampleRecords(device, keepPicture) {
  const today = localDay();
  const { currentYear } = calendarFor(shiftDay(today, -1, 'year'), HEMISPHERE, today);
  const records = { children: [], summers: [], intentions: [], milestones: [] };
  const add = (list, fields) => records[list].push(created(device, fields));

  for (const [order, { firstName, color, ...child }] of FAMILY.entries()) {
    const yearOf = (number) => currentYear - child.currentSummer + Number(number);
    add('children', { firstName, color, birthDate: `${yearOf(1)}-${child.birthday}`, order });
    const { id: childId, updatedAt } = records.children.at(-1);

    for (const [number, summer] of Object.entries(child.summers)) {
      const id = device.newId();
      records.summers.push({
        id,
        childId,
        seasonYear: yearOf(number),
        memoryTitle: summer.title ?? '',
        memoryStory: summer.story ?? '',
        photoPath: summer.picture ? await keepPicture(summer.picture) : null,
        updatedAt,
      });
      for (const intention of intentionsOf(id, summer)) add('intentions', intention);
    }

    for (const [number, monthDay, title, note = ''] of child.milestones) {
      const date = `${yearOf(number)}-${monthDay}`;
      if (date <= today) add('milestones', { childId, date, title, note });
    }
  }
  return records;
}

/** Gives a journal that has no child a made-up family, dated from today. */
export async function fillWithSample({ journal, device }) {
  await journal.opened;
  if (journal.store.getState().children.length) return;

  const lease = journal.leasePhotos();
  try {
    const records = await sampleRecords(device, async (picture) => {
      const name = await lease.newName('jpg');
      await device.files.photos.writeBase64(name, drawPicture(picture));
      return name;
    });
    await journal.change(({ settings }) => ({
      ...records,
      settings: { ...settings, hemisphere: HEMISPHERE, selectedChildId: records.children[0].id },
    }));
  } finally {
    await lease.end();
  }
}
