import * as fc from 'fast-check';
import { HEMISPHERES } from '../../src/domain/calendar';
import { MAX_LENGTH } from '../../src/domain/limits';
import { LANGUAGE_SETTINGS } from '../../src/i18n/languages';
import { range } from '../../src/utils/lists';
import { COLOR_NAMES } from '../../src/utils/tokens';
import { makeJpeg } from './fakePhone';

// Ids, names, dates and photos come from small pools, so that two journals overlap in every way.

const CHARACTERS = [...'aé夏𠮷😀"\\/{<$ \n\t\0\u2028\ufeff'];

const text = (field) =>
  fc
    .string({ unit: fc.constantFrom(...CHARACTERS), maxLength: MAX_LENGTH[field] })
    .map((typed) => typed.trim());
const filledText = (field) => text(field).filter(Boolean);
const commonText = (field) => fc.oneof(fc.constantFrom('', '', 'Lake days'), text(field));

const idFrom = (kind, count) => fc.constantFrom(...range(1, count).map((n) => `${kind}-${n}`));
const idOf = (records) => fc.constantFrom(...records.map((record) => record.id));
const instant = fc.constantFrom(...range(1, 4).map((day) => `2025-01-0${day}T12:00:00.000Z`));
const dated = { createdAt: instant, updatedAt: instant };

const record = (fields) => fc.record(fields, { noNullPrototype: true });
const listOf = (fields, maxLength) =>
  fc.uniqueArray(record(fields), { selector: ({ id }) => id, maxLength });

const photo = fc.constantFrom(
  null,
  null,
  ...['a', 'b', 'c'].map((label) => ({
    mime: 'image/jpeg',
    data: makeJpeg(label).toString('base64'),
  })),
);

const children = listOf(
  {
    id: idFrom('child', 4),
    firstName: fc.oneof(fc.constant('Maya'), fc.constant('maya'), filledText('firstName')),
    birthDate: fc.constantFrom('2020-02-29', '2020-02-29', '1999-10-05'),
    color: fc.constantFrom(...COLOR_NAMES),
    order: fc.nat(3),
    ...dated,
  },
  3,
);

const isFirstOfSeason = (summer, at, all) =>
  all.findIndex((one) => one.childId === summer.childId && one.seasonYear === summer.seasonYear) ===
  at;

const summersOf = (family) =>
  listOf(
    {
      id: idFrom('summer', 8),
      childId: idOf(family),
      seasonYear: fc.constantFrom(2010, 2021),
      memoryTitle: commonText('memoryTitle'),
      memoryStory: commonText('memoryStory'),
      updatedAt: instant,
      photo,
    },
    6,
  ).map((summers) => summers.filter(isFirstOfSeason));

const intentionsOf = (summers) =>
  listOf(
    {
      id: idFrom('intention', 10),
      summerId: idOf(summers),
      text: filledText('text'),
      done: fc.boolean(),
      fromSuggestion: fc.boolean(),
      suggestionKey: fc.constantFrom(null, 'picnic'),
      order: fc.nat(12),
      ...dated,
    },
    6,
  );

const milestonesOf = (family) =>
  listOf(
    {
      id: idFrom('milestone', 10),
      childId: idOf(family),
      date: fc.constantFrom('1998-01-01', '2021-12-31', '2024-02-29'),
      title: filledText('title'),
      note: text('note'),
      ...dated,
    },
    6,
  );

const adding = (list, owners, recordsOf) => (file) =>
  (file[owners].length ? recordsOf(file[owners]) : fc.constant([])).map((records) => ({
    ...file,
    [list]: records,
  }));

/** A valid backup, as the object that its JSON holds. */
export const backupFile = children
  .chain((family) =>
    record({
      schemaVersion: fc.constant(1),
      exportedAt: instant,
      settings: record({
        hemisphere: fc.constantFrom(...HEMISPHERES),
        language: fc.constantFrom(...LANGUAGE_SETTINGS),
        selectedChildId: family.length ? idOf(family) : fc.constant(null),
      }),
      children: fc.constant(family),
    }),
  )
  .chain(adding('summers', 'children', summersOf))
  .chain(adding('intentions', 'summers', intentionsOf))
  .chain(adding('milestones', 'children', milestonesOf));

/** What a parent may choose in the preview of merging a `backupFile`. */
export const mergeChoices = record({
  apart: fc.dictionary(idFrom('child', 4), fc.constant(true), { maxKeys: 2 }),
  kept: fc.dictionary(idFrom('summer', 8), fc.constantFrom('local', 'incoming'), { maxKeys: 6 }),
});
