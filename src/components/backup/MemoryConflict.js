import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useTextScale';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { RADIUS } from '../../utils/tokens';
import CheckMark from '../common/CheckMark';
import Photo from '../common/Photo';
import Tappable from '../common/Tappable';
import Type from '../common/Type';
import { useSummerName } from '../common/useSharing';
import MemoryWords from '../memory/MemoryWords';

const SIDES = ['local', 'incoming'];

function Version({ side, conflict, onPress }) {
  const { t, list } = useWording();
  const palette = usePalette();
  const largeText = useLargeText();
  const { memoryTitle, memoryStory, photoPath } = conflict[side];
  const photo = photoPath && <Photo thumbnail name={photoPath} style={styles.photo} />;
  const isKept = conflict.kept === side;
  const origin = t(conflict.newer === side ? `backup.newerSides.${side}` : `backup.sides.${side}`);

  return (
    <Tappable
      role="radio"
      label={list([origin, memoryTitle, memoryStory].filter(Boolean))}
      aria-checked={isKept}
      onPress={onPress}
      style={[styles.version, { borderColor: isKept ? palette.accent : palette.hairline }]}
    >
      <View style={styles.row}>
        <CheckMark checked={isKept} oneOfMany />
        <MemoryWords label={origin} title={memoryTitle} />
        {!largeText && photo}
      </View>
      {largeText && photo}
      {Boolean(memoryStory) && (
        <Type kind="caption" tone="muted">
          {memoryStory}
        </Type>
      )}
    </Tappable>
  );
}

export default function MemoryConflict({ conflict, onKeep }) {
  const { t } = useTranslation();
  const name = useSummerName()(conflict);

  return (
    <View role="radiogroup" aria-label={name} style={styles.conflict}>
      <View>
        <Type kind="strong">{name}</Type>
        <Type kind="caption" tone="muted">
          {t('backup.twoMemories')}
        </Type>
      </View>
      {SIDES.map((side) => (
        <Version key={side} side={side} conflict={conflict} onPress={() => onKeep(side)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  conflict: { gap: 8 },
  version: { padding: 12, borderWidth: 2, borderRadius: RADIUS.tile, gap: 8 },
  row: { flexDirection: 'row', gap: 12 },
  photo: { width: 76, height: 60, borderRadius: 12 },
});
