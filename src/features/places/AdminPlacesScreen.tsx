import {useTranslation} from 'react-i18next';
import {useAccount} from '../../api/account';
import {useAdminPlaces, useDeletePlace} from '../../api/adminPlaces';
import type {PlaceSummary} from '../../api/places';
import type {SheetAction} from '../../components/ActionSheet';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {ManagedList} from '../../components/ManagedList';
import {PlaceRow} from '../../components/PlaceRow';
import {Screen} from '../../components/Screen';
import {useIsMember} from '../../store/sessionSlice';

export function AdminPlacesScreen({navigation}: ScreenProps<'AdminPlaces'>) {
  const {t} = useTranslation([
    'adminPlaces',
    'places',
    'managedList',
    'common',
  ]);
  const confirm = useConfirm();
  const deletePlace = useDeletePlace();
  const query = useAdminPlaces();
  const role = useAccount().data?.role;
  const isMember = useIsMember();

  async function confirmDeletion({id, name}: PlaceSummary) {
    const isConfirmed = await confirm({
      title: t('delete.title', {name}),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePlace({id, name});
    }
  }

  function getActions(place: PlaceSummary): SheetAction[] {
    const params = {placeId: place.id};
    return [
      {
        icon: 'pencil-outline',
        title: t('common:actions.edit'),
        onPress: () => navigation.navigate('AdminPlaceEditor', params),
      },
      {
        icon: 'eye-outline',
        title: t('managedList:openPage'),
        onPress: () => navigation.navigate('Place', params),
      },
      {
        icon: 'trash-can-outline',
        title: t('common:actions.delete'),
        isDestructive: true,
        onPress: () => confirmDeletion(place),
      },
    ];
  }

  // The list of places is public, so the server's refusal would come only with the first write.
  if (!isMember || role === 'member') {
    return (
      <Screen title={t('places:title')}>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('editorsOnly.title')}
          message={t('editorsOnly.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('places:title')}
      isScrollable={false}
      footer={
        <Button
          icon="plus"
          label={t('create')}
          onPress={() => navigation.navigate('AdminPlaceEditor')}
        />
      }>
      <ManagedList
        query={query}
        writeTypePrefix="places."
        emptyState={
          <EmptyState
            icon="bank-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        getTitle={place => place.name}
        getActions={getActions}
        renderRow={(place, options) => <PlaceRow place={place} {...options} />}
      />
    </Screen>
  );
}
