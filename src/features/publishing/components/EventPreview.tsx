import type {ManagedEvent} from '../../../api/managedEvents';
import {EventRow} from '../../../components/EventRow';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {useEventText} from '../../../components/useEventText';
import {createStyles} from '../../../theme/createStyles';
import {eventTypeVisuals} from '../../../theme/visuals';

interface EventPreviewProps {
  event: ManagedEvent;
  onPress: () => void;
}

export function EventPreview({event, onPress}: EventPreviewProps) {
  const styles = useStyles();
  const {dates, times} = useEventText(event);
  return (
    <>
      <Photo
        image={event.photo}
        visual={eventTypeVisuals[event.type]}
        style={styles.banner}
      />
      <EventRow event={event} onPress={onPress} />
      <ListGroup>
        <ListRow icon="calendar-blank-outline" title={dates} subtitle={times} />
        <ListRow
          icon="map-marker-outline"
          title={event.venue_name}
          subtitle={event.address}
        />
      </ListGroup>
      {Boolean(event.description) && <Text>{event.description}</Text>}
    </>
  );
}

const useStyles = createStyles(({radii}) => ({
  banner: {aspectRatio: 16 / 9, borderRadius: radii.card},
}));
