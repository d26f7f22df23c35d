import {View} from 'react-native';
import type {VenueDetail} from '../../../api/venues';
import {Icon} from '../../../components/Icon';
import {OpenStatus} from '../../../components/OpenStatus';
import {Pressable} from '../../../components/Pressable';
import {RatingLabel} from '../../../components/RatingLabel';
import {createStyles} from '../../../theme/createStyles';

interface VenueSummaryLineProps {
  venue: VenueDetail;
  onOpenReviews: () => void;
  onOpenHours: () => void;
}

export function VenueSummaryLine({
  venue,
  onOpenReviews,
  onOpenHours,
}: VenueSummaryLineProps) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {venue.rating_count > 0 && (
        <Pressable onPress={onOpenReviews} style={styles.link}>
          <RatingLabel subject={venue} />
        </Pressable>
      )}
      <Pressable onPress={onOpenHours} style={styles.link}>
        <View style={styles.status}>
          <OpenStatus hours={venue.opening_hours} variant="large" />
        </View>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Pressable>
    </View>
  );
}

const useStyles = createStyles(({sizes, spacing}) => ({
  // The negative margin keeps the touch targets from adding space below the line.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
  },
  status: {flexShrink: 1},
}));
