import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '../../components/Toast';
import {useAppSelector} from '../../store/hooks';

/** Tells the member when the server has ended their session. */
export function SessionExpiryNotifier() {
  const {t} = useTranslation(['app', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const isExpired = useAppSelector(state => state.session.isExpired);

  const showExpiryToast = useEffectEvent(() =>
    showToast({
      tone: 'warning',
      message: t('errors.session_expired'),
      action: {
        label: t('common:actions.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      },
    }),
  );

  useEffect(() => {
    if (isExpired) {
      showExpiryToast();
    }
  }, [isExpired]);

  return null;
}
