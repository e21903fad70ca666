import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SUMMER_COUNT } from '../../domain/limits';
import { useCalendar } from '../../hooks/useChild';
import { useTextScale } from '../../hooks/useTextScale';
import { range } from '../../utils/lists';
import { COLUMN } from '../../utils/tokens';
import SummerTile from './SummerTile';

// Widths of the screen and of one column, in points at the usual text size.
const FITS_THREE_TILES = 280;
const FITS_YEAR_BESIDE_AGE = 112;
const FITS_SEASON_BESIDE_AGE = 129;

export default function SummerGrid({ child }) {
  const calendar = useCalendar(child);
  const width = Math.min(useWindowDimensions().width, COLUMN.maxWidth) / useTextScale();
  const columns = width < FITS_THREE_TILES ? 2 : 3;
  const spansTwoYears = calendar.summer(calendar.firstYear).label.length > 4;
  const isNarrow =
    width / columns < (spansTwoYears ? FITS_SEASON_BESIDE_AGE : FITS_YEAR_BESIDE_AGE);

  return (
    <View style={styles.grid}>
      {range(0, SUMMER_COUNT / columns - 1).map((row) => (
        <View key={row} style={styles.row}>
          {range(0, columns - 1).map((column) => (
            <SummerTile
              key={column}
              child={child}
              isNarrow={isNarrow}
              summer={calendar.summer(calendar.firstYear + row * columns + column)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: 8 },
  row: { flexGrow: 1, flexDirection: 'row', gap: 8 },
});
