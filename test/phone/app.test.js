import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo, AppRegistry, BackHandler, Linking, Platform } from 'react-native';
import { createApp } from '../../createApp';
import { createPhoneDevice } from '../../src/device';
import { createRepository } from '../../src/store/repository';
import { phone } from './nativeFakes';

const onIos = Platform.OS === 'ios';
const TAB = onIos ? 'button' : 'tab';

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function start(Root) {
  render(<Root />);
  await settle();
}

const startAgain = (device = createPhoneDevice()) =>
  start(createApp({ device, repository: createRepository(AsyncStorage) }).Root);

async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

async function addMaya() {
  const born = new Date(2020, 2, 10, 12);
  phone.nextDate = born;
  await tap('Add a child');
  await type('First name', 'Maya');
  await tap('Birth date');
  if (onIos) {
    const [spinner] = screen.UNSAFE_getByType(DateTimePicker).children;
    fireEvent(spinner, 'change', { nativeEvent: { timestamp: born.getTime() } });
  }
  await tap('Save');
}

async function openMemoryEditor() {
  await addMaya();
  await tap('This Summer', TAB);
  await tap('Golden memory');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2025, 6, 15, 10) });
  await AsyncStorage.clear();
});

test('the phone’s entry goes from a first run to a photo that outlasts an update', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  await start(register.mock.lastCall[1]());
  await openMemoryEditor();
  phone.nextPhoto = { width: 4032, height: 3024 };
  await tap('Choose photo');
  await type('Title', 'Lake days');
  await tap('Save');
  expect(phone.listFiles()).toEqual([
    expect.stringMatching(/^documents\/sunkept\/photos\/.+\.jpg$/),
    expect.stringMatching(/^documents\/sunkept\/safety\/.+\.json$/),
  ]);

  screen.unmount();
  phone.moveContainer();
  await startAgain();
  expect(screen.getByRole('button', { name: 'Summer 6, 2025, age 5, This summer' })).toBeVisible();
  const thumbnail = screen.UNSAFE_getByType(Image).props;
  expect(thumbnail).toMatchObject({
    enforceEarlyResizing: true,
    allowDownscaling: true,
    cachePolicy: 'memory',
  });
  expect(phone.photoAt(thumbnail.source.uri)).toMatchObject({ width: 2048, height: 1536 });

  await tap('Book', TAB);
  expect(screen.getByRole(TAB, { name: 'Book' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Maya' })).toBeSelected();
  expect(screen.getByRole('heading')).toHaveTextContent('Lake days');

  await tap('Settings', TAB);
  await tap('Export backup');
  await tap('I understand');
  expect(phone.shared).toMatchObject([{ name: 'summers-backup-2025-07-15.json' }]);
});

test('typing, and keeping its draft, draw nothing outside the form', async () => {
  const device = createPhoneDevice();
  await startAgain(device);
  await openMemoryEditor();
  phone.nextPhoto = { width: 800, height: 600 };
  await tap('Choose photo');
  await tap('Save');
  await tap('Add milestone');

  // The tile and the memory card beneath the form ask for their photo whenever they are drawn.
  const asked = jest.spyOn(device.files.photos, 'uri');
  for (const text of ['F', 'Fi', 'Fir']) await type('Title', text);
  expect(asked).not.toHaveBeenCalled();
  await tap('Save');
  expect(asked).toHaveBeenCalled();
});

test('a double tap on Export does not also agree to its notice', async () => {
  async function touch(name, timeStamp) {
    const currentTarget = screen.getByRole('button', { name });
    fireEvent.press(currentTarget, {
      currentTarget,
      timeStamp,
      nativeEvent: { pageX: 90, pageY: 400 },
    });
    await settle();
  }
  await startAgain();
  await addMaya();
  await tap('Settings', TAB);
  await touch('Export backup', 1000);
  await touch('I understand', 1180);
  expect(phone.shared).toEqual([]);
  await touch('I understand', 3000);
  expect(phone.shared).toHaveLength(1);
});

test('a field’s message is spoken', async () => {
  await startAgain();
  await tap('Add a child');
  await tap('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a first name.');
});

test('a screen that crashes gives way to a notice, and can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createPhoneDevice();
  await startAgain(device);
  await addMaya();
  const broken = jest.spyOn(device, 'DateInput').mockImplementation(() => {
    throw new Error('Broken');
  });
  await tap('Add child');
  expect(screen.getByRole('heading')).toHaveTextContent('Something went wrong');
  broken.mockRestore();
  await tap('Try again');
  expect(screen.getByRole('button', { name: 'Maya' })).toBeVisible();
  logged.mockRestore();
});

if (onIos) {
  test('a refusal of photo access is explained, with the way to the settings', async () => {
    await startAgain();
    await openMemoryEditor();
    phone.photoAccess = 'none';
    await tap('Choose photo');
    expect(screen.getByText(/^Sunkept needs access to your photos/)).toBeVisible();
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
} else {
  test('the back button asks before leaving a changed form, then closes the question', async () => {
    const listeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const pressBack = () =>
      act(async () => [...listeners].reverse().some((listener) => listener()));

    await startAgain();
    await openMemoryEditor();
    await type('Story', 'Once upon');
    await pressBack();
    expect(screen.getByRole('heading')).toHaveTextContent('Discard changes?');
    expect(screen.queryByLabelText('Story')).toBeNull();
    await pressBack();
    expect(screen.getByLabelText('Story')).toHaveDisplayValue('Once upon');
  });
}
