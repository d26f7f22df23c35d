import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdminBusinesses} from '../../api/adminBusinesses';
import type {BusinessStatus} from '../../api/businesses';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {TabStrip} from '../../components/TabStrip';
import {createStyles} from '../../theme/createStyles';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {AdminBusinessCard} from './components/AdminBusinessCard';

const STATUSES: BusinessStatus[] = [
  'pending',
  'approved',
  'rejected',
  'suspended',
];

export function AdminBusinessesScreen({
  route,
  navigation,
}: ScreenProps<'AdminBusinesses'>) {
  const {t} = useTranslation(['adminBusinesses', 'businessConsole']);
  const styles = useStyles();
  const status =
    STATUSES.find(value => value === route.params?.status) ?? 'pending';
  const isAdverse = status === 'rejected' || status === 'suspended';
  const [text, setText] = useState('');
  const searchQuery = useDebouncedValue(text.trim());
  const query = useAdminBusinesses(status, searchQuery);
  const openCreator = () => navigation.navigate('AdminVenueCreator');

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={
        query.data && (
          <IconButton
            icon="plus"
            variant="accent"
            label={t('add')}
            onPress={openCreator}
          />
        )
      }
      toolbar={
        <>
          <SearchField
            value={text}
            placeholder={t('search')}
            maxLength={100}
            onChangeText={setText}
            style={styles.search}
          />
          <TabStrip
            options={STATUSES.map(value => ({
              value,
              label: t(`businessConsole:statuses.${value}`),
            }))}
            value={status}
            onChange={value => navigation.setParams({status: value})}
          />
        </>
      }>
      <CursorList
        key={status}
        query={query}
        items={query.data}
        getKey={business => business.id}
        renderItem={business => <AdminBusinessCard business={business} />}
        emptyState={
          searchQuery ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={t('empty.searchTitle')}
              message={t('empty.searchMessage')}
            />
          ) : (
            <EmptyState
              icon="storefront-outline"
              title={t(`empty.${status}`)}
              message={t(isAdverse ? 'empty.adverseMessage' : 'empty.message')}
              action={
                isAdverse
                  ? undefined
                  : {label: t('add'), icon: 'plus', onPress: openCreator}
              }
            />
          )
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({spacing}) => ({
  search: {marginHorizontal: spacing.gutter},
}));
