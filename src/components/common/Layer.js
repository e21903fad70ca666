import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { OnTopContext } from '../../hooks/useOverlay';
import { readFrom } from './readFrom';

/**
 * What every sheet, dialog and viewer shares: it holds the focus, a screen reader begins at the ref
 * `start`, and Back or Escape dismisses it.
 */
export default function Layer({ label, start, onDismiss, style, children }) {
  const isOnTop = useContext(OnTopContext);
  const layer = useRef(null);
  const takeFocus = () => layer.current?.focus();

  useBackButton(isOnTop, onDismiss);
  useEffect(() => {
    if (!isOnTop) return;
    takeFocus();
    return readFrom(start.current);
  }, [isOnTop, start]);

  // A keyboard's focus that reaches either end goes back to the start.
  const fence = <View tabIndex={0} importantForAccessibility="no" onFocus={takeFocus} />;

  return (
    <>
      {fence}
      <View
        ref={layer}
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        collapsable={false}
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
