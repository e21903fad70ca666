import 'expo'; // Its globals, such as URL and TextDecoder, must exist before anything else runs.
import { getLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { routes } from './routes';
import AppProviders from './src/components/shell/AppProviders';
import { launch } from './src/services/launch';

/** The routes, with a device and a repository handed in. */
export function createApp({ device, repository }) {
  preventAutoHideAsync();
  const app = launch({ device, repository, region: getLocales()[0].regionCode });

  function Root() {
    return (
      <AppProviders app={app}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  return { app, Root };
}
