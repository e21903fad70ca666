import { getDocumentAsync } from 'expo-document-picker';

/** Gives the uri of a temporary copy of the file that the parent chooses, or null. */
export async function pickDocument() {
  // Any type, because a backup that came by mail or chat is often no longer labelled as JSON.
  const { assets } = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: true,
    base64: false,
  });
  return assets?.[0]?.uri ?? null;
}
