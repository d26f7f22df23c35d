import {useTranslation} from 'react-i18next';
import {
  getAuthorName,
  type ReviewAuthor,
  useBlockedMembers,
  useSetBlock,
} from '../../api/reportsAndBlocks';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';

export function BlockedMembersScreen() {
  const {t} = useTranslation(['reviews', 'common']);
  const showToast = useToast();
  const query = useBlockedMembers();
  const setBlock = useSetBlock();

  async function unblockMember(member: ReviewAuthor) {
    await setBlock({member, isBlocked: false});
    showToast({
      message: t('blocks.unblocked', {name: getAuthorName(member)}),
      action: {
        label: t('common:actions.undo'),
        onPress: () => setBlock({member, isBlocked: true}),
      },
    });
  }

  return (
    <Screen
      title={t('blocks.title')}
      subtitle={t('blocks.subtitle')}
      isScrollable={false}>
      <CursorList
        query={query}
        items={query.data}
        getKey={member => member.id}
        renderItem={member => {
          const name = getAuthorName(member);
          return (
            <Card padding="none">
              <ListRow
                leading={<Avatar name={name} />}
                title={name}
                action={
                  <Button
                    size="small"
                    variant="tinted"
                    label={t('blocks.unblock')}
                    aria-label={`${t('blocks.unblock')}: ${name}`}
                    onPress={() => unblockMember(member)}
                  />
                }
              />
            </Card>
          );
        }}
        emptyState={
          <EmptyState
            icon="account-cancel-outline"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
