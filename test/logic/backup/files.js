import { makeJpeg } from '../../support/fakePhone';

// Backups with only the fields that every format-1 file must have.

export const EARLIER = '2025-03-01T09:00:00.000Z';
export const LATER = '2025-04-01T09:00:00.000Z';

export const photo = (label, options) => ({
  mime: 'image/jpeg',
  data: makeJpeg(label, options).toString('base64'),
});

export const child = (id, fields) => ({
  id,
  firstName: 'Inês',
  birthDate: '2018-04-12',
  color: 'sky',
  createdAt: EARLIER,
  order: 0,
  ...fields,
});

export const summer = (id, fields) => ({
  id,
  childId: 'ines',
  index: 5,
  seasonYear: 2022,
  memoryTitle: '',
  memoryStory: '',
  photoPath: null,
  updatedAt: EARLIER,
  ...fields,
});

export const intention = (id, summerId, fields) => ({
  id,
  summerId,
  text: id,
  done: false,
  fromSuggestion: false,
  order: 0,
  createdAt: EARLIER,
  ...fields,
});

export const milestone = (id, fields) => ({
  id,
  childId: 'ines',
  date: '2019-05-02',
  title: id,
  note: '',
  createdAt: EARLIER,
  ...fields,
});

export const file = (fields) => ({
  schemaVersion: 1,
  exportedAt: LATER,
  settings: { hemisphere: 'north', language: 'system', selectedChildId: null, schemaVersion: 1 },
  children: [child('ines')],
  summers: [],
  intentions: [],
  milestones: [],
  ...fields,
});

export const family = () =>
  file({
    children: [child('ines'), child('sora', { firstName: 'そら', order: 1 })],
    summers: [
      summer('dunes', { memoryTitle: 'Dunes / 夏 😀', photo: photo('dunes ???') }),
      summer('river', { seasonYear: 2023, memoryStory: 'Cold.\n"Again!"', photo: photo('river') }),
      summer('tent', { childId: 'sora', photoPath: '../../tent.jpg', photo: photo('tent') }),
    ],
    intentions: [intention('kite', 'dunes', { done: true })],
    milestones: [milestone('steps'), milestone('word', { childId: 'sora', note: '𠮷' })],
  });
