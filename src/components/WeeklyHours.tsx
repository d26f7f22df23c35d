import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCityClock} from '../api/useCityClock';
import {useHoursText} from '../i18n/useHoursText';
import {useLanguage} from '../i18n/useLanguage';
import {createStyles} from '../theme/createStyles';
import {useIsTextLarge} from '../theme/useIsTextLarge';
import {addCalendarDays, formatDate} from '../utils/cityTime';
import {
  DAYS_FROM_MONDAY,
  getDayOfWeek,
  getWeeklyIntervals,
  type OpeningHours,
} from '../utils/openingHours';
import {Text} from './Text';

const OVERRIDE_NOTICE_DAYS = 45;

/** The usual week, followed by the special days that are coming up. */
export function WeeklyHours({hours}: {hours: OpeningHours}) {
  const {t} = useTranslation('hours');
  const styles = useStyles();
  const language = useLanguage();
  const {getDayName, formatIntervals} = useHoursText();
  const {date: today, timeZone} = useCityClock();
  const lastDate = addCalendarDays(today, OVERRIDE_NOTICE_DAYS);
  const overrides = hours.overrides.filter(
    ({date}) => today <= date && date <= lastDate,
  );
  const isTodayOverridden = overrides.some(({date}) => date === today);

  return (
    <View style={styles.table}>
      {hours.weekly.length === 0 ? (
        <Text color="textSecondary">{t('states.unknown')}</Text>
      ) : (
        DAYS_FROM_MONDAY.map(day => (
          <HoursRow
            key={day}
            label={getDayName(day)}
            value={formatIntervals(getWeeklyIntervals(hours, day))}
            isToday={!isTodayOverridden && day === getDayOfWeek(today)}
          />
        ))
      )}
      {overrides.length > 0 && (
        <Text variant="label" color="warning" style={styles.heading}>
          {t('specialDays')}
        </Text>
      )}
      {overrides.map(({date, intervals}) => (
        <HoursRow
          key={date}
          label={formatDate(date, 'weekdayDate', language, timeZone)}
          value={formatIntervals(intervals)}
          isToday={date === today}
        />
      ))}
    </View>
  );
}

interface HoursRowProps {
  label: string;
  value: string;
  isToday: boolean;
}

function HoursRow({label, value, isToday}: HoursRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const weight = isToday ? 'bold' : 'regular';
  const color = isToday ? 'text' : 'textSecondary';
  return (
    <View accessible style={!isTextLarge && styles.row}>
      <Text weight={weight} color={color}>
        {label}
      </Text>
      <Text
        weight={weight}
        color={color}
        align={isTextLarge ? 'left' : 'right'}
        style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  table: {gap: spacing.sm},
  heading: {marginTop: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  value: {flexGrow: 1, fontVariant: ['tabular-nums']},
}));
