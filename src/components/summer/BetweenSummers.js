import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { useWording } from '../../hooks/useWording';
import { TOUCH } from '../../utils/tokens';
import Icon from '../common/Icon';
import { openSummer } from '../common/navigation';
import Tappable from '../common/Tappable';
import Type from '../common/Type';

/** Out of season: when the next summer begins, and a way back to the one just ended. */
export default function BetweenSummers({ calendar }) {
  const { t, longDay } = useWording();
  const today = useToday();
  const { start } = calendar.summer(calendar.currentYear);
  const ended = calendar.summer(calendar.currentYear - 1);
  if (today >= start) return null;

  return (
    <View>
      <Type>{t('summer.begins', { date: longDay(start) })}</Type>
      {calendar.isOpen(ended.year) && (
        <Tappable
          label={t('summer.lookBack', { year: ended.label })}
          onPress={() => openSummer(ended.year)}
          style={styles.link}
        >
          <Type kind="chip" tone="accent">
            {t('summer.lookBack', { year: ended.label })}
          </Type>
          <Icon name="chevron-forward" size={15} tone="accent" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH,
    maxWidth: '100%',
    marginTop: -6,
    marginBottom: -10,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
