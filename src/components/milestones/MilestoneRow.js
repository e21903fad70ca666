import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { milestoneCaption } from '../../domain/captions';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import { RADIUS } from '../../utils/tokens';
import { openMilestoneForm } from '../common/navigation';
import Tappable from '../common/Tappable';
import MilestoneEntry from './MilestoneEntry';

/** One slice of a chapter's card, which opens its milestone. */
function MilestoneRow({ milestone, birthDate, isFirst, isLast }) {
  const wording = useWording();
  const palette = usePalette();
  const { id, date, title, note } = milestone;
  const caption = milestoneCaption(wording, { birthDate, date });

  return (
    <Tappable
      label={wording.list([title, caption, note].filter(Boolean))}
      onPress={() => openMilestoneForm({ id })}
      style={[
        styles.row,
        { backgroundColor: palette.card },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      <MilestoneEntry milestone={milestone} caption={caption} isLast={isLast} />
    </Tappable>
  );
}

export default memo(MilestoneRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: 18 },
  first: { paddingTop: 16, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    paddingBottom: 2,
    marginBottom: 10,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
