import {useNavigation} from '@react-navigation/native';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import type {Schemas} from '../api/client';
import {createStyles} from '../theme/createStyles';
import {categoryVisuals} from '../theme/visuals';
import {Card} from './Card';
import {OpenStatus} from './OpenStatus';
import {Photo} from './Photo';
import {Text} from './Text';
import {VenueFacts} from './VenueFacts';

interface VenueCardProps {
  venue: Schemas['VenueSummary'];
  distanceMeters?: number;
  /** Default: opens the venue. */
  onPress?: () => void;
  /** Set a width for use in a horizontal strip. */
  style?: StyleProp<ViewStyle>;
}

/** A venue with its cover above the text. */
export function VenueCard({
  venue,
  distanceMeters,
  onPress,
  style,
}: VenueCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card
      padding="none"
      onPress={
        onPress ?? (() => navigation.navigate('Venue', {venueId: venue.id}))
      }
      style={style}>
      <Photo
        image={venue.cover}
        visual={categoryVisuals[venue.category]}
        style={styles.cover}
      />
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {venue.name}
        </Text>
        <VenueFacts venue={venue} distanceMeters={distanceMeters} />
        <OpenStatus hours={venue.opening_hours} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  cover: {aspectRatio: 16 / 9},
  texts: {gap: 2, padding: spacing.md},
}));
