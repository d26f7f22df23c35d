import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCity} from '../../api/city';
import {useCityClock} from '../../api/useCityClock';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {FilterChips} from '../../components/FilterChips';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useIsLayoutCompact} from '../../theme/useIsLayoutCompact';
import {
  EVENT_TYPES,
  type EventType,
  eventTypeVisuals,
} from '../../theme/visuals';
import {convertNameToUpperCase} from '../../utils/text';
import {
  type CalendarView,
  getAdjacentPageStart,
  getPageRange,
} from './calendarRanges';
import {AgendaItem} from './components/AgendaItem';
import {AgendaSkeleton} from './components/AgendaSkeleton';
import {EventCalendar} from './components/EventCalendar';
import {useAgenda} from './useAgenda';

export function EventsScreen() {
  const {t} = useTranslation(['events', 'content']);
  const {data: city} = useCity();
  const {date: today} = useCityClock();
  const isCompact = useIsLayoutCompact();
  const [view, setView] = useState<CalendarView>('week');
  const [type, setType] = useState<EventType>();
  const [chosenDate, setChosenDate] = useState(today);

  const selectedDate = chosenDate < today ? today : chosenDate;
  const pageRange = getPageRange(view, selectedDate, today);
  const listEndDate = view === 'week' ? pageRange.end_date : selectedDate;
  const listRange = useMemo(
    () => ({start_date: selectedDate, end_date: listEndDate}),
    [selectedDate, listEndDate],
  );
  const {rows, eventDays, isPartial, eventsQuery, refetchDays} = useAgenda(
    listRange,
    pageRange,
    type,
  );

  const emptyPeriod =
    view === 'month' && eventDays?.length !== 0 ? 'day' : view;
  const emptyAction = type
    ? {label: t('content:showAll'), onPress: () => setType(undefined)}
    : {
        label: t(`next.${view}`),
        onPress: () =>
          setChosenDate(
            getAdjacentPageStart(view, selectedDate, today, 'next'),
          ),
      };

  return (
    <Screen
      title={t('title')}
      subtitle={city && convertNameToUpperCase(city.name)}
      headerVariant="large"
      isScrollable={false}
      actions={
        <SegmentedControl
          aria-label={t('view.label')}
          value={view}
          onChange={setView}
          options={[
            {value: 'week', label: t('view.week')},
            {value: 'month', label: t('view.month')},
          ]}
        />
      }>
      <CursorList
        query={eventsQuery}
        onRefresh={refetchDays}
        offlineMessage={isPartial ? t('offlinePartial') : undefined}
        items={rows}
        getKey={({day, event}) => `${day}:${event?.id}`}
        getType={({event, isRepeated}) =>
          event ? `event:${isRepeated}` : 'heading'
        }
        renderItem={row => <AgendaItem {...row} />}
        skeleton={<AgendaSkeleton />}
        header={
          <>
            <EventCalendar
              view={view}
              today={today}
              selectedDate={selectedDate}
              eventDays={eventDays}
              onSelectDate={setChosenDate}
            />
            <FilterChips
              value={type}
              onChange={setType}
              options={EVENT_TYPES.map(value => ({
                value,
                label: t(`types.${value}`),
                icon: eventTypeVisuals[value].icon,
              }))}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title={t('empty.title')}
            message={t(`empty.${type ? 'filtered' : emptyPeriod}`)}
            isDense={view === 'month' || isCompact}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
