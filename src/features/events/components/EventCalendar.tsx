import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTimeZone} from '../../../api/useCityClock';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useLanguage} from '../../../i18n/useLanguage';
import {createStyles} from '../../../theme/createStyles';
import {formatDate, formatDayRange} from '../../../utils/cityTime';
import {getAdjacentPageStart, getPageRange} from '../calendarRanges';
import {type CalendarState, CalendarStateContext} from './CalendarDay';
import {CalendarFeedButton} from './CalendarFeedButton';
import {MonthGrid} from './MonthGrid';
import {WeekStrip} from './WeekStrip';

export function EventCalendar(state: CalendarState) {
  const {view, today, selectedDate, onSelectDate} = state;
  const {t} = useTranslation('events');
  const styles = useStyles();
  const language = useLanguage();
  const timeZone = useTimeZone();
  const range = getPageRange(view, selectedDate, today);
  const title =
    view === 'month'
      ? formatDate(selectedDate, 'monthYear', language, timeZone)
      : formatDayRange(range.start_date, range.end_date, language, timeZone);

  function changePage(direction: 'previous' | 'next') {
    onSelectDate(getAdjacentPageStart(view, selectedDate, today, direction));
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.toolbar}>
        <Text
          role="heading"
          variant="cardTitle"
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </Text>
        <CalendarFeedButton />
        <IconButton
          icon="chevron-left"
          variant="plain"
          color="text"
          label={t(`previous.${view}`)}
          disabled={range.start_date <= today}
          onPress={() => changePage('previous')}
        />
        <IconButton
          icon="chevron-right"
          variant="plain"
          color="text"
          label={t(`next.${view}`)}
          onPress={() => changePage('next')}
        />
      </View>
      <CalendarStateContext value={state}>
        {view === 'week' ? (
          <WeekStrip {...state} />
        ) : (
          <MonthGrid selectedDate={selectedDate} />
        )}
      </CalendarStateContext>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  calendar: {marginTop: -spacing.sm, paddingBottom: spacing.md},
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
  },
  title: {flex: 1},
}));
