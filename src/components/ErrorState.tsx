import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  icon?: IconName;
  isRetrying?: boolean;
}

export function ErrorState({
  onRetry,
  title,
  message,
  icon = 'cloud-alert-outline',
  isRetrying,
}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title ?? t('errorState.title')}
      message={message ?? t('errorState.message')}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}
