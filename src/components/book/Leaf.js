import { StyleSheet, View } from 'react-native';
import Animated, { clamp, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { usePalette } from '../../hooks/usePalette';
import { FIXED, RADIUS } from '../../utils/tokens';

export const LEAF_SHAPE = {
  borderTopRightRadius: RADIUS.card,
  borderBottomRightRadius: RADIUS.card,
};

/** One sheet of the book, hinged at the spine. It turns as `position` passes its `page`. */
export default function Leaf({ page, position, isOpen, children }) {
  const palette = usePalette();

  const hinge = useAnimatedStyle(() => {
    const turned = position.get() - page;
    // The arc cosine keeps the free edge under the finger.
    const angle = Math.acos(1 - clamp(turned, 0, 1));
    return {
      opacity: Math.abs(turned) < 1 ? 1 : 0,
      transform: [{ perspective: 3600 }, { rotateY: `${-angle}rad` }],
    };
  });
  const shadow = useAnimatedStyle(() => ({
    // Darkest beneath another leaf, and a little as it turns from the light.
    opacity: interpolate(position.get() - page, [-1, 0, 1], [0.3, 0, 0.08], 'clamp'),
  }));

  return (
    <View
      aria-hidden={!isOpen}
      inert={!isOpen}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isOpen && styles.untouchable]}
    >
      <Animated.View
        style={[
          styles.leaf,
          { backgroundColor: palette.page, borderColor: palette.hairline },
          hinge,
        ]}
      >
        {children}
        <Animated.View style={[styles.shadow, styles.untouchable, shadow]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: {
    ...LEAF_SHAPE,
    flex: 1,
    borderWidth: 1,
    borderLeftWidth: 0,
    transformOrigin: 'left center',
    overflow: 'hidden',
  },
  shadow: { position: 'absolute', inset: 0, backgroundColor: FIXED.umber },
  untouchable: { pointerEvents: 'none' },
});
