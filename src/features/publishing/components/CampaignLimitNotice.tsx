import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useMyBusiness} from '../../../api/myBusinesses';
import {Banner} from '../../../components/Banner';
import {Text} from '../../../components/Text';

interface CampaignLimitNoticeProps {
  businessId: string;
  usedCount: number;
  limit: number;
}

/** The free plan's usage, and the way forward once it is full. */
export function CampaignLimitNotice({
  businessId,
  usedCount,
  limit,
}: CampaignLimitNoticeProps) {
  const {t} = useTranslation('campaignManager');
  const navigation = useNavigation();
  const isOwner = useMyBusiness(businessId)?.role === 'owner';

  if (usedCount < limit) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('limit.usage', {usedCount, limit})}
      </Text>
    );
  }
  return (
    <Banner
      tone="accent"
      icon="crown-outline"
      title={t('limit.title', {limit})}
      message={t(isOwner ? 'limit.ownerMessage' : 'limit.staffMessage')}
      action={
        isOwner
          ? {
              label: t('limit.openPlan'),
              onPress: () => navigation.navigate('Plan', {businessId}),
            }
          : undefined
      }
    />
  );
}
