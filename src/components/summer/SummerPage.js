import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCalendar, useChapters } from '../../hooks/useChild';
import { useToday } from '../../hooks/useToday';
import { useWording } from '../../hooks/useWording';
import { COLUMN, GUTTER } from '../../utils/tokens';
import Chip from '../common/Chip';
import { LONG_LIST } from '../common/longList';
import PageTitle from '../common/PageTitle';
import { openMilestoneForm } from '../common/navigation';
import SectionHeading from '../common/SectionHeading';
import MemoryCard from '../memory/MemoryCard';
import MilestoneRow from '../milestones/MilestoneRow';
import IntentionsCard from './IntentionsCard';

const clearOfKeyboard = (props) => <KeyboardAwareScrollView {...props} bottomOffset={72} />;

/** One summer: its memory, its intentions and its chapter. Children stand under the title. */
export default function SummerPage({ child, year, children }) {
  const { t, monthDay } = useWording();
  const insets = useSafeAreaInsets();
  const calendar = useCalendar(child);
  const summer = calendar.summer(year);
  const milestones = useChapters(child).get(year);
  const count = milestones?.length;
  const chapterHasBegun = calendar.chapterOf(useToday()) >= year || count > 0;

  const renderItem = useCallback(
    ({ item, index }) => (
      <MilestoneRow
        milestone={item}
        birthDate={child.birthDate}
        isFirst={index === 0}
        isLast={index === count - 1}
      />
    ),
    [child.birthDate, count],
  );

  return (
    <FlatList
      {...LONG_LIST}
      data={milestones}
      renderItem={renderItem}
      initialNumToRender={3}
      keyboardDismissMode="interactive"
      renderScrollComponent={clearOfKeyboard}
      contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + GUTTER }]}
      ListHeaderComponent={
        <View style={styles.sections}>
          <PageTitle
            title={t('summer.title', { year: summer.label })}
            caption={t('summer.span', {
              start: monthDay(summer.start),
              end: monthDay(summer.end),
              age: t('age.label', { count: summer.age }),
            })}
          />
          {children}
          <MemoryCard child={child} year={year} />
          <IntentionsCard child={child} summer={summer} />
          {chapterHasBegun && (
            <SectionHeading style={styles.chapter} title={t('summer.chapter', { year })}>
              <Chip
                icon="add"
                label={t('milestones.add')}
                onPress={() => openMilestoneForm({ year })}
              />
            </SectionHeading>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  page: { ...COLUMN, paddingHorizontal: GUTTER },
  sections: { paddingTop: 4, paddingBottom: 10, gap: 12 },
  chapter: { paddingLeft: 18 },
});
