import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCentered } from '../../hooks/useCentered';
import { usePalette } from '../../hooks/usePalette';
import { TOUCH } from '../../utils/tokens';
import ChipRow from '../common/ChipRow';
import RoundButton from '../common/RoundButton';
import Tappable from '../common/Tappable';
import Type from '../common/Type';

/** Previous, the row of years, next, and then its children. */
export default function BookControls({ summers, open, onTurn, children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { rowProps, measure } = useCentered(open);

  return (
    <View style={styles.controls}>
      <RoundButton
        icon="chevron-back"
        label={t('book.previous')}
        disabled={open === summers[0].year}
        onPress={() => onTurn(open - 1)}
      />
      <ChipRow {...rowProps} style={styles.years} contentStyle={styles.yearsContent}>
        {summers.map(({ year, label }) => (
          <Tappable
            key={year}
            label={label}
            selected={year === open}
            onLayout={measure(year)}
            onPress={() => onTurn(year)}
            style={[styles.year, year === open && { backgroundColor: palette.tint }]}
          >
            <Type
              kind={year === open ? 'label' : 'caption'}
              tone={year === open ? 'accent' : 'muted'}
            >
              {label}
            </Type>
          </Tappable>
        ))}
      </ChipRow>
      <RoundButton
        icon="chevron-forward"
        label={t('book.next')}
        disabled={open === summers.at(-1).year}
        onPress={() => onTurn(open + 1)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  years: { flexGrow: 1, flexShrink: 1, flexBasis: 0, marginHorizontal: 0 },
  yearsContent: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 0, gap: 0 },
  year: {
    minHeight: TOUCH,
    minWidth: 69,
    paddingHorizontal: 7,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
