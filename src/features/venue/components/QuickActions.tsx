import {useTranslation} from 'react-i18next';
import type {VenueDetail} from '../../../api/venues';
import {ActionTile, ActionTileRow} from '../../../components/ActionTile';
import {useOpenReviewComposer} from '../../../components/reviews/useOpenReviewComposer';
import {useDirections} from '../../../components/useDirections';
import {useVenueContact} from '../useVenueContact';

interface QuickActionsProps {
  venue: VenueDetail;
  canReview: boolean;
}

export function QuickActions({venue, canReview}: QuickActionsProps) {
  const {t} = useTranslation(['venue', 'common']);
  const openDirections = useDirections();
  const {callVenue, messageVenue} = useVenueContact(venue);
  const openComposer = useOpenReviewComposer({
    targetType: 'venue',
    targetId: venue.id,
  });

  return (
    <ActionTileRow>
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
    </ActionTileRow>
  );
}
