import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';

interface SignInPromptProps {
  title?: string;
  /** Says what a member gets here. */
  message?: string;
  icon?: IconName;
}

/** Fills a member-only screen for a guest. */
export function SignInPrompt({
  title,
  message,
  icon = 'account-circle-outline',
}: SignInPromptProps) {
  const {t} = useTranslation(['app', 'common']);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('query.signInTitle')}
      message={message ?? t('query.signInMessage')}
      action={{
        label: t('common:actions.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
