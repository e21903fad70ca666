import { createContext, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS } from '../../utils/tokens';
import Announcement from './Announcement';
import Icon from './Icon';
import Type from './Type';

/** A form gives its fields a function that scrolls a view into sight. */
export const RevealContext = createContext(null);

export function useFieldBox(fault, focused) {
  const { card, danger, accent, border } = usePalette();
  const borderColor = fault ? danger : focused ? accent : border;
  return [
    styles.box,
    {
      backgroundColor: card,
      borderColor,
      outlineColor: borderColor,
      outlineWidth: focused ? 1 : 0,
    },
  ];
}

function Fault({ fault }) {
  const { t } = useTranslation();
  const reveal = useContext(RevealContext);
  const view = useRef(null);

  useEffect(() => {
    if (fault.isFirst) reveal?.(view.current);
  }, [fault, reveal]);

  return (
    <View ref={view} collapsable={false} style={styles.fault}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <Announcement kind="caption" tone="danger" message={t(fault.key, fault.values)} />
    </View>
  );
}

/** A control with its label above and its message beneath. */
export default function Field({ label, fault, children }) {
  return (
    <View style={styles.field}>
      {label && (
        <Type kind="label" tone="muted">
          {label}
        </Type>
      )}
      {children}
      {fault && <Fault fault={fault} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
  box: {
    minHeight: 52,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    outlineStyle: 'solid',
    outlineOffset: -2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fault: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
