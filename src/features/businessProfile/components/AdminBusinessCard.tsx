import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AdminBusinessSummary} from '../../../api/adminBusinesses';
import {useTimeZone} from '../../../api/useCityClock';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {VenuePhoto} from '../../../components/VenuePhoto';
import {useLanguage} from '../../../i18n/useLanguage';
import {formatDate} from '../../../utils/cityTime';
import {joinDetails} from '../../../utils/text';

export function AdminBusinessCard({
  business,
}: {
  business: AdminBusinessSummary;
}) {
  const {t} = useTranslation(['adminBusinesses', 'billing', 'common']);
  const navigation = useNavigation();
  const language = useLanguage();
  const timeZone = useTimeZone();
  const facts = [
    t(`common:categories.${business.category}`),
    business.district,
    business.status === 'pending' &&
      t('appliedOn', {
        date: formatDate(business.created_at, 'dayMonth', language, timeZone),
      }),
  ];

  return (
    <Card padding="none">
      <ListRow
        leading={<VenuePhoto venue={business} size={48} />}
        title={business.name}
        subtitle={joinDetails(facts)}
        trailing={
          business.plan !== 'free' && (
            <View>
              <Badge
                label={t(`billing:plans.${business.plan}`)}
                tone="reward"
              />
            </View>
          )
        }
        onPress={() =>
          navigation.navigate('AdminBusiness', {businessId: business.id})
        }
      />
    </Card>
  );
}
