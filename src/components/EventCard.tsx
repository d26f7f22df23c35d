import type {EventSummary} from '../api/events';
import {eventTypeVisuals} from '../theme/visuals';
import {CardTitle} from './CardTitle';
import type {CardOptions} from './MediaCard';
import {MediaRow} from './MediaRow';
import {Text} from './Text';
import {useEventText} from './useEventText';
import {useOpenTarget} from './useOpenTarget';

interface EventCardProps extends CardOptions {
  event: EventSummary;
}

/** A compact event for a horizontal strip. */
export function EventCard({event, onPress, style}: EventCardProps) {
  const openTarget = useOpenTarget();
  const {shortSchedule} = useEventText(event);
  return (
    <MediaRow
      image={event.photo}
      visual={eventTypeVisuals[event.type]}
      onPress={onPress ?? (() => openTarget('event', event.id))}
      style={style}
      texts={
        <>
          <Text variant="overline" color="accent">
            {shortSchedule}
          </Text>
          <CardTitle>{event.title}</CardTitle>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {event.venue_name}
          </Text>
        </>
      }
    />
  );
}
