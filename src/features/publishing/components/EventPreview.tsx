import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ManagedEvent} from '../../../api/managedEvents';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {useEventText} from '../../../components/useEventText';
import {createStyles} from '../../../theme/createStyles';
import {eventTypeVisuals} from '../../../theme/visuals';

export function EventPreview({event}: {event: ManagedEvent}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {dates, times} = useEventText(event);
  return (
    <>
      <Photo
        image={event.photo}
        visual={eventTypeVisuals[event.type]}
        style={styles.banner}
      />
      <View style={styles.heading}>
        <Text variant="overline">{t(`eventTypes.${event.type}`)}</Text>
        <Text variant="figure">{event.title}</Text>
      </View>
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

const useStyles = createStyles(({radii, spacing}) => ({
  banner: {aspectRatio: 16 / 9, borderRadius: radii.card},
  heading: {gap: spacing.xs},
}));
