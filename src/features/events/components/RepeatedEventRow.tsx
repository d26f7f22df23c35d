import {View} from 'react-native';
import type {EventSummary} from '../../../api/events';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Photo} from '../../../components/Photo';
import {Text} from '../../../components/Text';
import {useEventText} from '../../../components/useEventText';
import {useOpenTarget} from '../../../components/useOpenTarget';
import {createStyles} from '../../../theme/createStyles';
import {eventTypeVisuals} from '../../../theme/visuals';

interface RepeatedEventRowProps {
  event: EventSummary;
  day: string;
}

/** An event that an earlier day of the agenda already shows in full. */
export function RepeatedEventRow({event, day}: RepeatedEventRowProps) {
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const {formatTimeOnDay} = useEventText(event);

  return (
    <Card
      padding="none"
      onPress={() => openTarget('event', event.id)}
      style={styles.row}>
      <Photo
        image={event.photo}
        visual={eventTypeVisuals[event.type]}
        size={32}
        radius={8}
      />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTimeOnDay(day)}
        </Text>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: 'transparent',
  },
  texts: {flex: 1},
}));
