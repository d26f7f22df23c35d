import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {useTimeZone} from '../../../api/useCityClock';
import {Text} from '../../../components/Text';
import {useLanguage} from '../../../i18n/useLanguage';
import {addCalendarDays, formatDate} from '../../../utils/cityTime';
import {CalendarDay} from './CalendarDay';

const MONDAY = 1;
const REFERENCE_MONDAY = '2024-01-01';
const WEEK_DATES = Array.from({length: 7}, (_, index) =>
  addCalendarDays(REFERENCE_MONDAY, index),
);
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

export function MonthGrid({selectedDate}: {selectedDate: string}) {
  return (
    <Calendar
      initialDate={selectedDate}
      firstDay={MONDAY}
      hideExtraDays
      customHeader={WeekdayNames}
      dayComponent={CalendarDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

function WeekdayNames() {
  const language = useLanguage();
  const timeZone = useTimeZone();
  return (
    <View aria-hidden style={styles.names}>
      {WEEK_DATES.map(date => (
        <Text
          key={date}
          variant="badge"
          weight="semibold"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.25}
          style={styles.name}>
          {formatDate(date, 'weekdayShort', language, timeZone)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 15, paddingRight: 15},
  names: {flexDirection: 'row', paddingVertical: 6},
  name: {flex: 1},
});
