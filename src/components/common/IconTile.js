import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import Icon from './Icon';

export default function IconTile({ name, size = 36 }) {
  const palette = usePalette();
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: palette.tint }]}>
      <Icon name={name} size={Math.round(size * 0.52)} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
