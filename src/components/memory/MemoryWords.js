import { StyleSheet, View } from 'react-native';
import Type from '../common/Type';

/** A memory in brief: a label, its title, and how its story starts. */
export default function MemoryWords({ label, title, story }) {
  return (
    <View style={styles.words}>
      <Type kind="label" tone="accent">
        {label}
      </Type>
      {Boolean(title) && <Type kind="heading">{title}</Type>}
      {Boolean(story) && (
        <Type kind="caption" tone="muted" numberOfLines={2}>
          {story}
        </Type>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 1 },
});
