import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCityClock} from '../../../api/useCityClock';
import {ChipSelectField} from '../../../components/form/ChipSelectField';
import {ControlledPhotoField} from '../../../components/form/ControlledPhotoField';
import {DateField} from '../../../components/form/DateField';
import {LocationFields} from '../../../components/form/LocationFields';
import {SwitchField} from '../../../components/form/SwitchField';
import {TextField} from '../../../components/form/TextField';
import {TimeField} from '../../../components/form/TimeField';
import {createStyles} from '../../../theme/createStyles';
import {EVENT_TYPES, eventTypeVisuals} from '../../../theme/visuals';
import {type EventControl, MAX_DESCRIPTION_LENGTH} from '../eventForm';

interface EventFieldsProps {
  control: EventControl;
}

export function EventDetailFields({control}: EventFieldsProps) {
  const {t} = useTranslation(['eventManager', 'managedList', 'common']);
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
      />
      <ChipSelectField
        control={control}
        name="type"
        label={t('fields.type')}
        options={EVENT_TYPES.map(type => ({
          value: type,
          label: t(`common:eventTypes.${type}`),
          icon: eventTypeVisuals[type].icon,
        }))}
      />
      <TextField
        control={control}
        name="description"
        label={t('fields.description')}
        hint={t('fields.descriptionHint')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        isOptional
        multiline
      />
      <ControlledPhotoField
        control={control}
        name="photo"
        label={t('managedList:photo')}
        isOptional
      />
    </>
  );
}

export function EventScheduleFields({control}: EventFieldsProps) {
  const {t} = useTranslation('eventManager');
  const styles = useStyles();
  const {date: today, timeZone} = useCityClock();
  const {isAllDay, startDate, startTime, endTime, endDate} = useWatch({
    control,
    name: 'schedule',
  });
  const endsNextDay = !endDate && endTime <= startTime;

  return (
    <>
      <DateField
        control={control}
        name="schedule.startDate"
        label={t('fields.date')}
        timeZone={timeZone}
        minimumDate={startDate < today ? startDate : today}
      />
      <SwitchField
        control={control}
        name="schedule.isAllDay"
        label={t('fields.allDay')}
      />
      {!isAllDay && (
        <View style={styles.times}>
          <TimeField
            control={control}
            name="schedule.startTime"
            label={t('fields.startTime')}
            style={styles.time}
          />
          <TimeField
            control={control}
            name="schedule.endTime"
            label={t('fields.endTime')}
            hint={endsNextDay ? t('fields.nextDayHint') : undefined}
            style={styles.time}
          />
        </View>
      )}
      <DateField
        control={control}
        name="schedule.endDate"
        label={t('fields.endDate')}
        hint={t('fields.endDateHint')}
        timeZone={timeZone}
        minimumDate={startDate}
        isOptional
      />
    </>
  );
}

export function EventLocationFields({control}: EventFieldsProps) {
  const {t} = useTranslation('eventManager');
  return (
    <>
      <TextField
        control={control}
        name="venue_name"
        label={t('fields.venueName')}
        autoCapitalize="words"
      />
      <LocationFields isAddressOptional />
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({
  times: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  time: {flexGrow: 1, minWidth: '45%'},
}));
