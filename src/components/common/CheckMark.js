import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import Icon from './Icon';

/** A tick, or for `oneOfMany` a dot. */
export default function CheckMark({ checked, oneOfMany }) {
  const { accent, border } = usePalette();
  const colors = checked
    ? { backgroundColor: accent, borderColor: accent }
    : { borderColor: border };
  return (
    <View style={[styles.mark, colors]}>
      {checked && (
        <Icon
          name={oneOfMany ? 'ellipse' : 'checkmark-sharp'}
          size={oneOfMany ? 12 : 17}
          tone="card"
        />
      )}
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
