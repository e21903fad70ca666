import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OnTopContext, OverlayContext, useOverlayStack } from '../../hooks/useOverlay';
import { usePalette } from '../../hooks/usePalette';
import { useSnack } from '../../hooks/useSnack';
import { readFrom } from '../common/readFrom';
import { lastTappedControl } from '../common/taps';
import Snackbar from './Snackbar';

function CurrentSnack({ atTop }) {
  const snack = useSnack((state) => state.snack);
  const isFocused = useIsFocused();
  return isFocused && snack ? <Snackbar snack={snack} atTop={atTop} /> : null;
}

/**
 * Around each screen: the safe area, its sheets and dialogs, and the snackbar. They are drawn here
 * and not in a Modal, because iOS jams a picker or share sheet that opens while a Modal closes.
 */
export default function ScreenFrame({ children }) {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const [stack, present] = useOverlayStack();
  const isCovered = stack.length > 0;

  useEffect(() => {
    if (!isCovered) return;
    const opener = lastTappedControl();
    return () => {
      opener?.focus?.();
      readFrom(opener);
    };
  }, [isCovered]);

  return (
    <OverlayContext value={present}>
      <View style={[styles.fill, { backgroundColor: palette.background }]}>
        <View
          aria-hidden={isCovered}
          inert={isCovered}
          collapsable={false}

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
        <CurrentSnack atTop={isCovered} />
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  waiting: { display: 'none' },
});
