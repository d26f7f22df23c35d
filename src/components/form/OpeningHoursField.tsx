import {useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {useCityClock} from '../../api/useCityClock';
import {useHoursText} from '../../i18n/useHoursText';
import {useLanguage} from '../../i18n/useLanguage';
import {createStyles} from '../../theme/createStyles';
import {formatDate} from '../../utils/cityTime';
import {
  DAYS_FROM_MONDAY,
  getWeeklyIntervals,
  type OpeningHours,
} from '../../utils/openingHours';
import {IconButton} from '../IconButton';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {DateHoursSheet} from './DateHoursSheet';
import {DayHoursSheet} from './DayHoursSheet';
import {type ControlledFieldProps, Field} from './Field';

/** The sheets apply only valid intervals, so the value needs no further check. */
export const openingHoursSchema = z.custom<OpeningHours>();

/** The form's value is an `OpeningHours`; start it with `EMPTY_OPENING_HOURS`. */
export function OpeningHoursField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: ControlledFieldProps<Values>) {
  const {t} = useTranslation('hours');
  const styles = useStyles();
  const language = useLanguage();
  const {getDayName, formatIntervals} = useHoursText();
  const {date: today, timeZone} = useCityClock();
  const {field, fieldState} = useController({control, name});
  const [editedDay, setEditedDay] = useState<number | null>(null);
  const [editedOverride, setEditedOverride] = useState<{
    date: string | null;
  } | null>(null);
  const hours: OpeningHours = field.value;
  const isUnknown = hours.weekly.length === 0;

  function removeOverride(date: string) {
    field.onChange({
      ...hours,
      overrides: hours.overrides.filter(override => override.date !== date),
    });
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View style={styles.groups}>
        <ListGroup footnote={isUnknown ? t('editor.unknownHint') : undefined}>
          {DAYS_FROM_MONDAY.map(day => (
            <ListRow
              key={day}
              title={getDayName(day)}
              value={
                isUnknown
                  ? t('editor.notSet')
                  : formatIntervals(getWeeklyIntervals(hours, day))
              }
              onPress={() => setEditedDay(day)}
            />
          ))}
        </ListGroup>
        <ListGroup>
          {hours.overrides
            .filter(({date}) => date >= today)
            .map(({date, intervals}) => {
              const dateText = formatDate(
                date,
                'weekdayDateLong',
                language,
                timeZone,
              );
              return (
                <ListRow
                  key={date}
                  icon="calendar-star"
                  tone="reward"
                  title={dateText}
                  subtitle={formatIntervals(intervals)}
                  onPress={() => setEditedOverride({date})}
                  action={
                    <IconButton
                      icon="trash-can-outline"
                      variant="plain"
                      label={t('editor.removeOverride', {date: dateText})}
                      onPress={() => removeOverride(date)}
                    />
                  }
                />
              );
            })}
          <ListRow
            icon="calendar-plus"
            title={t('editor.addOverride')}
            onPress={() => setEditedOverride({date: null})}
          />
        </ListGroup>
      </View>
      {editedDay !== null && (
        <DayHoursSheet
          hours={hours}
          day={editedDay}
          onChange={field.onChange}
          onClose={() => setEditedDay(null)}
        />
      )}
      {editedOverride && (
        <DateHoursSheet
          hours={hours}
          initialDate={editedOverride.date}
          onChange={field.onChange}
          onClose={() => setEditedOverride(null)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles(({spacing}) => ({
  groups: {gap: spacing.md},
}));
