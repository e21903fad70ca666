import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import Icon from './Icon';

export default function CheckMark({ checked }) {
  const { accent, border } = usePalette();
  const colors = checked
    ? { backgroundColor: accent, borderColor: accent }
    : { borderColor: border };
  return (
    <View style={[styles.mark, colors]}>
      {checked && <Icon name="checkmark-sharp" size={17} tone="card" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
