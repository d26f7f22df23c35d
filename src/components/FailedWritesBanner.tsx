import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {translateErrorCode} from '../i18n/i18n';
import {useAppSelector} from '../store/hooks';
import {Banner} from './Banner';

/** Shows the oldest refused write whose type starts with `typePrefix`, until it is resolved. */
export function FailedWritesBanner({typePrefix}: {typePrefix: string}) {
  const {t} = useTranslation(['pendingWrites', 'app']);
  const navigation = useNavigation();
  const write = useAppSelector(state =>
    state.writeQueue.writes.find(
      ({type, status}) => status === 'failed' && type.startsWith(typePrefix),
    ),
  );
  if (!write?.error) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      title={t('failureToast', {description: write.description})}
      message={
        translateErrorCode(write.error.code, write.error.params) ??
        t('app:errors.unknown')
      }
      action={{
        label: t('review'),
        onPress: () => navigation.navigate('PendingWrites'),
      }}
    />
  );
}
