import {useTranslation} from 'react-i18next';

import {
  useInbox,
  useMarkAllRead,
  useMarkRead,
  useUnreadCount,
  type InboxEntry,
} from '../../api/notifications';
import {EmptyState} from '../../components/EmptyState';
import {HistoryList} from '../../components/HistoryList';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {useOpenLink} from '../../services/useOpenLink';
import {usePermission} from '../../services/usePermission';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {dismissPermissionBanner} from '../../store/notificationsSlice';
import {useIsMember} from '../../store/sessionSlice';
import {createStyles} from '../../theme/createStyles';
import {InboxRow} from './components/InboxRow';
import {PermissionBanner} from './components/PermissionBanner';

export function InboxScreen({navigation}: ScreenProps<'Inbox'>) {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isMember = useIsMember();
  const query = useInbox();
  const unreadCount = useUnreadCount();
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();
  const openLink = useOpenLink();
  const permission = usePermission('notifications');
  const isBannerDismissed = useAppSelector(
    state => state.notifications.isPermissionBannerDismissed,
  );
  const newestEntry = query.data?.[0];

  function openEntry(entry: InboxEntry) {
    openLink(entry.link);
    if (!entry.is_read) {
      markRead(entry.id);
    }
  }

  if (!isMember) {
    return (
      <Screen title={t('inbox.title')}>
        <SignInPrompt
          icon="bell-outline"
          title={t('guest.title')}
          message={t('guest.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={
        unreadCount > 0
          ? t('inbox.unreadCount', {count: unreadCount})
          : undefined
      }
      isScrollable={false}
      actions={
        <>
          {unreadCount > 0 && newestEntry && (
            <IconButton
              icon="check-all"
              label={t('inbox.markAllRead')}
              onPress={() => markAllRead(newestEntry)}
            />
          )}
          <IconButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }>
      <HistoryList
        query={query}
        header={
          isBannerDismissed ? undefined : (
            <PermissionBanner
              permission={permission}
              onDismiss={() => dispatch(dismissPermissionBanner())}
              style={styles.banner}
            />
          )
        }
        renderEntry={entry => (
          <InboxRow entry={entry} onPress={() => openEntry(entry)} />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={{
              label: t('inbox.emptyAction'),
              onPress: () => openLink('/nearby'),
            }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  banner: {marginBottom: spacing.md},
}));
