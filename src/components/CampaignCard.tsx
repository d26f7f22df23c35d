import type {CampaignSummary} from '../api/campaigns';
import {contentVisuals} from '../theme/visuals';
import {CampaignBadge} from './CampaignBadge';
import {type CardOptions, MediaCard} from './MediaCard';
import {Text} from './Text';
import {useOpenTarget} from './useOpenTarget';

interface CampaignCardProps extends CardOptions {
  campaign: CampaignSummary;
}

export function CampaignCard({campaign, onPress, style}: CampaignCardProps) {
  const openTarget = useOpenTarget();
  return (
    <MediaCard
      image={campaign.photo}
      visual={contentVisuals.campaign}
      onPress={onPress ?? (() => openTarget('campaign', campaign.id))}
      style={style}>
      <Text variant="cardTitle" numberOfLines={2}>
        {campaign.title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {campaign.venue.name}
      </Text>
      <CampaignBadge campaign={campaign} />
    </MediaCard>
  );
}
