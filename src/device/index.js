import { randomUUID } from 'expo-crypto';
import { Linking, useWindowDimensions } from 'react-native';

import { DateInput } from './DateInput';
import { files } from './files';
import { readFontBase64 } from './fontData';
import { clearInbox } from './leftovers';
import { photos } from './photos';
import { pickDocument } from './pickDocument';
import { printToFile } from './printToFile';
import { share } from './share';

const useTextScale = () => useWindowDimensions().fontScale;

/** Everything that the app asks of the phone. docs/phone-checks.md lists the native calls. */
export function createPhoneDevice() {
  return {
    newId: randomUUID,
    files,
    photos,
    pickDocument: () => pickDocument().finally(clearInbox),
    share,
    printToFile,
    readFontBase64,
    openSettings: () => Linking.openSettings(),
    useTextScale,
    DateInput,
  };
}
