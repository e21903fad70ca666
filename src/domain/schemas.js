import * as v from 'valibot';
import { LANGUAGE_SETTINGS } from '../i18n/languages';
import { COLOR_NAMES } from '../utils/tokens';
import { HEMISPHERES } from './calendar';
import { isRealDay } from './days';
import { MAX_LENGTH } from './limits';

/** The format of the store, the safety copy and backups. */
export const SCHEMA_VERSION = 1;

export const isNewerFormat = (document) => document?.schemaVersion > SCHEMA_VERSION;

// A rule's message is the translation key that a form shows at the field.
const text = (field) =>
  v.pipe(v.string(), v.trim(), v.maxCodePoints(MAX_LENGTH[field], 'errors.tooLong'));
const requiredText = (field, message) => v.pipe(text(field), v.nonEmpty(message));

const Id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));
const Order = v.pipe(v.number(), v.integer());
const Day = v.pipe(v.string('errors.dateMissing'), v.check(isRealDay, 'errors.dateMissing'));
const FileName = v.pipe(v.string(), v.regex(/^[\w-]+\.(jpg|png)$/));

export const Instant = v.pipe(
  v.string(),
  v.check(
    (value) =>
      value[10] === 'T' && isRealDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value)),
    'errors.dateMissing',
  ),
);

/** The fields that a parent fills in. */
export const FIELDS = {
  child: {
    firstName: requiredText('firstName', 'errors.nameMissing'),
    birthDate: Day,
    color: v.picklist(COLOR_NAMES),
  },
  memory: { memoryTitle: text('memoryTitle'), memoryStory: text('memoryStory') },
  intention: { text: requiredText('text', 'errors.textMissing') },
  dedication: { dedication: text('dedication') },
  milestone: { date: Day, title: requiredText('title', 'errors.titleMissing'), note: text('note') },
};

/** A record that knows when it was made and last changed. Lacking the one, the other stands in. */
const dated = (entries) =>
  v.pipe(
    v.object({ id: Id, ...entries, createdAt: Instant, updatedAt: v.nullish(Instant) }),
    v.transform((record) =>
      record.updatedAt ? record : { ...record, updatedAt: record.createdAt },
    ),
  );

export const Settings = v.object({
  hemisphere: v.picklist(HEMISPHERES),
  language: v.picklist(LANGUAGE_SETTINGS),
  selectedChildId: v.nullish(Id, null),
});

/** One record of each list that makes up a family's journal. */
export const RECORD_SCHEMAS = {
  children: dated({
    ...FIELDS.child,
    order: Order,
    // The ids that this child has in journals that were merged into this one.
    joinedIds: v.optional(v.array(Id)),
  }),
  summers: v.object({
    id: Id,
    childId: Id,
    seasonYear: v.pipe(v.number(), v.integer(), v.minValue(999), v.maxValue(3018)),
    ...FIELDS.memory,
    photoPath: v.nullable(FileName),
    updatedAt: Instant,
  }),
  intentions: dated({
    summerId: Id,
    ...FIELDS.intention,
    done: v.boolean(),
    fromSuggestion: v.boolean(),
    suggestionKey: v.nullish(Id, null),
    order: Order,
  }),
  milestones: dated({ childId: Id, ...FIELDS.milestone }),
};

export const RECORD_LISTS = Object.keys(RECORD_SCHEMAS);

/** One entry of each stored list. The last two never leave the phone. */
export const STORED_SCHEMAS = {
  ...RECORD_SCHEMAS,
  drafts: v.object({
    id: v.string(),
    childId: Id,
    values: v.record(v.string(), v.nullable(v.string())),
  }),
  // The ids of set-aside journals that the parent restored or erased.
  adopted: Id,
};
