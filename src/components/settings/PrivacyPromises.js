import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Type from '../common/Type';

const ICONS = {
  local: 'phone-portrait-outline',
  cloud: 'cloud-offline-outline',
  loss: 'archive-outline',
  sharing: 'share-outline',
  photos: 'image-outline',
  deleting: 'trash-outline',
};

export default function PrivacyPromises() {
  const { t } = useTranslation();
  return Object.entries(ICONS).map(([part, icon]) => (
    <Card key={part} style={styles.promise}>
      <View style={styles.heading}>
        <IconTile name={icon} />
        <Type role="heading" aria-level={2} kind="strong">
          {t(`privacy.parts.${part}.title`)}
        </Type>
      </View>
      <Type tone="muted">{t(`privacy.parts.${part}.body`)}</Type>
    </Card>
  ));
}

const styles = StyleSheet.create({
  promise: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
