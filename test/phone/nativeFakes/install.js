// Replaces the native libraries that src/device calls. Tests steer them through ./index.js.
import { randomUUID } from 'node:crypto';
import { NativeModules, Share } from 'react-native';

import * as fileSystem from './fileSystem';
import { imageStatics, manipulator } from './images';
import { dateDialog, documentPicker, imagePicker, print, shareContent, sharing } from './sheets';
import { reset } from './state';

jest.doMock('expo-crypto', () => ({ randomUUID: () => randomUUID() }));
jest.doMock('expo-document-picker', () => documentPicker);
jest.doMock('expo-file-system', () => fileSystem);
jest.doMock('expo-image-manipulator', () => manipulator);
jest.doMock('expo-image-picker', () => imagePicker);
jest.doMock('expo-print', () => print);
jest.doMock('expo-sharing', () => sharing);
jest.doMock('expo-image', () => {
  const library = jest.requireActual('expo-image');
  Object.assign(library.Image, imageStatics);
  return library;
});

// The date picker's own JavaScript runs, and on Android it demands all four of its modules.
Object.assign(NativeModules, {
  RNCDatePicker: dateDialog,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

beforeEach(() => {
  reset();
  jest.spyOn(Share, 'share').mockImplementation(shareContent);
});
