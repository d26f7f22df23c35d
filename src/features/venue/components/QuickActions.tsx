import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {VenueDetail} from '../../../api/venues';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {useOpenReviewComposer} from '../../../components/reviews/useOpenReviewComposer';
import {Text} from '../../../components/Text';
import {useDirections} from '../../../components/useDirections';
import {createStyles} from '../../../theme/createStyles';
import {useVenueContact} from '../useVenueContact';

const LARGE_FONT_SCALE = 1.2;

interface QuickActionsProps {
  venue: VenueDetail;
  canReview: boolean;
}

export function QuickActions({venue, canReview}: QuickActionsProps) {
  const {t} = useTranslation(['venue', 'common']);
  const styles = useStyles();
  const openDirections = useDirections();
  const {callVenue, messageVenue} = useVenueContact(venue);
  const openComposer = useOpenReviewComposer({
    targetType: 'venue',
    targetId: venue.id,
  });

  return (
    <View style={styles.row}>
      <ActionTile
        icon="directions"
        label={t('common:actions.directions')}
        onPress={() => openDirections(venue, venue.id)}
      />
      {Boolean(venue.phone) && (
        <ActionTile
          icon="phone-outline"
          label={t('common:actions.call')}
          onPress={callVenue}
        />
      )}
      {Boolean(venue.messaging_number) && (
        <ActionTile
          icon="message-text-outline"
          label={t('ask')}
          onPress={messageVenue}
        />
      )}
      {canReview && (
        <ActionTile
          icon="star-outline"
          label={t('review')}
          onPress={() => openComposer()}
        />
      )}
    </View>
  );
}

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ActionTile({icon, label, onPress}: ActionTileProps) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Card
      padding="none"
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, fontScale > LARGE_FONT_SCALE && styles.wideTile]}>
      <Icon name={icon} size={22} color="accent" />
      <Text variant="badge" align="center">
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({radii, spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  wideTile: {flexBasis: '40%'},
}));
