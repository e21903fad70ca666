import { StyleSheet } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { RADIUS } from '../../utils/tokens';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Photo from '../common/Photo';
import { openSummer } from '../common/navigation';
import Tappable from '../common/Tappable';
import MemoryWords from '../memory/MemoryWords';

const THUMBNAIL = 56;

export default function FoundMemory({ memory: { memoryTitle, memoryStory, photoPath }, summer }) {
  const { t, list } = useWording();
  const name = t('summer.title', { year: summer.label });

  return (
    <Tappable
      label={list([memoryTitle || memoryStory, t('memory.name'), name])}
      onPress={() => openSummer(summer.year)}
      style={styles.target}
    >
      <Card style={styles.card}>
        {photoPath ? (
          <Photo thumbnail name={photoPath} style={styles.photo} />
        ) : (
          <IconTile name="sunny-outline" size={THUMBNAIL} />
        )}
        <MemoryWords label={name} title={memoryTitle} story={memoryStory} />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: 10, borderRadius: RADIUS.card },
  card: { flexDirection: 'row', gap: 14 },
  photo: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: RADIUS.field },
});
