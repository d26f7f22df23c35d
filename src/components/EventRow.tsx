import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EventSummary} from '../api/events';
import {createStyles} from '../theme/createStyles';
import {eventTypeVisuals} from '../theme/visuals';
import {Badge} from './Badge';
import {CardTitle} from './CardTitle';
import {IconLabel} from './IconLabel';
import {MediaRow, type RowOptions} from './MediaRow';
import {Text} from './Text';
import {useEventText} from './useEventText';
import {useOpenTarget} from './useOpenTarget';

interface EventRowProps extends RowOptions {
  event: EventSummary;
  /** The `yyyy-MM-dd` heading that the row is under. The row then omits the date. */
  day?: string;
}

export function EventRow({event, day, onPress, ...options}: EventRowProps) {
  const {t} = useTranslation(['events', 'common']);
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const {state, shortSchedule, formatTimeOnDay} = useEventText(event);
  const visual = eventTypeVisuals[event.type];

  return (
    <MediaRow
      {...options}
      image={event.photo}
      visual={visual}
      onPress={onPress ?? (() => openTarget('event', event.id))}
      texts={
        <>
          <View style={styles.heading}>
            {state === 'cancelled' || state === 'ended' ? (
              <Badge
                label={t(`states.${state}`)}
                tone={state === 'cancelled' ? 'warning' : 'neutral'}
              />
            ) : (
              <Badge
                label={t(`common:eventTypes.${event.type}`)}
                icon={visual.icon}
                tone="accent"
              />
            )}
            <Text variant="caption" weight="bold">
              {day ? formatTimeOnDay(day) : shortSchedule}
            </Text>
          </View>
          <CardTitle>{event.title}</CardTitle>
          <IconLabel icon="map-marker-outline" label={event.venue_name} />
        </>
      }
    />
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
}));
