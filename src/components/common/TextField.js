import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import { usePalette } from '../../hooks/usePalette';
import Field, { useFieldBox } from './Field';
import { useTypeStyle } from './Type';

/** `bare` leaves the label to screen readers. Children stand inside the box, after the text. */
export default function TextField({
  label,
  bare,
  fault,
  height,
  onChange,
  onBlur,
  children,
  ...props
}) {
  const palette = usePalette();
  const textScale = useTextScale();
  const [focused, setFocused] = useState(false);

  return (
    <Field label={bare ? undefined : label} fault={fault}>
      <View style={[useFieldBox(fault, focused), styles.box, props.disabled && styles.disabled]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(fault)}
          multiline={Boolean(height)}
          autoComplete="off"
          readOnly={props.disabled}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            useTypeStyle(),
            styles.input,
            height ? [styles.tall, { minHeight: height * textScale }] : styles.oneLine,
          ]}
          {...props}
        />
        {children}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 4 },
  disabled: { opacity: 0.5 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: 16,
    paddingRight: 10,
    paddingTop: 13,
    paddingBottom: 13,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // With a line height, iOS sets one line too low and hides the words that overflow.
  oneLine: { lineHeight: undefined },
  tall: { textAlignVertical: 'top' },
});
