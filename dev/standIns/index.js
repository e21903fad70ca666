import { randomUUID } from 'expo-crypto';

import { photos } from '../../src/device/photos';
import { pickDocument } from '../../src/device/pickDocument';
import { DateInput } from './DateInput';
import { openFiles } from './files';
import { readFontBase64 } from './fontData';
import { applyTextScale } from './textScale';

async function download(uri, { name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return 'handedOver';
}

/** A page cannot write a PDF, so this gives no file and opens the browser's print dialog. */
async function printInNewTab({ html }) {
  const page = new Blob([html], { type: 'text/html;charset=utf-8' });
  const tab = window.open(URL.createObjectURL(page));
  if (!tab) throw new Error('The browser blocked the new tab.');
  tab.addEventListener('load', () => tab.document.fonts.ready.then(() => tab.print()));
  return null;
}

/** What `createPhoneDevice` gives, for a browser. The pickers and the resizing are the phone's. */
export async function createBrowserDevice() {
  const textScale = applyTextScale();
  return {
    newId: randomUUID,
    files: await openFiles(),
    photos,
    pickDocument,
    share: download,
    printToFile: printInNewTab,
    readFontBase64,
    openSettings: async () => window.alert('On a phone, this opens the system settings.'),
    useTextScale: () => textScale,
    DateInput,
  };
}
