import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { usePhotoShape } from '../../hooks/usePhotoShape';
import { RADIUS } from '../../utils/tokens';
import Announcement from '../common/Announcement';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import Photo from '../common/Photo';
import Tappable from '../common/Tappable';
import Type from '../common/Type';

export default function PhotoChooser({ photo, label, isPreparing, onChoose, onRemove }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { ratio, onSize } = usePhotoShape(photo);
  const well = [styles.well, { backgroundColor: palette.tint }];

  if (isPreparing) {
    return (
      <View style={well}>
        <ActivityIndicator aria-hidden color={palette.accent} />
        <Announcement kind="chip" tone="accent" centered message={t('memory.preparingPhoto')} />
      </View>
    );
  }
  if (!photo) {
    return (
      <Tappable label={t('memory.choosePhoto')} onPress={onChoose} style={well}>
        <Icon name="image-outline" size={36} tone="accent" />
        <Type kind="strong" tone="accent" centered>
          {t('memory.choosePhoto')}
        </Type>
      </Tappable>
    );
  }
  return (
    <View style={styles.chosen}>
      <Photo
        name={photo}
        label={label}
        fit="contain"
        onSize={onSize}
        style={[
          styles.photo,
          { aspectRatio: Math.max(ratio, 1.25), backgroundColor: palette.tint },
        ]}
      />
      <View style={styles.buttons}>
        <Chip icon="image-outline" label={t('memory.changePhoto')} onPress={onChoose} />
        <Chip icon="trash-outline" label={t('memory.removePhoto')} onPress={onRemove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    minHeight: 200,
    padding: 16,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  chosen: { gap: 8 },
  photo: { width: '100%', borderRadius: RADIUS.card },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
