import { View } from 'react-native';
import CheckRow from './CheckRow';

/** One of `options`, each `{value, label, detail}`. */
export default function Choices({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <CheckRow
          key={option.value}
          role="radio"
          label={option.label}
          detail={option.detail}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
