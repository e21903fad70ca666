import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { FIXED, FONTS } from '../../utils/tokens';

// [font, size, line height]
const SCALE = {
  title: ['serifStrong', 27, 36],
  heading: ['serifStrong', 20, 28],
  badge: ['serifStrong', 14, 20],
  numeral: ['serif', 20, 26],
  story: ['serif', 17, 27],
  body: ['sans', 16, 23],
  strong: ['sansStrong', 16, 22],
  chip: ['sansStrong', 14, 20],
  label: ['sansStrong', 13, 18],
  caption: ['sans', 13, 19],
  small: ['sans', 12, 16],
  smallStrong: ['sansStrong', 12, 16],
  tab: ['sans', 11, 14],
  tabStrong: ['sansStrong', 11, 14],
};

/** The style of a kind of text. `tone` names a color of the palette, or a fixed one. */
export function useTypeStyle(kind = 'body', tone = 'text') {
  const palette = usePalette();
  const faces = useWording().language === 'ja' ? systemFaces : ownFaces;
  return [faces[kind], { color: palette[tone] ?? FIXED[tone] }];
}

export default function Type({ kind, tone, centered, style, ...props }) {
  return (
    <Text
      accessibilityLanguage={useWording().language}
      style={[useTypeStyle(kind, tone), styles.text, centered && styles.centered, style]}
      {...props}
    />
  );
}

const facesWith = (faceOf) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(SCALE).map(([kind, [font, fontSize, lineHeight]]) => [
        kind,
        { fontSize, lineHeight, ...faceOf(font) },
      ]),
    ),
  );

const ownFaces = facesWith((font) => ({ fontFamily: FONTS[font] }));
const systemFaces = facesWith((font) => ({ fontWeight: font.endsWith('Strong') ? '600' : '400' }));

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
