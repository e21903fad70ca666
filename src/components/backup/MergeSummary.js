import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../common/Icon';
import SectionHeading from '../common/SectionHeading';
import Type from '../common/Type';

export default function MergeSummary({ plan }) {
  const { t } = useTranslation();
  const counted = (counts) => Object.entries(counts).filter(([, count]) => count > 0);
  const lines = [
    ...counted(plan.added).map(([kind, count]) => ['add', t(`backup.added.${kind}`, { count })]),
    ...counted(plan.updated).map(([kind, count]) => [
      'refresh',
      t(`backup.updated.${kind}`, { count }),
    ]),
  ];
  if (!lines.length) return <Type tone="muted">{t('backup.nothingNew')}</Type>;

  return (
    <View style={styles.summary}>
      <SectionHeading title={t('backup.whatMergeDoes')} />
      {lines.map(([icon, line]) => (
        <View key={line} style={styles.line}>
          <Icon name={icon} size={18} tone="accent" />
          <Type>{line}</Type>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
