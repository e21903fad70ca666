import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { createPhoneDevice } from './src/device';
import { createRepository } from './src/store/repository';

const { Root } = createApp({
  device: createPhoneDevice(),
  repository: createRepository(AsyncStorage),
});

registerRootComponent(Root);
