import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { Refusal, refusingAs } from '../utils/refusal';

/** Gives the uri of a temporary copy of the photo that the parent chooses, or null. */
export const pickPhoto = () =>
  refusingAs('errors.photoUnavailable', async () => {
    // Android's picker needs no permission, and asking would be refused: the app declares none.
    if (Platform.OS === 'ios') {
      const { granted } = await requestMediaLibraryPermissionsAsync();
      if (!granted) throw new Refusal('errors.photoDenied');
    }
    // At full quality the picker copies the file instead of decoding it.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0]?.uri ?? null;
  });
