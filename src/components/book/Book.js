import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findSummer, hasMemory } from '../../domain/memories';
import { useJournal } from '../../hooks/useApp';
import { useCalendar, useChapters } from '../../hooks/useChild';
import { range } from '../../utils/lists';
import { COLUMN, GUTTER } from '../../utils/tokens';
import BookControls from './BookControls';
import BookPage from './BookPage';
import PageTurner from './PageTurner';
import PrintButton from './PrintButton';

/** Open at the latest page that holds something, until the parent turns to another. */
export default function Book({ child }) {
  const calendar = useCalendar(child);
  const chapters = useChapters(child);
  const summers = useJournal((state) => state.summers);
  const [turnedTo, turnTo] = useState(null);
  const { firstYear, currentYear } = calendar;
  const years = range(firstYear, currentYear);
  const isFilled = (year) => chapters.has(year) || hasMemory(findSummer(summers, child.id, year));
  const year = calendar.isOpen(turnedTo) ? turnedTo : (years.findLast(isFilled) ?? currentYear);

  return (
    <View style={styles.book}>
      <PageTurner
        first={firstYear}
        last={currentYear}
        open={year}
        onTurn={turnTo}
        renderPage={(pageYear) => <BookPage child={child} year={pageYear} />}
      />
      <BookControls summers={years.map(calendar.summer)} open={year} onTurn={turnTo}>
        <PrintButton child={child} />
      </BookControls>
    </View>
  );
}

const styles = StyleSheet.create({
  book: { ...COLUMN, flex: 1, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8, gap: 12 },
});
