import { StyleSheet, View } from 'react-native';
import { hasMemory } from '../../domain/memories';
import { useSummerRecord } from '../../hooks/useChild';
import { useTextScale } from '../../hooks/useTextScale';
import { usePalette } from '../../hooks/usePalette';
import { say } from '../../hooks/useSnack';
import { useWording } from '../../hooks/useWording';
import { FIXED, RADIUS } from '../../utils/tokens';
import Icon from '../common/Icon';
import Photo from '../common/Photo';
import { openSummer } from '../common/navigation';
import Tappable from '../common/Tappable';
import Type from '../common/Type';

const HEIGHT = 84;
const BADGE = 24;
const RING_GAP = 4;

function Corner({ phase, hasWordsOnly }) {
  const { t } = useWording();
  const palette = usePalette();
  if (phase === 'current') {
    return (
      <View style={[styles.flag, { backgroundColor: palette.accent }]}>
        <Type kind="tabStrong" tone="card" style={styles.tight}>
          {t('horizon.current')}
        </Type>
      </View>
    );
  }
  if (phase === 'future') {
    return (
      <Type kind="small" tone="muted" style={styles.corner}>
        {t('horizon.future')}
      </Type>
    );
  }
  return (
    hasWordsOnly && (
      <View style={styles.corner}>
        <Icon name="bookmark" size={14} tone="accent" />
      </View>
    )
  );
}

export default function SummerTile({ child, summer, isNarrow }) {
  const { t, longDay } = useWording();
  const palette = usePalette();
  const scale = useTextScale();
  const { year, index, label, age, phase, start } = summer;
  const record = useSummerRecord(child, year);
  const isFuture = phase === 'future';
  const photo = isFuture ? null : record?.photoPath;
  const tone = photo ? 'paper' : isFuture ? 'muted' : 'accent';

  return (
    <Tappable
      label={t(`horizon.tile.${phase}`, {
        index,
        year: label,
        age: t('age.spoken', { count: age }),
      })}
      onPress={() =>
        isFuture ? say('horizon.notYet', { values: { date: longDay(start) } }) : openSummer(year)
      }
      style={[styles.tile, { minHeight: HEIGHT * scale }]}
    >
      {phase === 'current' && <View style={[styles.ring, { borderColor: palette.accent }]} />}
      <View
        style={[
          styles.face,
          isFuture
            ? [styles.outlined, { borderColor: palette.hairline }]
            : { backgroundColor: palette.tint },
        ]}
      >
        {photo && <Photo thumbnail name={photo} style={StyleSheet.absoluteFill} />}
        <View style={styles.top}>
          {photo ? (
            <View style={styles.badgePlace}>
              <Type
                kind="badge"
                tone="ink"
                centered
                style={[styles.badge, { minWidth: BADGE * scale }]}
              >
                {index}
              </Type>
            </View>
          ) : (
            <Type kind="numeral" tone={tone} style={styles.numeral}>
              {index}
            </Type>
          )}
          <Corner phase={phase} hasWordsOnly={!photo && hasMemory(record)} />
        </View>
        <View style={[styles.foot, isNarrow && styles.stacked, photo && styles.shaded]}>
          <Type kind="smallStrong" tone={tone} style={styles.tight}>
            {label}
          </Type>
          <Type kind="small" tone={tone} style={styles.tight}>
            {age === 0 ? t('horizon.underOne') : t('age.label', { count: age })}
          </Type>
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: RADIUS.tile },
  ring: {
    position: 'absolute',
    inset: -RING_GAP,
    borderRadius: RADIUS.tile + RING_GAP,
    borderWidth: 2.5,
  },
  face: {
    flexGrow: 1,

    borderRadius: RADIUS.tile,
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  outlined: { borderWidth: 1 },
  // Yoga mirrors vertical margins under wrap-reverse, so what stands here uses padding.
  top: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'flex-end' },
  numeral: { paddingLeft: 10, paddingTop: 8 },
  badgePlace: { paddingLeft: 7, paddingTop: 7 },
  badge: {
    paddingVertical: 2,
    paddingHorizontal: 4,
    borderRadius: BADGE,
    backgroundColor: FIXED.paper,
    overflow: 'hidden',
  },
  corner: {
    marginLeft: 'auto',
    paddingLeft: 4,
    paddingRight: 9,
    paddingTop: 12,
    textAlign: 'right',
  },
  flag: {
    maxWidth: '100%',
    marginLeft: 'auto',
    paddingLeft: 7,
    paddingRight: 8,
    paddingVertical: 4,
    borderBottomLeftRadius: 12,
  },
  foot: {
    paddingHorizontal: 8,
    paddingTop: 5,
    paddingBottom: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 2,
  },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', paddingTop: 3, paddingBottom: 6 },
  shaded: { backgroundColor: FIXED.shade },
  tight: { letterSpacing: -0.3 },
});
