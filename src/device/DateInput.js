import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';

import { localDay } from '../domain/days';
import { clamp } from '../utils/lists';

// Every day has a noon, whereas a change of clocks can skip its midnight.
const noonOf = (day) => dayjs(`${day}T12:00`);

/**
 * Makes `children`, the face of a date field, open the system's date picker: a dialog on Android,
 * a spinner beneath the face on iOS. `value`, `min` and `max` are calendar days (YYYY-MM-DD).
 */
export function DateInput({
  label,
  value,
  valueText,
  min,
  max,
  onChange,
  onError,
  locale,
  startWithYear,
  theme,
  children,
}) {
  const [spinning, setSpinning] = useState(false);

  // The picker throws on crossed limits, as when a birth date is still tomorrow in this zone.
  const earliest = min < max ? min : max;
  const shownDay = clamp(value ?? max, earliest, max);
  const picker = {
    mode: 'date',
    value: noonOf(shownDay).toDate(),
    minimumDate: noonOf(earliest).startOf('day').toDate(),
    maximumDate: noonOf(max).endOf('day').toDate(),
    onValueChange: (_event, date) => onChange(localDay(date)),
  };

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...picker, startOnYearSelection: !!startWithYear, onError });
      return;
    }
    // The spinner says nothing about the day that it opens on.
    if (!spinning && !value) onChange(shownDay);
    setSpinning(!spinning);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        aria-expanded={Platform.OS === 'ios' ? spinning : undefined}
        onPress={handlePress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {spinning && (
        <DateTimePicker
          {...picker}
          display="spinner"
          locale={locale}
          themeVariant={theme.dark ? 'dark' : 'light'}
          textColor={theme.colors.text}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  spinner: { alignSelf: 'center' },
});
