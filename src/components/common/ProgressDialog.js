import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePalette } from '../../hooks/usePalette';
import Button from './Button';
import Panel from './Panel';

/** `progress` is a store that holds a percentage. */
export default function ProgressDialog({ title, progress, onCancel }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const percent = useStore(progress);

  return (
    <Panel
      floating
      staysOnTap
      title={title}
      actions={<Button look="outline" label={t('common.cancel')} onPress={onCancel} />}
      onDismiss={onCancel}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: palette.tint }]}
      >
        <View style={[styles.bar, { backgroundColor: palette.accent, width: `${percent}%` }]} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, minWidth: 8, borderRadius: 4 },
});
