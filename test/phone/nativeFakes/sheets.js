import { fileOfPhoto } from './images';
import { leaveInCache, makeFolders, onIos, pathOf, readFile, state, writeFile } from './state';

const CANCELLED = { canceled: true, assets: null };

function takeChoice(name) {
  const choice = state[name];
  state[name] = null;
  if (choice instanceof Error) throw choice;
  return choice;
}

export const imagePicker = {
  async requestMediaLibraryPermissionsAsync() {
    state.permissionRequests += 1;
    // Android 12 and older refuse a permission that the manifest lacks.
    const accessPrivileges = onIos ? state.photoAccess : 'none';
    const granted = accessPrivileges !== 'none';
    return { granted, status: granted ? 'granted' : 'denied', accessPrivileges };
  },

  async launchImageLibraryAsync() {
    const photo = takeChoice('nextPhoto');
    if (photo === null) return CANCELLED;
    const uri = leaveInCache('ImagePicker', 'jpg', photo.width ? fileOfPhoto(photo) : photo);
    // The picker reports 0 × 0 for a file whose size it cannot read.
    return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
  },
};

export const documentPicker = {
  async getDocumentAsync() {
    const content = takeChoice('nextDocument');
    if (content === null) return CANCELLED;
    if (onIos) {
      const inbox = `${state.container}/tmp/app.sunkept-Inbox`;
      makeFolders(inbox);
      writeFile(`${inbox}/picked.json`, content);
    }
    const uri = leaveInCache('DocumentPicker', 'json', content);
    return { canceled: false, assets: [{ uri, mimeType: 'application/octet-stream' }] };
  },
};

/** The native module behind Android's date dialog. */
export const dateDialog = {
  async open() {
    const date = takeChoice('nextDate');
    return date
      ? { action: 'dateSetAction', timestamp: date.getTime() }
      : { action: 'dismissedAction' };
  },
};

function receive(uri, mimeType) {
  state.shared.push({ uri, name: uri.split('/').pop(), mimeType, bytes: readFile(pathOf(uri)) });
}

export const sharing = {
  isAvailableAsync: async () => true,
  shareAsync: async (uri, { mimeType } = {}) => receive(uri, mimeType),
};

/** React Native's `Share.share`, which on Android drops the file and reports success. */
export async function shareContent({ url }) {
  if (onIos) receive(url);
  return { action: 'sharedAction' };
}

export const print = {
  async printToFileAsync(options) {
    state.printed.push(options);
    return { uri: leaveInCache('Print', 'pdf', '%PDF-1.4\n%%EOF\n'), numberOfPages: 1 };
  },
};
