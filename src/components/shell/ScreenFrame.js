import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OnTopContext, OverlayContext, useOverlayStack } from '../../hooks/useOverlay';
import { usePalette } from '../../hooks/usePalette';
import { useSnack } from '../../hooks/useSnack';
import Snackbar from './Snackbar';

function CurrentSnack() {
  const snack = useSnack((state) => state.snack);
  const isFocused = useIsFocused();
  return isFocused && snack ? <Snackbar snack={snack} /> : null;
}

/**
 * Around each screen: the safe area, its sheets and dialogs, and the snackbar. They are drawn here
 * and not in a Modal, because iOS jams a picker or share sheet that opens while a Modal closes.
 */
export default function ScreenFrame({ children }) {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const [stack, push] = useOverlayStack();
  const isCovered = stack.length > 0;
  const focused = useRef(null);
  const opener = useRef(null);

  const present = useCallback(
    (Component, props) => {
      // Giving the focus back to a field would raise the keyboard over a form that may be closing.
      if (!Keyboard.isVisible()) opener.current = focused.current ?? opener.current;
      return push(Component, props);
    },
    [push],
  );

  useEffect(() => {
    if (isCovered) return;
    opener.current?.focus?.();
    opener.current = null;
  }, [isCovered]);

  return (
    <OverlayContext value={present}>
      <View style={[styles.fill, { backgroundColor: palette.background }]}>
        <View
          aria-hidden={isCovered}
          inert={isCovered}
          collapsable={false}
          onFocus={(event) => (focused.current = event.target)}
          onBlur={() => (focused.current = null)}
          style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
          {children}
        </View>
        {stack.map(({ id, Component, props, close }) => (
          <View
            key={id}
            style={[StyleSheet.absoluteFill, id !== stack.at(-1).id && styles.waiting]}
          >
            <OnTopContext value={id === stack.at(-1).id}>
              <Component {...props} close={close} />
            </OnTopContext>
          </View>
        ))}
        <CurrentSnack />
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  waiting: { display: 'none' },
});
