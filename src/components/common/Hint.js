import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS } from '../../utils/tokens';
import Icon from './Icon';
import Type from './Type';

export default function Hint({ icon, message }) {
  const palette = usePalette();
  return (
    <View style={[styles.hint, { backgroundColor: palette.tint }]}>
      <Icon name={icon} tone="accent" />
      <Type kind="caption" tone="accent">
        {message}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    borderRadius: RADIUS.field,
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
