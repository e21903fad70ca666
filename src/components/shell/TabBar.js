import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { calendarFor } from '../../domain/calendar';
import { useJournal } from '../../hooks/useApp';
import { shownChildIn } from '../../hooks/useChild';
import { usePalette } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import { COLUMN, TOUCH } from '../../utils/tokens';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Type from '../common/Type';

/** By route name, in order. */
export const TABS = {
  index: { icon: 'grid', key: 'tabs.horizon' },
  'this-summer': { icon: 'sunny', key: 'tabs.summer', keyOnceGrown: 'tabs.pastSummer' },
  milestones: { icon: 'footsteps', key: 'tabs.milestones' },
  book: { icon: 'book', key: 'tabs.book' },
  settings: { icon: 'settings', key: 'tabs.settings' },
};

// iOS has no tab role: to VoiceOver, a tab is a button in a tab bar.
const ROLES = Platform.select({
  ios: { bar: { accessibilityRole: 'tabbar' }, tab: 'button' },
  default: { bar: { role: 'tablist' }, tab: 'tab' },
});

function useIsGrown() {
  const today = useToday();
  const birthDate = useJournal((state) => shownChildIn(state)?.birthDate);
  const hemisphere = useJournal((state) => state.settings.hemisphere);
  if (!birthDate) return false;
  const { summer, lastYear } = calendarFor(birthDate, hemisphere, today);
  return summer(lastYear).phase === 'past';
}

function Tab({ icon, label, isOpen, onPress }) {
  const tone = isOpen ? 'accent' : 'muted';
  return (
    <Tappable
      role={ROLES.tab}
      label={label}
      aria-selected={isOpen}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isOpen ? icon : `${icon}-outline`} size={23} tone={tone} />
      <Type
        kind={isOpen ? 'tabStrong' : 'tab'}
        tone={tone}
        maxFontSizeMultiplier={1.15}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Type>
    </Tappable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isGrown = useIsGrown();

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: palette.card,
          borderColor: palette.hairline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View {...ROLES.bar} collapsable={false} style={styles.tabs}>
        {state.routes.map(({ name }, position) => {
          const { icon, key, keyOnceGrown = key } = TABS[name];
          return (
            <Tab
              key={name}
              icon={icon}
              label={t(isGrown ? keyOnceGrown : key)}
              isOpen={position === state.index}
              onPress={() => navigation.navigate(name)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { letterSpacing: -0.3 },
});
