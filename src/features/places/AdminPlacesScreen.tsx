import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdminPlaces, useDeletePlace} from '../../api/adminPlaces';
import type {PlaceSummary} from '../../api/places';
import type {SheetAction} from '../../components/ActionSheet';
import {Button} from '../../components/Button';
import {useConfirm} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {ManagedList} from '../../components/ManagedList';
import {PlaceRow} from '../../components/PlaceRow';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {createStyles} from '../../theme/createStyles';

export function AdminPlacesScreen({navigation}: ScreenProps<'AdminPlaces'>) {
  const {t} = useTranslation([
    'adminPlaces',
    'places',
    'managedList',
    'common',
  ]);
  const confirm = useConfirm();
  const deletePlace = useDeletePlace();
  const styles = useStyles();
  const [text, setText] = useState('');
  const searchText = text.trim();
  const query = useAdminPlaces(searchText);
  const emptyReason = searchText ? 'noResults' : 'empty';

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

  return (
    <Screen
      title={t('places:title')}
      isScrollable={false}
      toolbar={
        <SearchField
          value={text}
          placeholder={t('search')}
          maxLength={100}
          onChangeText={setText}
          style={styles.search}
        />
      }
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
            icon={searchText ? 'magnify' : 'bank-outline'}
            title={t(`${emptyReason}.title`)}
            message={t(`${emptyReason}.message`)}
          />
        }
        getTitle={place => place.name}
        getActions={getActions}
        renderRow={(place, options) => <PlaceRow place={place} {...options} />}
      />
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  search: {marginHorizontal: spacing.gutter},
}));
