import { StyleSheet } from 'react-native';
import Card from './Card';
import SectionHeading from './SectionHeading';
import Type from './Type';

export default function MenuGroup({ title, note, children }) {
  return (
    <Card style={styles.group}>
      {title && <SectionHeading title={title} style={styles.text} />}
      {children}
      {note && (
        <Type kind="caption" tone="muted" style={styles.text}>
          {note}
        </Type>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 12 },
  text: { paddingVertical: 5 },
});
