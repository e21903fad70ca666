import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRealDay } from '../../domain/days';
import { useApp } from '../../hooks/useApp';
import { usePalette } from '../../hooks/usePalette';
import { sayFailure } from '../../hooks/useSnack';
import { useWording } from '../../hooks/useWording';
import Field, { useFieldBox } from './Field';
import Icon from './Icon';
import Type from './Type';

export default function DateField({ label, value, fault, ...props }) {
  const { t } = useTranslation();
  const { DateInput } = useApp().device;
  const { longDay, tag } = useWording();
  const palette = usePalette();
  const isChosen = isRealDay(value);
  const valueText = isChosen ? longDay(value) : t('common.chooseDate');

  return (
    <Field label={label} fault={fault}>
      <DateInput
        label={label}
        value={value}
        valueText={valueText}
        locale={tag}
        onError={sayFailure}
        theme={{ dark: palette.dark, colors: palette }}
        {...props}
      >
        <View style={[useFieldBox(fault), styles.face]}>
          <Type tone={isChosen ? 'text' : 'muted'}>{valueText}</Type>
          <Icon name="calendar-outline" />
        </View>
      </DateInput>
    </Field>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: 16, paddingVertical: 13, justifyContent: 'space-between', gap: 8 },
});
