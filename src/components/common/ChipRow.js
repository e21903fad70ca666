import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../utils/tokens';

/** A row that scrolls sideways, out to the edges of the screen. */
export default function ChipRow({ style, contentStyle, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={[styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER, gap: 8, alignItems: 'center' },
});
