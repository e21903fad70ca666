import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { TOUCH } from '../../utils/tokens';
import Icon from './Icon';
import Tappable from './Tappable';

export default function RoundButton({ icon, size, tone, ...props }) {
  const palette = usePalette();
  return (
    <Tappable style={[styles.button, { backgroundColor: palette.card }]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
