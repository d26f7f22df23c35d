import {useTranslation} from 'react-i18next';
import {useMyBusiness} from '../../../api/myBusinesses';
import {Banner} from '../../../components/Banner';

export function UnlistedNotice({businessId}: {businessId: string}) {
  const {t} = useTranslation('managedList');
  const business = useMyBusiness(businessId);
  if (!business || business.status === 'approved') {
    return null;
  }
  return (
    <Banner tone="neutral" icon="eye-off-outline" message={t('unlisted')} />
  );
}
