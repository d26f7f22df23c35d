import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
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
      icon="cloud-upload-outline"
      title={t('pendingWrites')}
      value={failedCount === 0 && pendingCount > 0 ? String(pendingCount) : ''}
      trailing={
        failedCount > 0 && (
          <Badge
            tone="warning"
            label={t('failedCount', {count: failedCount})}
          />
        )
      }
      onPress={() => navigation.navigate('PendingWrites')}
    />
  );
}
