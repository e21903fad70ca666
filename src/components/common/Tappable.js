import { Pressable, StyleSheet } from 'react-native';

/** Every control: a role, a name, and a sign that it is pressed. `selected` is for buttons. */
export default function Tappable({ label, role = 'button', selected, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
