import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SHADOW } from '../../utils/tokens';

export default function Card({ style, ...props }) {
  const palette = usePalette();
  return <View style={[styles.card, { backgroundColor: palette.card }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: 18, boxShadow: SHADOW.card },
});
