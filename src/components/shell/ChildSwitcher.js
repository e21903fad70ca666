import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { useCentered } from '../../hooks/useCentered';
import { useChildren, useShownChild } from '../../hooks/useChild';
import { sayFailure } from '../../hooks/useSnack';
import { selectChild } from '../../services/children';
import { CHILD_COLORS, COLUMN, GUTTER } from '../../utils/tokens';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import { openChildForm } from '../common/navigation';

// Even on a small phone, the next chip shows beside a long name.
const LONGEST_CHIP = 250;

export default function ChildSwitcher() {
  const { t } = useTranslation();
  const app = useApp();
  const children = useChildren();
  const shown = useShownChild();
  const { rowProps, measure } = useCentered(shown?.id);
  if (!shown) return null;

  return (
    <View style={styles.switcher}>
      <ChipRow {...rowProps}>
        {children.map(({ id, firstName, color }) => (
          <Chip
            key={id}
            label={firstName}
            maxWidth={LONGEST_CHIP}
            dot={CHILD_COLORS[color].swatch}
            selected={id === shown.id}
            onLayout={measure(id)}
            onPress={() => selectChild(app, id).catch(sayFailure)}
          />
        ))}
        <Chip look="quiet" icon="add" label={t('child.add')} onPress={openChildForm} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { ...COLUMN, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 6 },
});
