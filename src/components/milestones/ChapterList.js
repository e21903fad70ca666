import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCalendar, useChapters } from '../../hooks/useChild';
import { useLargeText } from '../../hooks/useTextScale';
import { COLUMN, GUTTER, SHADOW } from '../../utils/tokens';
import Button from '../common/Button';
import { LONG_LIST } from '../common/longList';
import PageTitle from '../common/PageTitle';
import QuietNote from '../common/QuietNote';
import RoundButton from '../common/RoundButton';
import { openMilestoneForm } from '../common/navigation';
import Type from '../common/Type';
import MilestoneRow from './MilestoneRow';

function ChapterHeading({ year, index }) {
  const { t } = useTranslation();
  return (
    <View accessible role="heading" aria-level={2} style={styles.heading}>
      <Type kind="heading">{year}</Type>
      <Type kind="caption" tone="muted">
        {t('summer.number', { index })}
      </Type>
    </View>
  );
}

/** Newest first: each chapter's year, then its milestones. */
const rowsOf = (chapters) =>
  [...chapters].flatMap(([year, milestones]) => [...milestones, year]).reverse();

const isMilestone = (row) => typeof row === 'object';
const keyOf = (row) => (isMilestone(row) ? row.id : `chapter ${row}`);

export default function ChapterList({ child, onSearch }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const { firstYear } = useCalendar(child);
  const chapters = useChapters(child);
  const rows = useMemo(() => rowsOf(chapters), [chapters]);

  const renderItem = useCallback(
    ({ item, index }) =>
      isMilestone(item) ? (
        <MilestoneRow
          milestone={item}
          birthDate={child.birthDate}
          isFirst={!isMilestone(rows[index - 1])}
          isLast={!isMilestone(rows[index + 1])}
        />
      ) : (
        <ChapterHeading year={item} index={item - firstYear + 1} />
      ),
    [rows, child.birthDate, firstYear],
  );

  // In large text, a floating button would cover too much of the list.
  const addButton = (
    <Button
      icon="add"
      label={t('milestones.add')}
      onPress={openMilestoneForm}
      style={largeText ? styles.inline : styles.floating}
    />
  );

  return (
    <View style={styles.page}>
      <FlatList
        {...LONG_LIST}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderItem}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <PageTitle title={t('milestones.title')}>
              <RoundButton icon="search-outline" label={t('search.name')} onPress={onSearch} />
            </PageTitle>
            {largeText && addButton}
          </>
        }
        ListEmptyComponent={
          <QuietNote
            icon="footsteps-outline"
            title={t('milestones.emptyTitle')}
            message={t('milestones.emptyBody')}
          />
        }
      />
      {!largeText && addButton}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...COLUMN, flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 80 },
  heading: {
    paddingHorizontal: 4,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  inline: { marginVertical: 8 },
  floating: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    maxWidth: '90%',
    boxShadow: SHADOW.floating,
  },
});
