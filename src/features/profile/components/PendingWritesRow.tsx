import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../../components/ListRow';
import {useAppSelector} from '../../../store/hooks';
import {countWrites} from '../../../store/writeQueueSlice';

export function PendingWritesRow() {
  const {t} = useTranslation('profile');
  const navigation = useNavigation();
  const pendingCount = useAppSelector(state => countWrites(state, 'pending'));
  const failedCount = useAppSelector(state => countWrites(state, 'failed'));

  return (
    <ListRow
      icon={failedCount > 0 ? 'cloud-alert-outline' : 'cloud-upload-outline'}
      title={t('pendingWrites')}
      tone={failedCount > 0 ? 'warning' : 'accent'}
      subtitle={
        failedCount > 0 ? t('failedCount', {count: failedCount}) : undefined
      }
      value={pendingCount > 0 ? String(pendingCount) : undefined}
      onPress={() => navigation.navigate('PendingWrites')}
    />
  );
}
