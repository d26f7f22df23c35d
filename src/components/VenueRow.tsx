import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import type {Schemas} from '../api/client';
import {createStyles} from '../theme/createStyles';
import {Card} from './Card';
import {OpenStatus} from './OpenStatus';
import {Pressable} from './Pressable';
import {Text} from './Text';
import {VenueFacts} from './VenueFacts';
import {VenuePhoto} from './VenuePhoto';

interface VenueRowProps {
  venue: Schemas['VenueSummary'];
  distanceMeters?: number;
  /** Default: opens the venue. */
  onPress?: () => void;
  /** A control of its own at the end of the row, such as a favourite button. */
  action?: ReactNode;
  /** Below the row, inside the card. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function VenueRow({
  venue,
  distanceMeters,
  onPress,
  action,
  children,
  style,
}: VenueRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Card padding="none" style={style}>
      <View style={styles.row}>
        <Pressable
          onPress={
            onPress ?? (() => navigation.navigate('Venue', {venueId: venue.id}))
          }
          style={styles.body}>
          <VenuePhoto venue={venue} size={68} />
          <View style={styles.texts}>
            <Text variant="cardTitle" numberOfLines={2}>
              {venue.name}
            </Text>
            <VenueFacts venue={venue} distanceMeters={distanceMeters} />
            <OpenStatus hours={venue.opening_hours} />
          </View>
        </Pressable>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: {flex: 1, gap: 2},
  action: {paddingRight: spacing.sm},
  footer: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
}));
