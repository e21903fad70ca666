import { StyleSheet, View } from 'react-native';
import { SUMMER_COUNT } from '../../domain/limits';
import { useCalendar } from '../../hooks/useChild';
import { useLargeText } from '../../hooks/useLargeText';
import { range } from '../../utils/lists';
import SummerTile from './SummerTile';

export default function SummerGrid({ child }) {
  const calendar = useCalendar(child);
  const columns = useLargeText() ? 2 : 3;

  return (
    <View style={styles.grid}>
      {range(0, SUMMER_COUNT / columns - 1).map((row) => (
        <View key={row} style={styles.row}>
          {range(0, columns - 1).map((column) => (
            <SummerTile
              key={column}
              child={child}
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
