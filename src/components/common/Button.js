import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import Icon from './Icon';
import Tappable from './Tappable';
import Type from './Type';

/** `look` is 'solid', 'outline' or 'plain'. */
export default function Button({ label, icon, look = 'solid', danger, style, ...props }) {
  const palette = usePalette();
  const color = danger ? 'danger' : 'text';
  const tone = look === 'solid' ? 'background' : color;

  return (
    <Tappable
      label={label}
      style={[
        styles.button,
        look === 'solid' && { backgroundColor: palette[color] },
        look === 'outline' && { borderColor: palette.hairline, borderWidth: 1 },
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Type kind="strong" tone={tone} centered>
        {label}
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    borderRadius: 27,
    paddingHorizontal: 22,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
