import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

/**
 * Opens the share sheet for a file, which keeps its own name. Gives 'closed' when the file may be
 * removed, 'handedOver' when its receiver may still be reading it, or 'unavailable'.
 *
 * iOS does not answer when the parent picks a receiver and then backs out of it, so no screen may
 * stay blocked until this settles.
 */
export async function share(uri, { mimeType }) {
  if (Platform.OS === 'ios') {
    await Share.share({ url: uri });
    return 'closed';
  }
  // On Android, React Native's `Share` drops the file and reports success.
  if (!(await isAvailableAsync())) return 'unavailable';
  await shareAsync(uri, { mimeType });
  return 'handedOver';
}
