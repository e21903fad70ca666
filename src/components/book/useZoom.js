import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** Pinch, drag and double tap for a photo of width-to-height `ratio`, fitted in a measured frame. */
export function useZoom(ratio) {
  const [isZoomed, setZoomed] = useState(false);
  const frame = useSharedValue({ width: 1, height: 1 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const { gesture, toggleAt } = useMemo(() => {
    /** The nearest view that shows no more of the backdrop than it must. */
    function bounded({ scale, x, y }) {
      'worklet';
      const { width, height } = frame.get();
      const shownWidth = Math.min(width, height * ratio) * scale;
      const spareX = Math.max(0, shownWidth - width) / 2;
      const spareY = Math.max(0, shownWidth / ratio - height) / 2;
      return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
    }

    /** The view at `scale` that keeps a point of the frame where it is. */
    function scaledAround(scale, pointX, pointY) {
      'worklet';
      const now = view.get();
      const growth = scale / now.scale;
      const x = pointX - frame.get().width / 2;
      const y = pointY - frame.get().height / 2;
      return bounded({ scale, x: x + (now.x - x) * growth, y: y + (now.y - y) * growth });
    }

    function toggle(x, y) {
      'worklet';
      const scale = view.get().scale > 1 ? 1 : TAP_SCALE;
      view.set(withTiming(scaledAround(scale, x, y)));
      scheduleOnRN(setZoomed, scale > 1);
    }

    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        view.set(scaledAround(clamp(view.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
      })
      .onEnd(() => {
        scheduleOnRN(setZoomed, view.get().scale > 1);
      });
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = view.get();
        view.set(bounded({ scale, x: x + changeX, y: y + changeY }));
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) => {
        toggle(x, y);
      });

    return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), toggleAt: toggle };
  }, [frame, ratio, view]);

  return {
    gesture,
    isZoomed,
    toggle: () => toggleAt(frame.get().width / 2, frame.get().height / 2),
    onLayout: ({ nativeEvent: { layout } }) =>
      frame.set({ width: layout.width, height: layout.height }),
    style: useAnimatedStyle(() => {
      const { scale, x, y } = view.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
}
