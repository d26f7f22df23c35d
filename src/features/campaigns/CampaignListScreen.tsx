import {useTranslation} from 'react-i18next';
import {type CampaignSummary, useCampaigns} from '../../api/campaigns';
import {useCityClock} from '../../api/useCityClock';
import {CampaignCard} from '../../components/CampaignCard';
import {CampaignRow} from '../../components/CampaignRow';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {FavouriteButton} from '../../components/FavouriteButton';
import {Screen} from '../../components/Screen';
import {useDiscoverAction} from '../../components/useDiscoverAction';

export function CampaignListScreen() {
  const {t} = useTranslation('campaigns');
  const {date: today} = useCityClock();
  const discoverAction = useDiscoverAction();
  const query = useCampaigns();
  // A cached page can outlive a campaign's last day.
  const campaigns = query.data?.filter(campaign => today <= campaign.last_day);
  const isLeading = (campaign: CampaignSummary) => campaign === campaigns?.[0];

  return (
    <Screen title={t('title')} subtitle={t('order')} isScrollable={false}>
      <CursorList
        query={query}
        items={campaigns}
        getKey={campaign => campaign.id}
        getType={campaign => (isLeading(campaign) ? 'card' : 'row')}
        renderItem={campaign =>
          isLeading(campaign) ? (
            <CampaignCard campaign={campaign} />
          ) : (
            <CampaignRow
              campaign={campaign}
              action={
                <FavouriteButton
                  target={{type: 'campaign', summary: campaign}}
                />
              }
            />
          )
        }
        emptyState={
          <EmptyState
            icon="tag-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={discoverAction}
          />
        }
      />
    </Screen>
  );
}
