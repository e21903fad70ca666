import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../../utils/tokens';
import Title from './Title';
import Type from './Type';

export default function PageTitle({ title, caption, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Title title={title} />
        {caption && (
          <Type kind="caption" tone="muted">
            {caption}
          </Type>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
