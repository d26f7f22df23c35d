import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getCityDate, getCityTime, toInstant} from '../../utils/cityTime';
import {type ControlledFieldProps, Field} from './Field';
import {
  DateButton,
  type DateRangeProps,
  DEFAULT_TIME,
  TimeButton,
} from './PickerButtons';

/** The user picks the wall clock in `timeZone`; the form's value is an ISO instant. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  timeZone,
  minimumDate,
  maximumDate,
  ...fieldProps
}: ControlledFieldProps<Values> & DateRangeProps) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const {label, isOptional} = fieldProps;
  const date = field.value ? getCityDate(field.value, timeZone) : null;
  const time = field.value ? getCityTime(field.value, timeZone) : null;

  function handleChange(nextDate: string | null, nextTime: string | null) {
    field.onChange(
      toInstant(
        nextDate ?? getCityDate(new Date(), timeZone),
        nextTime ?? DEFAULT_TIME,
        timeZone,
      ),
    );
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View style={styles.row}>
        <DateButton
          label={t('form.dateOf', {label})}
          value={date}
          timeZone={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          isInvalid={fieldState.invalid}
          onChange={nextDate => handleChange(nextDate, time)}
          onClear={isOptional ? () => field.onChange(null) : undefined}
          style={styles.date}
        />
        <TimeButton
          label={t('form.timeOf', {label})}
          value={time}
          isInvalid={fieldState.invalid}
          onChange={nextTime => handleChange(date, nextTime)}
          style={styles.time}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  date: {flexGrow: 1},
  time: {minWidth: 112},
});
