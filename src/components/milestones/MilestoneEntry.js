import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import Type from '../common/Type';

/** A milestone on its thread. */
function MilestoneEntry({ milestone: { title, note }, caption, isLast }) {
  const palette = usePalette();

  return (
    <View style={styles.entry}>
      <View style={[styles.dot, { backgroundColor: palette.swatch }]} />
      {!isLast && <View style={[styles.thread, { backgroundColor: palette.tint }]} />}
      <Type kind="caption" tone="muted">
        {caption}
      </Type>
      <Type kind="strong">{title}</Type>
      {Boolean(note) && <Type tone="muted">{note}</Type>}
    </View>
  );
}

export default memo(MilestoneEntry);

const styles = StyleSheet.create({
  entry: { paddingLeft: 22, paddingBottom: 14 },
  dot: { position: 'absolute', left: 0, top: 5, width: 10, height: 10, borderRadius: 5 },
  thread: { position: 'absolute', left: 4, top: 20, bottom: 0, width: 2 },
});
