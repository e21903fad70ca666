import 'expo'; // Its globals, such as URL and TextDecoder, must exist before anything else runs.
import { getLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { enableScreens } from 'react-native-screens';
import AppProviders from './src/components/shell/AppProviders';
import { launch } from './src/services/launch';

/** The routes, with a device and a repository handed in. */
export function createApp({ device, repository }) {
  preventAutoHideAsync();
  enableScreens();
  const app = launch({ device, repository, region: getLocales()[0].regionCode });
  const routes = require.context('./app', true, /\.js$/);

  function Root() {
    return (
      <AppProviders app={app}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  return { app, Root };
}
