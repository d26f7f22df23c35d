import {useTranslation} from 'react-i18next';
import type {ManagedCampaign} from '../../../api/managedCampaigns';
import {useCityDates} from '../../../api/useCityDates';
import {Badge} from '../../../components/Badge';
import {CampaignBadge} from '../../../components/CampaignBadge';
import type {ManagedRowOptions} from '../../../components/ManagedList';
import {MediaRow} from '../../../components/MediaRow';
import {Text} from '../../../components/Text';
import {contentVisuals} from '../../../theme/visuals';

export function ManagedCampaignRow({
  campaign,
  ...options
}: ManagedRowOptions & {campaign: ManagedCampaign}) {
  const {t} = useTranslation('campaigns');
  const {formatDayRange} = useCityDates();
  return (
    <MediaRow
      {...options}
      image={campaign.photo}
      visual={contentVisuals.campaign}
      texts={
        <>
          <Text variant="cardTitle" numberOfLines={2}>
            {campaign.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDayRange(campaign.starts_at, campaign.last_day)}
          </Text>
          {campaign.status === 'ended' ? (
            <Badge label={t('ended')} />
          ) : (
            <CampaignBadge campaign={campaign} />
          )}
        </>
      }
    />
  );
}
