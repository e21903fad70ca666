import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { CHILD_COLORS, COLOR_NAMES, TOUCH } from '../../utils/tokens';
import Field from '../common/Field';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

export default function ColorSwatches({ value, onChange }) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Field label={t('child.color')}>
      <View role="radiogroup" aria-label={t('child.color')} style={styles.grid}>
        {COLOR_NAMES.map((name) => (
          <Tappable
            key={name}
            role="radio"
            label={t(`child.colors.${name}`)}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={styles.cell}
          >
            <View style={[styles.ring, name === value && { borderColor: palette.accent }]}>
              <View style={[styles.swatch, { backgroundColor: CHILD_COLORS[name].swatch }]}>
                {name === value && <Icon name="checkmark-sharp" size={24} tone="ink" />}
              </View>
            </View>
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  cell: { width: '25%', borderRadius: 21 },
  ring: { padding: 2, borderWidth: 2, borderRadius: 20, borderColor: 'transparent' },
  swatch: { height: TOUCH + 6, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
