import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { search, searchIndex } from '../../domain/search';
import { useJournal } from '../../hooks/useApp';
import { useCalendar, useChapters } from '../../hooks/useChild';
import { COLUMN, GUTTER } from '../../utils/tokens';
import { LONG_LIST } from '../common/longList';
import QuietNote from '../common/QuietNote';
import RoundButton from '../common/RoundButton';
import TextField from '../common/TextField';
import FoundMemory from './FoundMemory';
import MilestoneRow from './MilestoneRow';

const Results = memo(function Results({ child, query }) {
  const { t } = useTranslation();
  const calendar = useCalendar(child);
  const chapters = useChapters(child);
  const allSummers = useJournal((state) => state.summers);
  const index = useMemo(() => {
    const summers = allSummers.filter((summer) => summer.childId === child.id);
    return searchIndex({ summers, chapters, calendar });
  }, [allSummers, child.id, chapters, calendar]);

  const renderItem = ({ item: { memory, milestone } }) =>
    memory ? (
      <FoundMemory memory={memory} summer={calendar.summer(memory.seasonYear)} />
    ) : (
      <MilestoneRow milestone={milestone} birthDate={child.birthDate} isFirst isLast />
    );

  return (
    <FlatList
      key={query}
      {...LONG_LIST}
      initialNumToRender={6}
      data={search(index, query)}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.column}
      ListEmptyComponent={
        query.trim() ? (
          <QuietNote
            icon="search-outline"
            title={t('search.nothingTitle')}
            message={t('search.nothingBody')}
          />
        ) : null
      }
    />
  );
});

export default function JournalSearch({ child, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The field comes first; the results, and the index that they need, follow.
  const searched = useDeferredValue(query, null);

  return (
    <>
      <View style={[styles.column, styles.field]}>
        <TextField
          bare
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          label={t('search.name')}
          placeholder={t('search.hint')}
          value={query}
          onChange={setQuery}
        >
          <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
        </TextField>
      </View>
      {searched !== null && <Results child={child} query={searched} />}
    </>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, paddingHorizontal: GUTTER },
  field: { paddingTop: 4, paddingBottom: 12 },
});
