import { StyleSheet, View } from 'react-native';
import Type from './Type';

/** A section's small title, with its one action at the other end. */
export default function SectionHeading({ title, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <Type role="heading" aria-level={2} kind="label" tone="muted">
        {title}
      </Type>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
