import { StyleSheet, View } from 'react-native';
import CheckMark from './CheckMark';
import Tappable from './Tappable';
import Type from './Type';

export default function CheckRow({ label, detail, checked, role = 'checkbox', onPress }) {
  return (
    <Tappable
      role={role}
      label={label}
      accessibilityHint={detail}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      <CheckMark checked={checked} oneOfMany={role === 'radio'} />
      <View style={styles.words}>
        <Type>{label}</Type>
        {detail && (
          <Type kind="caption" tone="muted">
            {detail}
          </Type>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
