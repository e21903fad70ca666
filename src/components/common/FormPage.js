import { router } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLargeText } from '../../hooks/useTextScale';
import { usePalette } from '../../hooks/usePalette';
import { COLUMN, GUTTER, TOUCH } from '../../utils/tokens';
import Button from './Button';
import { RevealContext } from './Field';
import Tappable from './Tappable';
import Type from './Type';

// Room under the caret for the Save button and a field's message.
const CARET_CLEARANCE = 130;
// Room above a message for the field that it is about.
const FAULT_HEADROOM = 150;

/** A form's frame: Cancel and the title, fields that stay clear of the keyboard, and Save. */
export default function FormPage({ title, isBusy, onSave, children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const largeText = useLargeText();
  const scroller = useRef(null);
  const fields = useRef(null);

  const reveal = useCallback((view) => {
    view.measureLayout(fields.current, (_, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - FAULT_HEADROOM) }),
    );
  }, []);

  const heading = (
    <Type role="heading" kind="heading" centered={!largeText} style={!largeText && styles.title}>
      {title}
    </Type>
  );

  return (
    <>
      <View style={styles.header}>
        <Tappable label={t('common.cancel')} onPress={router.back} style={styles.side}>
          <Type tone="accent">{t('common.cancel')}</Type>
        </Tappable>
        {!largeText && heading}
        <View style={styles.balance} />
      </View>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={fields} collapsable={false} style={styles.fields}>
          {largeText && heading}
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          style={[
            styles.footer,
            { backgroundColor: palette.background, paddingBottom: insets.bottom + 14 },
          ]}
        >
          <Button label={t('common.save')} disabled={isBusy} onPress={onSave} />
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  side: { minHeight: TOUCH, minWidth: 66, justifyContent: 'center' },
  title: { flexGrow: 1 },
  balance: { flexGrow: 1000, maxWidth: 66 },
  fields: { ...COLUMN, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 96, gap: 16 },
  footer: { ...COLUMN, paddingHorizontal: GUTTER, paddingTop: 10 },
});
