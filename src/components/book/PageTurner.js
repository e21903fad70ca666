import { useDeferredValue, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '../../hooks/usePalette';
import { range } from '../../utils/lists';
import Leaf, { LEAF_SHAPE } from './Leaf';

const SETTLE = { duration: 380, easing: Easing.inOut(Easing.quad) };
// The share of a page's width that a drag must cover, with a flick's follow-through, to turn it.
const TURNING_POINT = 0.25;
const FOLLOW_THROUGH_SECONDS = 0.15;

/**
 * Pages `first` to `last`, of which the `open` one and its two neighbours are mounted. `position`
 * is the page number as a fraction, and lives on the UI thread.
 */
export default function PageTurner({ first, last, open, onTurn, renderPage }) {
  const palette = usePalette();
  const isStill = useReducedMotion();
  const position = useSharedValue(open);
  const target = useSharedValue(open);
  const width = useSharedValue(1);
  // New neighbours are mounted after the open page has been shown.
  const settled = useDeferredValue(open, -Infinity);
  const mounted = range(Math.max(first, open - 1), Math.min(last, open + 1)).filter(
    (page) => page === open || Math.abs(page - settled) <= 1,
  );

  useLayoutEffect(() => {
    const distance = Math.abs(open - target.get());
    if (distance === 0) return;
    target.set(open);
    position.set(distance === 1 ? withTiming(open, SETTLE) : open);
  }, [open, position, target]);

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-12, 12])
        .failOffsetY([-16, 16])
        .onUpdate(({ translationX }) => {
          if (isStill) return;
          position.set(
            clamp(target.get() + clamp(-translationX / width.get(), -1, 1), first, last),
          );
        })
        .onEnd(({ translationX, velocityX }, isComplete) => {
          const reach = -(translationX + velocityX * FOLLOW_THROUGH_SECONDS) / width.get();
          const turns = isComplete && Math.abs(reach) > TURNING_POINT && reach * translationX < 0;
          const page = clamp(target.get() + (turns ? Math.sign(reach) : 0), first, last);
          target.set(page);
          position.set(withTiming(page, { ...SETTLE, easing: Easing.out(Easing.cubic) }));
          scheduleOnRN(onTurn, page);
        }),
    [first, last, isStill, onTurn, position, target, width],
  );

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width || 1)}
        style={styles.block}
      >
        <View style={[styles.edges, { backgroundColor: palette.hairline }]} />
        {mounted.reverse().map((page) => (
          <Leaf key={page} page={page} position={position} isOpen={page === open}>
            {renderPage(page)}
          </Leaf>
        ))}
        <View style={[styles.spine, { backgroundColor: palette.swatch }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, marginLeft: 6, marginRight: 4 },
  edges: { ...LEAF_SHAPE, position: 'absolute', top: 6, left: 0, right: -4, bottom: -4 },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -6,
    width: 6,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
  },
});
