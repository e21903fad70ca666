import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN, GUTTER } from '../../utils/tokens';

export default function ScrollPage({ style, ...props }) {
  return <ScrollView contentContainerStyle={[styles.page, style]} {...props} />;
}

const styles = StyleSheet.create({
  page: {
    ...COLUMN,
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 14,
    gap: 12,
  },
});
