import {useTranslation} from 'react-i18next';
import {
  type ManagedGuideSummary,
  useAdminGuides,
  useDeleteGuide,
} from '../../api/adminGuides';
import type {SheetAction} from '../../components/ActionSheet';
import {Button} from '../../components/Button';
import {canAddRecords} from '../../components/canAddRecords';
import {useConfirm} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {ManagedList} from '../../components/ManagedList';
import {Screen} from '../../components/Screen';
import {ManagedGuideRow} from './components/ManagedGuideRow';

export function AdminGuidesScreen({navigation}: ScreenProps<'AdminGuides'>) {
  const {t} = useTranslation([
    'adminGuides',
    'guides',
    'managedList',
    'common',
  ]);
  const confirm = useConfirm();
  const deleteGuide = useDeleteGuide();
  const query = useAdminGuides();

  async function confirmDeletion({id, title}: ManagedGuideSummary) {
    const isConfirmed = await confirm({
      title: t('delete.title', {title}),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteGuide({id, title});
    }
  }

  function getActions(guide: ManagedGuideSummary): SheetAction[] {
    const params = {guideId: guide.id};
    return [
      {
        icon: 'pencil-outline',
        title: t('common:actions.edit'),
        onPress: () => navigation.navigate('AdminGuideEditor', params),
      },
      {
        icon: 'eye-outline',
        title: t('managedList:openPage'),
        subtitle: guide.is_published ? undefined : t('draftHint'),
        disabled: !guide.is_published,
        onPress: () => navigation.navigate('Guide', params),
      },
      {
        icon: 'trash-can-outline',
        title: t('common:actions.delete'),
        isDestructive: true,
        onPress: () => confirmDeletion(guide),
      },
    ];
  }

  return (
    <Screen
      title={t('guides:title')}
      isScrollable={false}
      footer={
        canAddRecords(query) && (
          <Button
            icon="plus"
            label={t('create')}
            onPress={() => navigation.navigate('AdminGuideEditor')}
          />
        )
      }>
      <ManagedList
        query={query}
        writeTypePrefix="guides."
        emptyState={
          <EmptyState
            icon="map-legend"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        getTitle={guide => guide.title}
        getActions={getActions}
        renderRow={(guide, options) => (
          <ManagedGuideRow guide={guide} {...options} />
        )}
      />
    </Screen>
  );
}
