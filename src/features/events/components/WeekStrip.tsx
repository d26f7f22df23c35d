import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {CalendarProvider, WeekCalendar} from 'react-native-calendars';
import {getDayOfWeek} from '../../../utils/openingHours';
import {CalendarDay, type CalendarState, WEEK_DAY_HEIGHT} from './CalendarDay';

const CALENDAR_THEME = {calendarBackground: 'transparent'};

/** Seven swipeable days that start on today's weekday. */
export function WeekStrip({today, selectedDate, onSelectDate}: CalendarState) {
  const {width} = useWindowDimensions();
  const [resetCount, setResetCount] = useState(0);

  function changeDate(date: string) {
    onSelectDate(date);
    // The library has no first page, so a swipe into the past remounts it on today.
    if (date < today) {
      setResetCount(count => count + 1);
    }
  }

  return (
    <CalendarProvider
      key={`${today}:${width}:${resetCount}`}
      date={selectedDate}
      onDateChanged={changeDate}
      style={styles.strip}>
      <WeekCalendar
        firstDay={getDayOfWeek(today)}
        calendarWidth={width}
        calendarHeight={WEEK_DAY_HEIGHT}
        hideDayNames
        allowShadow={false}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.week}
      />
    </CalendarProvider>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexBasis: WEEK_DAY_HEIGHT},
  week: {marginTop: 0, marginBottom: 0},
});
