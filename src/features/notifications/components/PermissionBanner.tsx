import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {useAccount, useUpdateAccount} from '../../../api/account';
import {Banner} from '../../../components/Banner';
import {useToast} from '../../../components/Toast';
import type {Permission} from '../../../services/usePermission';

interface PermissionBannerProps {
  permission: Permission;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Explains the permission before its prompt, and offers email once it is denied. */
export function PermissionBanner({
  permission,
  ...bannerProps
}: PermissionBannerProps) {
  const {t} = useTranslation('notifications');
  const showToast = useToast();
  const account = useAccount().data;
  const updateAccount = useUpdateAccount();

  async function acceptEmail() {
    await updateAccount({notify_email: true});
    showToast({message: t('emailOffer.accepted'), tone: 'success'});
  }

  if (permission.status === 'undetermined') {
    return (
      <Banner
        {...bannerProps}
        icon="bell-ring-outline"
        title={t('permission.title')}
        message={t('permission.message')}
        action={{
          label: t('permission.allow'),
          onPress: permission.requestAccess,
        }}
      />
    );
  }
  if (permission.status === 'denied' && account && !account.notify_email) {
    return (
      <Banner
        {...bannerProps}
        icon="email-outline"
        title={t('emailOffer.title')}
        message={t('emailOffer.message', {email: account.email})}
        action={{label: t('emailOffer.accept'), onPress: acceptEmail}}
      />
    );
  }
  return null;
}
