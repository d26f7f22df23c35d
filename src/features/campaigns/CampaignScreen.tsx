import {useTranslation} from 'react-i18next';
import {useCampaign} from '../../api/campaigns';
import {useTimeZone} from '../../api/useCityClock';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {CampaignBadge} from '../../components/CampaignBadge';
import {DetailBoundary} from '../../components/DetailBoundary';
import {DetailLayout} from '../../components/DetailLayout';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {LocationCard} from '../../components/LocationCard';
import {OfflineBanner} from '../../components/OfflineBanner';
import {TargetActions} from '../../components/TargetActions';
import {Text} from '../../components/Text';
import {useDirections} from '../../components/useDirections';
import {VenueLink} from '../../components/VenueLink';
import {useLanguage} from '../../i18n/useLanguage';
import {categoryVisuals, contentVisuals} from '../../theme/visuals';
import {formatDayRange} from '../../utils/cityTime';
import {formatOverline} from '../../utils/text';

export function CampaignScreen({route, navigation}: ScreenProps<'Campaign'>) {
  const {t} = useTranslation(['campaigns', 'common']);
  const language = useLanguage();
  const timeZone = useTimeZone();
  const openDirections = useDirections();
  const query = useCampaign(route.params.campaignId);

  return (
    <DetailBoundary query={query} title={t('detailTitle')}>
      {campaign => (
        <DetailLayout
          title={campaign.title}
          overline={formatOverline(t('detailTitle'), campaign.venue.name)}
          image={campaign.photo}
          visual={contentVisuals.campaign}
          actions={
            <TargetActions target={{type: 'campaign', summary: campaign}} />
          }
          onRefresh={query.refetch}
          footer={
            <ButtonRow>
              <Button
                label={t('common:actions.directions')}
                icon="directions"
                variant="secondary"
                onPress={() => openDirections(campaign, campaign.venue.id)}
              />
              <Button
                label={t('openVenue')}
                icon="storefront-outline"
                onPress={() =>
                  navigation.navigate('Venue', {venueId: campaign.venue.id})
                }
              />
            </ButtonRow>
          }>
          <CampaignBadge campaign={campaign} />
          <OfflineBanner />
          {Boolean(campaign.body) && <Text selectable>{campaign.body}</Text>}
          <ListGroup>
            <ListRow
              icon="calendar-range-outline"
              title={formatDayRange(
                campaign.starts_at,
                campaign.last_day,
                language,
                timeZone,
              )}
              subtitle={t('validity')}
            />
            <VenueLink venue={campaign.venue} />
          </ListGroup>
          <LocationCard
            name={campaign.venue.name}
            address={campaign.address}
            coordinates={campaign}
            visual={categoryVisuals[campaign.venue.category]}
            onPress={() => openDirections(campaign, campaign.venue.id)}
          />
        </DetailLayout>
      )}
    </DetailBoundary>
  );
}
