import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { TOUCH } from '../../utils/tokens';
import Icon from './Icon';
import Tappable from './Tappable';
import Type from './Type';

// [fill, border, text]
const LOOKS = {
  card: ['card', 'hairline', 'text'],
  quiet: [null, 'hairline', 'muted'],
  tinted: ['tint', 'tint', 'accent'],
  selected: ['swatch', 'swatch', 'ink'],
};

/** A pill. A selected one shows a tick for its `dot` or `icon`; one with no `onPress` is a label. */
export default function Chip({ label, icon, dot, look = 'card', selected, maxWidth, ...props }) {
  const palette = usePalette();
  const [fill, border, tone] = LOOKS[selected ? 'selected' : look];
  const style = [
    styles.chip,
    { backgroundColor: palette[fill], borderColor: palette[border] },
    maxWidth && { maxWidth },
  ];
  const glyph = selected ? 'checkmark-sharp' : icon;
  const face = (
    <>
      {glyph && <Icon name={glyph} size={16} tone={tone} />}
      {!glyph && dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
      <Type kind="chip" tone={tone} numberOfLines={maxWidth && 1}>
        {label}
      </Type>
    </>
  );

  if (!props.onPress) return <View style={style}>{face}</View>;
  return (
    <Tappable label={label} selected={selected} style={style} {...props}>
      {face}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    maxWidth: '100%',
    borderRadius: 28,
    borderWidth: 1,
    paddingHorizontal: 15,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  dot: { width: 12, height: 12, margin: 2, borderRadius: 6 },
});
