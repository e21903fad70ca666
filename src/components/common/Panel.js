import { useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLargeText } from '../../hooks/useTextScale';
import { usePalette } from '../../hooks/usePalette';
import { COLUMN, GUTTER, RADIUS } from '../../utils/tokens';
import Layer from './Layer';
import { takeTap } from './taps';
import Type from './Type';

const entrance = (from) => ({
  animationName: { from },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
});
const FADE = entrance({ opacity: 0 });
const RISE = entrance({ transform: [{ translateY: 40 }] });

/** The body of a sheet, or with `floating` of a dialog: a title, what scrolls, and the buttons. */
export default function Panel({ title, floating, staysOnTap, actions, onDismiss, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const moves = !useReducedMotion();
  // Large buttons would leave no room for the rest, so they scroll with it.
  const buttonsScroll = useLargeText();
  const heading = useRef(null);

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, moves && FADE]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={(event) => !staysOnTap && takeTap(event) && onDismiss()}
          style={styles.scrim}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          floating && styles.middle,
          { paddingTop: insets.top + (floating ? GUTTER : 64) },
        ]}
      >
        <Animated.View
          style={[
            styles.panel,
            { backgroundColor: palette.card },
            floating
              ? [styles.floating, { marginBottom: insets.bottom + GUTTER }]
              : { paddingBottom: insets.bottom },
            moves && RISE,
          ]}
        >
          <Layer label={title} start={heading} onDismiss={onDismiss} style={styles.layer}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Type ref={heading} role="heading" kind="heading">
                {title}
              </Type>
              {children}
              {buttonsScroll && actions}
            </ScrollView>
            {!buttonsScroll && <View style={styles.actions}>{actions}</View>}
          </Layer>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  middle: { justifyContent: 'center', paddingHorizontal: GUTTER },
  panel: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  floating: { maxWidth: 420, borderRadius: RADIUS.sheet },
  layer: { flexShrink: 1 },
  content: { paddingHorizontal: 20, paddingTop: 26, paddingBottom: 12, gap: 12 },
  actions: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 14, gap: 8 },
});
