import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/client';
import {getEventCalendarUrl, useEvent} from '../../api/events';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {DetailBoundary} from '../../components/DetailBoundary';
import {DetailLayout} from '../../components/DetailLayout';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {LocationCard} from '../../components/LocationCard';
import {OfflineBanner} from '../../components/OfflineBanner';
import {TargetActions} from '../../components/TargetActions';
import {Text} from '../../components/Text';
import {useDirections} from '../../components/useDirections';
import {useEventText} from '../../components/useEventText';
import {useOpenUrl} from '../../components/useOpenUrl';
import {VenueLink} from '../../components/VenueLink';
import {eventTypeVisuals} from '../../theme/visuals';
import {formatOverline} from '../../utils/text';

export function EventScreen({route}: ScreenProps<'Event'>) {
  const {t} = useTranslation('events');
  const query = useEvent(route.params.eventId);
  return (
    <DetailBoundary query={query} title={t('detailTitle')}>
      {event => <EventDetail event={event} onRefresh={query.refetch} />}
    </DetailBoundary>
  );
}

interface EventDetailProps {
  event: Schemas['EventDetail'];
  onRefresh: () => Promise<unknown>;
}

function EventDetail({event, onRefresh}: EventDetailProps) {
  const {t} = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const openDirections = useDirections();
  const openUrl = useOpenUrl();
  const {state, dates, times} = useEventText(event);
  const visual = eventTypeVisuals[event.type];
  const isClosed = state === 'cancelled' || state === 'ended';

  const footer = isClosed ? (
    <Button
      label={t('browse')}
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Events'}, {pop: true})
      }
    />
  ) : (
    <ButtonRow>
      <Button
        label={t('common:actions.directions')}
        icon="directions"
        variant="secondary"
        onPress={() => openDirections(event)}
      />
      <Button
        label={t('addToCalendar')}
        icon="calendar-plus"
        onPress={() => openUrl(getEventCalendarUrl(event.id))}
      />
    </ButtonRow>
  );

  return (
    <DetailLayout
      title={event.title}
      overline={formatOverline(
        t(`common:eventTypes.${event.type}`),
        event.venue_name,
      )}
      image={event.photo}
      visual={visual}
      titleAction={
        state === 'started' && (
          <Badge label={t('states.started')} tone="success" />
        )
      }
      actions={<TargetActions target={{type: 'event', summary: event}} />}
      footer={footer}
      onRefresh={onRefresh}>
      <OfflineBanner />
      {isClosed && (
        <Banner
          icon="calendar-remove-outline"
          tone={state === 'cancelled' ? 'warning' : 'neutral'}
          message={t(`${state}Notice`)}
        />
      )}
      <ListGroup>
        <ListRow icon="calendar-clock-outline" title={dates} subtitle={times} />
        {event.organizer && (
          <VenueLink venue={event.organizer} subtitle={t('organizer')} />
        )}
      </ListGroup>
      {Boolean(event.description) && (
        <Text selectable>{event.description}</Text>
      )}
      <LocationCard
        name={event.venue_name}
        address={event.address}
        coordinates={event}
        visual={visual}
        onPress={() => openDirections(event)}
      />
    </DetailLayout>
  );
}
