import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOverlay } from '../../hooks/useOverlay';
import { usePhotoShape } from '../../hooks/usePhotoShape';
import { clamp } from '../../utils/lists';
import { FIXED, SHADOW } from '../../utils/tokens';
import Photo from '../common/Photo';
import Tappable from '../common/Tappable';
import PhotoViewer from './PhotoViewer';

/** The whole photo as a print stuck on the page. A tap opens it full screen. */
export default function MountedPhoto({ name, year }) {
  const { t } = useTranslation();
  const present = useOverlay();
  const { ratio, onSize } = usePhotoShape(name);
  const aspectRatio = clamp(ratio, 0.45, 6);

  return (
    <Tappable
      draggable
      label={t('book.openPhoto', { year })}
      onPress={() => present(PhotoViewer, { name, label: t('memory.photo', { year }) })}
      style={[styles.print, { width: `${Math.min(1, aspectRatio * 1.05) * 100}%` }]}
    >
      <Photo name={name} fit="contain" onSize={onSize} style={{ aspectRatio }} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  print: {
    alignSelf: 'center',
    marginVertical: 4,
    padding: 7,
    backgroundColor: FIXED.paper,
    boxShadow: SHADOW.print,
    transform: [{ rotate: '-1.2deg' }],
  },
});
