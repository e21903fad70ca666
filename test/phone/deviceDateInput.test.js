import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform, Text } from 'react-native';

import { DateInput } from '../../src/device/DateInput';
import { phone } from './nativeFakes';

const onIos = Platform.OS === 'ios';
const THEME = { dark: false, colors: { text: '#1F1B17', card: '#FFFFFF', accent: '#A83A25' } };

const field = () => screen.getByRole('button', { name: 'Date' });

/** Opens the picker, and chooses `picked` or nothing. Gives what it showed and what it reported. */
async function operate(days, picked) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');
  phone.nextDate = picked;

  const reported = [];
  render(
    <DateInput
      label="Date"
      valueText="In words"
      locale="en"
      theme={THEME}
      onChange={(day) => reported.push(day)}
      {...days}
    >
      <Text>In words</Text>
    </DateInput>,
  );
  await act(async () => fireEvent.press(field()));
  if (!onIos) return { shown: openDialog.mock.lastCall[0], reported };

  const spinner = screen.UNSAFE_getByType(DateTimePicker);
  if (picked)
    fireEvent(spinner.children[0], 'change', { nativeEvent: { timestamp: picked.getTime() } });
  return { shown: spinner.props, reported };
}

beforeEach(jest.clearAllMocks);

const RANGE = { min: '2020-03-10', max: '2025-07-15' };

test('the field says its value, and puts the keyboard away', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await operate({ ...RANGE, value: '2021-02-02' });
  expect(field()).toHaveAccessibilityValue({ text: 'In words' });
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('for a baby born today, the picker opens and today is accepted', async () => {
  const today = '2025-07-15';
  const { shown, reported } = await operate(
    { min: today, max: today, value: today },
    new Date(2025, 6, 15, 9),
  );
  expect(shown).toMatchObject({
    minimumDate: new Date(2025, 6, 15),
    value: new Date(2025, 6, 15, 12),
    maximumDate: new Date(2025, 6, 15, 23, 59, 59, 999),
  });
  expect(reported).toEqual([today]);
});

test('the picker opens when the birth date is still tomorrow in this time zone', async () => {
  const { shown } = await operate({ min: '2025-07-16', max: '2025-07-15', value: '2025-07-16' });
  expect(shown.value).toEqual(new Date(2025, 6, 15, 12));
});

test.each([0, 23])('a day picked at %i o’clock is that local day', async (hour) => {
  const { reported } = await operate({ ...RANGE, value: '2021-02-02' }, new Date(2023, 0, 1, hour));
  expect(reported).toEqual(['2023-01-01']);
});

test.each([
  ['2001-05-05', new Date(2020, 2, 10, 12)],
  ['2030-05-05', new Date(2025, 6, 15, 12)],
])('the stored day %s opens on the nearest allowed one, and stays', async (value, nearest) => {
  const { shown, reported } = await operate({ ...RANGE, value });
  expect(shown.value).toEqual(nearest);
  expect(reported).toEqual([]);
});

if (onIos) {
  test('an empty field takes the day that the spinner shows, and a second tap closes it', async () => {
    const { reported } = await operate({ ...RANGE, value: null });
    fireEvent.press(field());
    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
    expect(reported).toEqual([RANGE.max]);
  });
} else {
  test('a birth date starts with its year, and stays empty when the dialog is dismissed', async () => {
    const { shown, reported } = await operate({ ...RANGE, value: null, startWithYear: true });
    expect(shown.startOnYearSelection).toBe(true);
    expect(reported).toEqual([]);
  });
}
