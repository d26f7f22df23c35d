import {StyleSheet, View} from 'react-native';
import {useTimeZone} from '../../../api/useCityClock';
import {DaySeparator} from '../../../components/DaySeparator';
import {EventRow} from '../../../components/EventRow';
import {FavouriteButton} from '../../../components/FavouriteButton';
import {formatRelativeDay} from '../../../i18n/relativeDates';
import {useLanguage} from '../../../i18n/useLanguage';
import {getServerNow} from '../../../services/serverClock';
import {formatDate} from '../../../utils/cityTime';
import type {AgendaRow} from '../agenda';
import {RepeatedEventRow} from './RepeatedEventRow';

export function AgendaItem({day, event, isRepeated}: AgendaRow) {
  const language = useLanguage();
  const timeZone = useTimeZone();

  if (event && isRepeated) {
    return <RepeatedEventRow event={event} day={day} />;
  }
  if (event) {
    return (
      <EventRow
        event={event}
        day={day}
        action={<FavouriteButton target={{type: 'event', summary: event}} />}
      />
    );
  }
  const dayName = formatRelativeDay(
    day,
    {now: getServerNow(), timeZone},
    'weekday',
  );
  const date = formatDate(day, 'dayMonth', language, timeZone);
  return (
    <View style={styles.heading}>
      <DaySeparator label={`${dayName} · ${date}`} />
    </View>
  );
}

// The list already leaves a gap below every row.
const styles = StyleSheet.create({heading: {marginBottom: -12}});
