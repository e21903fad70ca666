import { Image, StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useTextScale';
import IconTile from './IconTile';
import Type from './Type';

/** Fills a screen that has nothing else to show. With no `icon`, it bears the app's mark. */
export default function QuietNote({ icon, title, message, children }) {
  const isModest = useLargeText() || icon;
  return (
    <View style={styles.note}>
      {icon ? (
        <IconTile name={icon} size={64} />
      ) : (
        <Image
          aria-hidden
          source={require('../../../assets/mark.png')}
          resizeMode="contain"
          style={styles.mark}
        />
      )}
      <Type
        role="heading"
        kind={isModest ? 'heading' : 'title'}
        centered
        style={!isModest && styles.title}
      >
        {title}
      </Type>
      <Type tone="muted" centered>
        {message}
      </Type>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 310,
    paddingVertical: 24,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  title: { paddingHorizontal: 16 },
  mark: { width: 170, height: 130 },
  action: { alignSelf: 'stretch', marginTop: 6, gap: 12 },
});
