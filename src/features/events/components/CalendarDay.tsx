import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {useTimeZone} from '../../../api/useCityClock';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {useLanguage} from '../../../i18n/useLanguage';
import {createStyles} from '../../../theme/createStyles';
import {formatDate} from '../../../utils/cityTime';
import type {CalendarView} from '../calendarRanges';

export const WEEK_DAY_HEIGHT = 62;
const MAX_FONT_SCALE = 1.25;

export interface CalendarState {
  view: CalendarView;
  today: string;
  selectedDate: string;
  eventDays: readonly string[] | undefined;
  onSelectDate: (date: string) => void;
}

/** Days read their state here because the library memoises the props that it passes them. */
export const CalendarStateContext = createContext<CalendarState | null>(null);

export function CalendarDay({date}: {date?: DateData}) {
  const {t} = useTranslation('events');
  const styles = useStyles();
  const language = useLanguage();
  const timeZone = useTimeZone();
  const state = useContext(CalendarStateContext);
  if (!state || !date) {
    return null;
  }

  const day = date.dateString;
  const isSelected = day === state.selectedDate;
  const hasEvents = state.eventDays?.includes(day);
  const label = formatDate(day, 'weekdayDateLong', language, timeZone);
  const restingColor = day === state.today ? 'accent' : 'text';

  return (
    <Pressable
      role="radio"
      aria-label={hasEvents ? t('dayWithEvents', {date: label}) : label}
      aria-checked={isSelected}
      disabled={day < state.today}
      onPress={() => state.onSelectDate(day)}
      style={[styles.day, styles[state.view], isSelected && styles.selected]}>
      {state.view === 'week' && (
        <Text
          variant="badge"
          weight="semibold"
          color={isSelected ? 'onAccent' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(day, 'weekdayShort', language, timeZone)}
        </Text>
      )}
      <Text
        variant="cardTitle"
        color={isSelected ? 'onAccent' : restingColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {date.day}
      </Text>
      <View
        style={[
          styles.dot,
          hasEvents && (isSelected ? styles.selectedDot : styles.eventDot),
        ]}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, sizes}) => ({
  day: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.button,
  },
  week: {height: WEEK_DAY_HEIGHT},
  month: {height: sizes.touchTarget},
  selected: {backgroundColor: colors.accentFill},
  dot: {width: 5, height: 5, borderRadius: radii.pill},
  eventDot: {backgroundColor: colors.accent},
  selectedDot: {backgroundColor: colors.onAccent},
}));
