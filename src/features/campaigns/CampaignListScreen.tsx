import {useTranslation} from 'react-i18next';
import {useCampaigns} from '../../api/campaigns';
import {useCityClock} from '../../api/useCityClock';
import {CampaignRow} from '../../components/CampaignRow';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useDiscoverAction} from '../../components/useDiscoverAction';

export function CampaignListScreen() {
  const {t} = useTranslation('campaigns');
  const {date: today} = useCityClock();
  const discoverAction = useDiscoverAction();
  const query = useCampaigns();
  // A cached page can outlive a campaign's last day.
  const campaigns = query.data?.filter(campaign => today <= campaign.last_day);

  return (
    <Screen title={t('title')} isScrollable={false}>
      <CursorList
        query={query}
        items={campaigns}
        getKey={campaign => campaign.id}
        renderItem={campaign => <CampaignRow campaign={campaign} />}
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
