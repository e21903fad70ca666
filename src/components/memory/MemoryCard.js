import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasMemory, memoryOf } from '../../domain/memories';
import { useSummerRecord } from '../../hooks/useChild';
import { useLargeText } from '../../hooks/useTextScale';
import { RADIUS } from '../../utils/tokens';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import Photo from '../common/Photo';
import { openMemoryForm } from '../common/navigation';
import Tappable from '../common/Tappable';
import MemoryWords from './MemoryWords';

export default function MemoryCard({ child, year }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const memory = memoryOf(useSummerRecord(child, year));
  const { memoryTitle: title, memoryStory, photoPath } = memory;

  return (
    <Tappable
      label={title ? t('memory.nameWithTitle', { title }) : t('memory.name')}
      onPress={() => openMemoryForm(year)}
      style={styles.target}
    >
      <Card style={styles.card}>
        {photoPath && <Photo name={photoPath} style={styles.photo} />}
        <View style={styles.foot}>
          {!photoPath && !largeText && <IconTile name="sunny-outline" size={56} />}
          <MemoryWords
            label={t('memory.name')}
            title={hasMemory(memory) ? title : t('memory.invitation')}
            story={memoryStory}
          />
          <Icon name="chevron-forward" size={17} />
        </View>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.card },
  card: { padding: 0, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 16 / 9 },
  foot: {
    paddingHorizontal: 18,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
});
