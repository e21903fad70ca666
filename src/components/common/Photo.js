import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import Icon from './Icon';

const WHERE_FACES_ARE = { top: '35%', left: '50%' };

/**
 * A kept photo, held at the size that it is shown unless `whole` asks for every pixel. A `thumbnail`
 * is never even decoded at full size, which on iOS costs some sharpness. No photo is cached on disk,
 * where it would outlive its deletion. With no `label` it is decoration.
 */
export default function Photo({ name, label, fit = 'cover', whole, thumbnail, onSize, style }) {
  const { t } = useTranslation();
  const uri = useApp().device.files.photos.uri(name);
  const [failedUri, setFailedUri] = useState();

  if (uri === failedUri) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('memory.photoMissing')}
        style={[styles.frame, style]}
      >
        <Icon name="image-outline" size={28} tone="muted" />
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={{ uri }}
        accessible={Boolean(label)}
        accessibilityLabel={label ?? ''}
        contentFit={fit}
        contentPosition={fit === 'cover' ? WHERE_FACES_ARE : 'center'}
        cachePolicy="memory"
        allowDownscaling={!whole}
        enforceEarlyResizing={thumbnail}
        onLoad={onSize && (({ source }) => onSize(source))}
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
