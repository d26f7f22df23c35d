import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useBusinessName, useConsoleSummary} from '../../api/businesses';
import {
  type ManagedCampaign,
  useEndCampaign,
  useManagedCampaigns,
} from '../../api/managedCampaigns';
import {EmptyState} from '../../components/EmptyState';
import {ManagedList} from '../../components/ManagedList';
import {CampaignLimitNotice} from './components/CampaignLimitNotice';
import {ManagedCampaignRow} from './components/ManagedCampaignRow';
import {PeriodScreen} from './components/PeriodScreen';
import {UnlistedNotice} from './components/UnlistedNotice';
import {usePeriodList} from './usePeriodList';

export function CampaignManagerScreen({
  route,
  navigation,
}: ScreenProps<'CampaignManager'>) {
  const {t} = useTranslation(['campaignManager', 'managedList', 'common']);
  const {businessId} = route.params;
  const endCampaign = useEndCampaign();
  const {period, setPeriod, openEditor, buildActions} = usePeriodList(source =>
    navigation.navigate('CampaignEditor', {businessId, ...source}),
  );
  const query = useManagedCampaigns(businessId, period);
  const currentCampaigns = useManagedCampaigns(businessId, 'current').data;
  const limit =
    useConsoleSummary(businessId, useIsFocused()).data?.campaign_limit ?? null;
  const isAtLimit = limit !== null && (currentCampaigns?.length ?? 0) >= limit;

  function getActions(campaign: ManagedCampaign) {
    return buildActions(campaign.id, {
      edit: {title: t('common:actions.edit')},
      duplicate: {
        title: t('managedList:duplicate'),
        subtitle: isAtLimit ? t('limit.title', {limit}) : t('duplicateHint'),
        disabled: isAtLimit,
      },
      end: {
        icon: 'stop-circle-outline',
        title: t('end.action'),
        confirmation: {
          title: t('end.title', {title: campaign.title}),
          message: t('end.message'),
        },
        onConfirm: () => endCampaign({businessId, campaign}),
      },
    });
  }

  return (
    <PeriodScreen
      title={t('title')}
      subtitle={useBusinessName(businessId)}
      query={query}
      period={period}
      onPeriodChange={setPeriod}
      createAction={{
        label: t('create'),
        disabled: isAtLimit,
        onPress: () => openEditor(),
      }}>
      <ManagedList
        query={query}
        writeTypePrefix="campaigns."
        notices={
          <>
            <UnlistedNotice businessId={businessId} />
            {limit !== null &&
              currentCampaigns &&
              currentCampaigns.length > 0 && (
                <CampaignLimitNotice
                  businessId={businessId}
                  usedCount={currentCampaigns.length}
                  limit={limit}
                />
              )}
          </>
        }
        emptyState={
          <EmptyState
            icon="tag-outline"
            title={t(`empty.${period}.title`)}
            message={t(`empty.${period}.message`)}
          />
        }
        getTitle={campaign => campaign.title}
        getActions={getActions}
        renderRow={(campaign, options) => (
          <ManagedCampaignRow campaign={campaign} {...options} />
        )}
      />
    </PeriodScreen>
  );
}
