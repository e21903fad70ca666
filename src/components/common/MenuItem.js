import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useTextScale';
import Icon from './Icon';
import IconTile from './IconTile';
import Tappable from './Tappable';
import Type from './Type';

export default function MenuItem({ icon, label, value, ...props }) {
  const largeText = useLargeText();
  return (
    <Tappable label={label} accessibilityValue={{ text: value }} style={styles.item} {...props}>
      {!largeText && <IconTile name={icon} />}
      <View style={styles.words}>
        <Type>{label}</Type>
        {Boolean(value) && (
          <Type kind="caption" tone="muted">
            {value}
          </Type>
        )}
      </View>
      <Icon name="chevron-forward" size={17} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: 48, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
