import * as v from 'valibot';
import { InvalidFields, Refusal } from '../utils/refusal';
import { earliestBirthDate } from './calendar';
import { MAX_LENGTH } from './limits';
import { FIELDS } from './schemas';

// Each `read…Form` returns the values as they are to be stored, or throws InvalidFields.
function read(entries, values) {
  const { issues, output } = v.safeParse(v.object(entries), values, { abortPipeEarly: true });
  if (!issues) return output;
  const refusals = issues.map(({ message, path: [{ key }] }) => [
    key,
    new Refusal(message, { values: { max: MAX_LENGTH[key] } }),
  ]);
  throw new InvalidFields(Object.fromEntries(refusals));
}

/** Limits bind a date being entered or changed, never the one that is `stored`. */
const entered = (schema, { stored, earliest, tooEarly, today }) =>
  v.pipe(
    schema,
    v.check((day) => day === stored || day >= earliest, tooEarly),
    v.check((day) => day === stored || day <= today, 'errors.dateInFuture'),
  );

export function readChildForm(values, { stored, today }) {
  const birthDate = entered(FIELDS.child.birthDate, {
    stored: stored?.birthDate,
    earliest: earliestBirthDate(today),
    tooEarly: 'errors.birthTooEarly',
    today,
  });
  return read({ ...FIELDS.child, birthDate }, values);
}

export function readMilestoneForm(values, { stored, birthDate, today }) {
  const date = entered(FIELDS.milestone.date, {
    stored: stored?.date,
    earliest: birthDate,
    tooEarly: 'errors.dateBeforeBirth',
    today,
  });
  return read({ ...FIELDS.milestone, date }, values);
}

export const readMemoryForm = (values) => read(FIELDS.memory, values);

export const readIntentionForm = (values) => read(FIELDS.intention, values);

export const readDedicationForm = (values) => read(FIELDS.dedication, values);

// Keyboards differ in which apostrophe they type.
const plainName = (name) => name.trim().toLowerCase().normalize('NFC').replace(/[‘’]/g, "'");

export const isSameName = (a, b) => plainName(a) === plainName(b);
