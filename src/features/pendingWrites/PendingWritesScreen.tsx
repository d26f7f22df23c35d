import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {getBlockedWrites} from '../../services/writeQueue/writeOrdering';
import {useAppSelector} from '../../store/hooks';
import {useIsMember} from '../../store/sessionSlice';
import {createStyles} from '../../theme/createStyles';
import {WriteCard} from './components/WriteCard';

export function PendingWritesScreen() {
  const {t} = useTranslation('pendingWrites');
  const styles = useStyles();
  const isMember = useIsMember();
  const writes = useAppSelector(state => state.writeQueue.writes);
  const unsentWrites = writes.filter(write => write.status !== 'sent');
  const blockedWrites = new Set(getBlockedWrites(writes, Date.now()));

  return (
    <Screen title={t('title')} isScrollable={false}>
      <OfflineBanner style={styles.banner} />
      <FlatList
        data={unsentWrites}
        renderItem={({item}) => (
          <WriteCard write={item} isBlocked={blockedWrites.has(item)} />
        )}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          isMember ? (
            <EmptyState
              icon="cloud-check-outline"
              tone="success"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          ) : (
            <SignInPrompt />
          )
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  banner: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
  list: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
}));
