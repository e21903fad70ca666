import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLUMN, GUTTER } from '../../utils/tokens';
import RoundButton from './RoundButton';

/** Back, and the screen's own buttons at the other end. */
export default function TopBar({ children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <RoundButton icon="arrow-back" label={t('common.back')} onPress={router.back} />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...COLUMN,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: 6,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  buttons: { flexDirection: 'row', gap: 8 },
});
