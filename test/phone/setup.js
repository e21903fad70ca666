import 'react-native-gesture-handler/jestSetup';
import './nativeFakes/install';

// The fakes that these libraries ship of their own native halves.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// A build gives the app its URL scheme, and lists the folder of routes.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `sunkept://${path}`,
}));
jest.mock('../../routes', () => {
  const names = require('node:fs').readdirSync('app', { recursive: true });
  const keys = names
    .filter((name) => name.endsWith('.js'))
    .map((name) => `./${name.replaceAll('\\', '/')}`);
  return { routes: Object.assign((key) => require(`../../app/${key}`), { keys: () => keys }) };
});

// As on Hermes.
delete Intl.PluralRules;
