import { useState } from 'react';
import { View } from 'react-native';

/** The browser's date field, laid over the face and unseen until it has the focus. */
export function DateInput({ label, value, min, max, onChange, theme, children }) {
  const [focused, setFocused] = useState(false);

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value || null)}
        onClick={(event) => event.target.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...overlay,
          opacity: focused ? 1 : 0,
          color: theme.colors.text,
          backgroundColor: theme.colors.card,
          border: `2px solid ${theme.colors.accent}`,
          colorScheme: theme.dark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}

const overlay = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: '0 15px',
  borderRadius: 16,
  outline: 'none',
  cursor: 'pointer',
  fontFamily: 'WorkSans_400Regular, sans-serif',
  fontSize: 'calc(16px * var(--text-scale, 1))',
};
