import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {getBlockedWrites} from '../../services/writeQueue/writeOrdering';
import {useAppSelector} from '../../store/hooks';
import {useIsMember} from '../../store/sessionSlice';
import type {QueuedWrite} from '../../store/writeQueueSlice';
import {createStyles} from '../../theme/createStyles';
import {ValueSheet} from './components/ValueSheet';
import {WriteCard} from './components/WriteCard';
import {getValueEditor, type ValueEditor} from './valueEditors';

export function PendingWritesScreen() {
  const {t} = useTranslation('pendingWrites');
  const styles = useStyles();
  const isMember = useIsMember();
  const writes = useAppSelector(state => state.writeQueue.writes);
  const unsentWrites = writes.filter(write => write.status !== 'sent');
  const blockedWrites = new Set(getBlockedWrites(writes, Date.now()));
  const [openEditor, setOpenEditor] = useState<ValueEditor>();

  function renderWrite(write: QueuedWrite) {
    const editor = getValueEditor(writes, write);
    return (
      <WriteCard
        write={write}
        isBlocked={blockedWrites.has(write)}
        onEditValue={editor && (() => setOpenEditor(editor))}
      />
    );
  }

  return (
    <Screen title={t('title')} isScrollable={false}>
      <OfflineBanner style={styles.banner} />
      <FlatList
        data={unsentWrites}
        renderItem={({item}) => renderWrite(item)}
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
      {openEditor && (
        <ValueSheet
          editor={openEditor}
          onClose={() => setOpenEditor(undefined)}
        />
      )}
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
