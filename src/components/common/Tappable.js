import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { takeTap } from './taps';

const DRAG_DISTANCE = 12;

/**
 * Every control: a role, a name, and a sign that it is pressed. `selected` is for buttons. One that
 * is `draggable` moves with the pointer, so a drag can end on it, and that is no tap.
 */
export default function Tappable({
  label,
  role = 'button',
  selected,
  draggable,
  onPress,
  style,
  ...props
}) {
  const { language } = useWording();
  const downAt = useRef(undefined);

  function press(event) {
    const wasDragged = Math.abs(event?.nativeEvent?.pageX - downAt.current) > DRAG_DISTANCE;
    downAt.current = undefined;
    if (!wasDragged && takeTap(event)) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityLanguage={language}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPointerDown={draggable && ((event) => (downAt.current = event.nativeEvent.pageX))}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
