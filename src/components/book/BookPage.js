import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { milestoneCaption, summerCaption } from '../../domain/captions';
import { hasMemory, memoryOf } from '../../domain/memories';
import { useCalendar, useChapters, useSummerRecord } from '../../hooks/useChild';
import { usePalette } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import Icon from '../common/Icon';
import { LONG_LIST } from '../common/longList';
import Title from '../common/Title';
import Type from '../common/Type';
import MilestoneEntry from '../milestones/MilestoneEntry';
import MountedPhoto from './MountedPhoto';

// A story this short is a phrase, and stands centered under the title.
const PHRASE_LENGTH = 90;

function Opening({ summer, memory, hasMilestones }) {
  const wording = useWording();
  const palette = usePalette();
  const { memoryTitle, memoryStory, photoPath } = memory;
  const title = hasMemory(memory) ? memoryTitle : wording.t('book.untitled');

  return (
    <View style={styles.opening}>
      <Type kind="label" tone="accent" centered>
        {summerCaption(wording, summer)}
      </Type>
      {photoPath ? (
        <MountedPhoto name={photoPath} year={summer.label} />
      ) : (
        <View style={styles.sun}>
          <Icon name="sunny-outline" size={44} tone="swatch" />
        </View>
      )}
      {Boolean(title) && <Title title={title} centered />}
      {Boolean(memoryStory) && (
        <Type kind="story" centered={memoryStory.length <= PHRASE_LENGTH}>
          {memoryStory}
        </Type>
      )}
      {hasMilestones && <View style={[styles.rule, { backgroundColor: palette.tint }]} />}
    </View>
  );
}

function BookPage({ child, year }) {
  const wording = useWording();
  const summer = useCalendar(child).summer(year);
  const memory = memoryOf(useSummerRecord(child, year));
  const milestones = useChapters(child).get(year);

  const renderItem = ({ item, index }) => (
    <MilestoneEntry
      milestone={item}
      caption={milestoneCaption(wording, { birthDate: child.birthDate, date: item.date, year })}
      isLast={index === milestones.length - 1}
    />
  );

  return (
    <FlatList
      {...LONG_LIST}
      tabIndex={0}
      data={milestones}
      renderItem={renderItem}
      initialNumToRender={memory.photoPath ? 3 : 7}
      style={styles.scroller}
      contentContainerStyle={[styles.page, !memory.photoPath && !milestones && styles.spare]}
      ListHeaderComponent={
        <Opening summer={summer} memory={memory} hasMilestones={Boolean(milestones)} />
      }
    />
  );
}

export default memo(BookPage);

const styles = StyleSheet.create({
  scroller: { touchAction: 'pan-y' },
  page: { flexGrow: 1, paddingHorizontal: 22, paddingTop: 18, paddingBottom: 12 },
  spare: { justifyContent: 'center', paddingBottom: 56 },
  opening: { gap: 10, paddingBottom: 14 },
  sun: { alignItems: 'center', paddingTop: 14, paddingBottom: 4 },
  rule: { width: 40, height: 2, marginTop: 4, alignSelf: 'center' },
});
