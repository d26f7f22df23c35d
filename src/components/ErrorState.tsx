import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';
import {useAnnouncement} from './useAnnouncement';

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
  const heading = title ?? t('errorState.title');
  useAnnouncement(heading);

  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={heading}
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
