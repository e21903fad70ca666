import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { createApp } from '../createApp';
import { createRepository } from '../src/store/repository';
import { fillWithSample } from './sample';
import { createBrowserDevice } from './standIns';

// As on a phone, where it is the default: a tab that is not open is out of the layout.
enableScreens();

createBrowserDevice().then(async (device) => {
  const { app, Root } = createApp({ device, repository: createRepository(AsyncStorage) });
  if (new URLSearchParams(location.search).has('sample')) {
    await fillWithSample(app);
    history.replaceState(null, '', location.pathname);
  }
  registerRootComponent(Root);
});
