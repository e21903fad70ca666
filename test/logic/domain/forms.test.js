import {
  isSameName,
  readChildForm,
  readIntentionForm,
  readMemoryForm,
  readMilestoneForm,
} from '../../../src/domain/forms';

const today = '2025-07-15';
const CHILD = { firstName: 'Ana', birthDate: '2020-03-10', color: 'sky' };

const child = (values, stored) => readChildForm({ ...CHILD, ...values }, { today, stored });
const memory = (values) => readMemoryForm({ memoryTitle: '', memoryStory: '', ...values });
const milestone = (values, stored) =>
  readMilestoneForm(
    { date: today, title: 'Steps', note: '', ...values },
    { today, stored, birthDate: CHILD.birthDate },
  );

function messages(read) {
  try {
    read();
    return {};
  } catch ({ fields }) {
    return Object.fromEntries(Object.entries(fields).map(([field, { key }]) => [field, key]));
  }
}

describe.each([
  ['firstName', 40, child, 'errors.nameMissing'],
  ['text', 80, readIntentionForm, 'errors.textMissing'],
  ['memoryTitle', 60, memory, undefined],
  ['memoryStory', 2000, memory, undefined],
  ['title', 60, milestone, 'errors.titleMissing'],
  ['note', 500, milestone, undefined],
])('%s, of at most %i characters', (field, max, read, whenBlank) => {
  test.each(['a', '𠮷'])('counts each %s as one, after trimming', (character) => {
    const longest = character.repeat(max);
    expect(read({ [field]: `\u3000 ${longest}\n` })[field]).toBe(longest);
    expect(messages(() => read({ [field]: longest + character }))).toEqual({
      [field]: 'errors.tooLong',
    });
  });

  test(whenBlank ? 'is required' : 'may be blank', () => {
    expect(messages(() => read({ [field]: ' \u3000\n' }))[field]).toBe(whenBlank);
  });

  test('keeps markup and placeholders as they were typed', () => {
    const text = "D'Arcy <b>{{name}}</b> $t(x)";
    expect(read({ [field]: text })[field]).toBe(text);
  });
});

test.each([
  ['2025-07-15', undefined],
  ['2025-07-16', 'errors.dateInFuture'],
  ['2007-07-15', undefined],
  ['2007-07-14', 'errors.birthTooEarly'],
  ['2023-02-30', 'errors.dateMissing'],
  [null, 'errors.dateMissing'],
])('the birth date %s gets the message %s', (birthDate, message) => {
  expect(messages(() => child({ birthDate })).birthDate).toBe(message);
});

test.each([
  ['2020-03-09', 'errors.dateBeforeBirth'],
  ['2020-03-10', undefined],
  ['2025-07-15', undefined],
  ['2025-07-16', 'errors.dateInFuture'],
])('the milestone date %s gets the message %s, unless it is the stored one', (date, message) => {
  expect(messages(() => milestone({ date })).date).toBe(message);
  expect(milestone({ date }, { date }).date).toBe(date);
});

test('every field at fault gets its own message', () => {
  expect(messages(() => milestone({ title: '', note: 'x'.repeat(501) }))).toEqual({
    title: 'errors.titleMissing',
    note: 'errors.tooLong',
  });
});

test.each([
  ['joa\u0303o ', 'João', true],
  [' ÉLOÏSE', 'E\u0301loi\u0308se', true],
  ['d’arcy', "D'Arcy", true],
  ['か\u3099く', 'がく', true],
  ['Joao', 'João', false],
  ['', 'João', false],
])('typing %j for %j is accepted: %s', (typed, name, accepted) => {
  expect(isSameName(typed, name)).toBe(accepted);
});
