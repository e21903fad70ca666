import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { OnTopContext } from '../../hooks/useOverlay';

/** What every sheet, dialog and viewer shares: it holds the focus, and Back or Escape dismisses it. */
export default function Layer({ label, onDismiss, style, children }) {
  const isOnTop = useContext(OnTopContext);
  const layer = useRef(null);
  const takeFocus = () => layer.current?.focus();
  const onBack = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    if (!isOnTop) return;
    takeFocus();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => subscription.remove();
  }, [isOnTop]);

  // A keyboard's focus that reaches either end goes back to the start.
  const fence = <View tabIndex={0} importantForAccessibility="no" onFocus={takeFocus} />;

  return (
    <>
      {fence}
      <View
        ref={layer}
        role="dialog"
        aria-modal
        aria-label={label}
        tabIndex={-1}
        onAccessibilityEscape={() => onDismiss()}
        onKeyDownCapture={({ nativeEvent }) => {
          if (nativeEvent.key === 'Escape' && !nativeEvent.isComposing) onDismiss();
        }}
        style={[styles.layer, style]}
      >
        {children}
      </View>
      {fence}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { outlineStyle: 'solid', outlineWidth: 0 },
});
