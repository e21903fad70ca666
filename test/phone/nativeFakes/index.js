import { pictureIn } from './images';
import { cacheFolder, documentFolder, newContainer, pathOf, readFile, state } from './state';

function moveContainer() {
  const [from, to] = [state.container, newContainer()];
  const moved = (path) => path.replace(from, to);
  state.container = to;
  state.folders = new Set([...state.folders].map(moved));
  state.files = new Map([...state.files].map(([path, bytes]) => [moved(path), bytes]));
}

const shorten = (path) =>
  path
    .replace(documentFolder(), 'documents')
    .replace(cacheFolder(), 'cache')
    .replace(`${state.container}/`, '');

/**
 * The faked phone, new before each test.
 *
 * Set: `nextPhoto` (`{width, height, label?, isAnimated?}`, a file's content, or an Error),
 * `nextDocument` (content or an Error), `nextDate` (a Date, for Android's dialog), `photoAccess`
 * ('all', 'limited' or 'none') and `diskFull`. A picker with nothing set is cancelled.
 *
 * Read: `shared` (`{uri, name, mimeType, bytes}`), `printed` (expo-print's options),
 * `permissionRequests`, `largestDecode` (pixels) and `unreleased` (handles and native images).
 */
export const phone = Object.assign(state, {
  /** Every file of the app, as `documents/…`, `cache/…` or `tmp/…` on both platforms. */
  listFiles: () => [...state.files.keys()].map(shorten).sort(),
  photoAt: (uri) => pictureIn(readFile(pathOf(uri))),
  /** Gives the app's folders a new path, as an update can. */
  moveContainer,
});
