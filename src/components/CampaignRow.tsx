import type {CampaignSummary} from '../api/campaigns';
import {contentVisuals} from '../theme/visuals';
import {CampaignBadge} from './CampaignBadge';
import {CardTitle} from './CardTitle';
import {MediaRow, type RowOptions} from './MediaRow';
import {Text} from './Text';
import {useOpenTarget} from './useOpenTarget';

interface CampaignRowProps extends RowOptions {
  campaign: CampaignSummary;
  /** Set on the venue's own page. */
  isVenueHidden?: boolean;
}

export function CampaignRow({
  campaign,
  isVenueHidden = false,
  onPress,
  ...options
}: CampaignRowProps) {
  const openTarget = useOpenTarget();
  return (
    <MediaRow
      {...options}
      image={campaign.photo}
      visual={contentVisuals.campaign}
      onPress={onPress ?? (() => openTarget('campaign', campaign.id))}
      texts={
        <>
          <CardTitle>{campaign.title}</CardTitle>
          {!isVenueHidden && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {campaign.venue.name}
            </Text>
          )}
          <CampaignBadge campaign={campaign} />
        </>
      }
    />
  );
}
