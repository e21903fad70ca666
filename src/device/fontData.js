import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/**
 * A bundled font as base64. A release build downloads nothing: iOS names the file in the app's
 * bundle, and Android copies the raw resource to the cache.
 */
export async function readFontBase64(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri).base64();
}
