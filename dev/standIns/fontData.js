import { Asset } from 'expo-asset';

export async function readFontBase64(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer()).toBase64();
}
