import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {type MenuKind, type MenuSource, useMenu} from '../../api/menus';
import {useScreenTap} from '../../api/taps';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ApiError} from '../../services/ApiError';
import {useIsOnline} from '../../services/connectivity';
import {useApiErrors} from '../../services/useApiErrors';
import {parseTableCode} from '../../utils/tableCodes';
import {MenuView} from './components/MenuView';

export function VenueMenuScreen({route}: ScreenProps<'Menu'>) {
  const {venueId, kind, itemId} = route.params;
  return <MenuLoader source={{venueId}} kind={kind} itemId={itemId} />;
}

export function TableMenuScreen({route}: ScreenProps<'TableMenu'>) {
  const {tableCode} = route.params;
  // Every spelling of a code shares one cache entry.
  return (
    <MenuLoader source={{tableCode: parseTableCode(tableCode) ?? tableCode}} />
  );
}

export function MenuPreviewScreen({route}: ScreenProps<'MenuPreview'>) {
  return <MenuLoader source={{businessId: route.params.businessId}} />;
}

interface MenuLoaderProps {
  source: MenuSource;
  kind?: MenuKind;
  itemId?: string;
}

function MenuLoader({source, kind, itemId}: MenuLoaderProps) {
  const {t} = useTranslation('menu');
  const query = useMenu(source);
  const isOnline = useIsOnline();
  const {data: menu, error} = query;
  useScreenTap(
    'businessId' in source ? undefined : menu?.venue.id,
    'menu_open',
  );

  if (error instanceof ApiError && error.status === 404) {
    return <MissingMenu error={error} />;
  }
  if (menu) {
    return (
      <MenuView
        key={`${menu.venue.id}:${kind}:${itemId}`}
        menu={menu}
        source={source}
        initialKind={kind}
        highlightedItemId={itemId}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <Screen title={t(`kinds.${kind ?? 'product'}`)}>
      {isOnline ? (
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      ) : (
        <ErrorState
          icon="cloud-off-outline"
          title={t('missing.offlineTitle')}
          message={t('missing.offlineMessage')}
          onRetry={() => query.refetch()}
        />
      )}
    </Screen>
  );
}

function MissingMenu({error}: {error: ApiError}) {
  const {t} = useTranslation('menu');
  const navigation = useNavigation<ScreenProps<'Menu'>['navigation']>();
  const {getErrorMessage} = useApiErrors();
  const isUnknownCode = error.code === 'unknown_table_code';

  return (
    <Screen title={t('kinds.product')}>
      <EmptyState
        tone="neutral"
        icon={isUnknownCode ? 'qrcode-remove' : 'store-off-outline'}
        title={t(isUnknownCode ? 'missing.codeTitle' : 'missing.venueTitle')}
        message={getErrorMessage(error)}
        action={{
          label: t('missing.scanAgain'),
          icon: 'qrcode-scan',
          onPress: () => navigation.popTo('Tabs', {screen: 'Scan'}),
        }}
      />
    </Screen>
  );
}
