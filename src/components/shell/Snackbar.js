import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { hush, sayEarlier, sayFailure } from '../../hooks/useSnack';
import { GUTTER, RADIUS, SHADOW, TOUCH } from '../../utils/tokens';
import Announcement from '../common/Announcement';
import Tappable from '../common/Tappable';
import Type from '../common/Type';

const SHOWN_MS = 5000;
const SHOWN_WITH_UNDO_MS = 12_000;
// Clear of the tab bar and a floating button, or of Save above the keyboard.
const ABOVE_TABS = 140;
const ABOVE_KEYBOARD = 88;

/** `atTop` keeps it off the buttons of a sheet. */
export default function Snackbar({ snack, atTop }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => state.height);
  const bottom = Math.max(insets.bottom + ABOVE_TABS, keyboard + ABOVE_KEYBOARD);

  useEffect(() => {
    const timer = setTimeout(hush, snack.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [snack]);

  // An undo that fails can be tried again.
  const undo = () => snack.undo().then(sayEarlier, (error) => sayFailure(error, snack.undo));

  return (
    <View style={[styles.place, atTop ? { top: insets.top + 8 } : { bottom }]}>
      <View style={[styles.bar, { backgroundColor: palette.text }]}>
        <View style={styles.message}>
          <Announcement tone="background" message={t(snack.key, snack.values)} />
        </View>
        {snack.undo && (
          <Tappable label={t('common.undo')} onPress={undo} style={styles.undo}>
            <Type kind="strong" tone="background" style={styles.link}>
              {t('common.undo')}
            </Type>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    borderRadius: RADIUS.field,
    paddingHorizontal: 18,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 20,
    boxShadow: SHADOW.floating,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingVertical: 13, pointerEvents: 'none' },
  undo: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
