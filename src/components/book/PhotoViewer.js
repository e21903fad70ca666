import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoShape } from '../../hooks/usePhotoShape';
import { FIXED, GUTTER } from '../../utils/tokens';
import Layer from '../common/Layer';
import Photo from '../common/Photo';
import RoundButton from '../common/RoundButton';
import { useZoom } from './useZoom';

export default function PhotoViewer({ name, label, close }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeButton = useRef(null);
  const zoom = useZoom(usePhotoShape(name).ratio);

  return (
    <Layer label={label} start={closeButton} onDismiss={close} style={styles.viewer}>
      <StatusBar style="light" />
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} onLayout={zoom.onLayout} style={styles.fill}>
          <Animated.View style={[styles.fill, zoom.style]}>
            <Photo whole name={name} label={label} fit="contain" style={styles.fill} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { top: insets.top + 10, right: insets.right + GUTTER }]}>
        <RoundButton
          icon={zoom.isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(zoom.isZoomed ? 'book.zoomOut' : 'book.zoomIn')}
          onPress={zoom.toggle}
        />
        <RoundButton ref={closeButton} icon="close" label={t('common.close')} onPress={close} />
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: FIXED.night, overflow: 'hidden' },
  fill: { flex: 1 },
  buttons: { position: 'absolute', flexDirection: 'row', gap: 8 },
});
