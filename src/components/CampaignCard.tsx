import {StyleSheet, View} from 'react-native';
import type {CampaignSummary} from '../api/campaigns';
import {contentVisuals} from '../theme/visuals';
import {CampaignBadge} from './CampaignBadge';
import {CardTitle} from './CardTitle';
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
      <CardTitle>{campaign.title}</CardTitle>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {campaign.venue.name}
      </Text>
      <View style={styles.badge}>
        <CampaignBadge campaign={campaign} />
      </View>
    </MediaCard>
  );
}

// Aligns the badges of a strip whose titles differ in length.
const styles = StyleSheet.create({badge: {marginTop: 'auto', paddingTop: 4}});
