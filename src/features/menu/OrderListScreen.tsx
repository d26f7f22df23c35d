import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {type MenuSource, type PublicMenu, useMenu} from '../../api/menus';
import {Banner} from '../../components/Banner';
import {useConfirm} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryStateScreen} from '../../components/QueryStateScreen';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {getExclusionNames} from '../../i18n/allergenNames';
import {isUnavailableError} from '../../services/ApiError';
import {useKeepAwake} from '../../services/useKeepAwake';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {replaceOrderLines} from '../../store/orderListSlice';
import {joinDetails} from '../../utils/text';
import {OrderChangeNotice} from './components/OrderChangeNotice';
import {OrderLineCard} from './components/OrderLineCard';
import {OrderTotal} from './components/OrderTotal';
import {useOrderEstimate} from './useOrderEstimate';

export function OrderListScreen({route}: ScreenProps<'OrderList'>) {
  const {t} = useTranslation('menu');
  // A link can omit the venue.
  return route.params ? (
    <OrderListLoader source={route.params} />
  ) : (
    <Screen title={t('order.title')}>
      <EmptyOrderList />
    </Screen>
  );
}

function OrderListLoader({source}: {source: MenuSource}) {
  const {t} = useTranslation('menu');
  const query = useMenu(source);
  useKeepAwake();

  return query.data && !isUnavailableError(query.error) ? (
    <OrderList menu={query.data} />
  ) : (
    <QueryStateScreen title={t('order.title')} query={query} />
  );
}

function OrderList({menu}: {menu: PublicMenu}) {
  const {t} = useTranslation('menu');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const estimate = useOrderEstimate(menu);
  const exclusionNames = getExclusionNames(
    useAppSelector(state => state.preferences.allergenExclusions),
  );
  const venueId = menu.venue.id;
  const hasLines = estimate.lines.length > 0;

  async function clearList() {
    const isConfirmed = await confirm({
      title: t('order.clearTitle'),
      message: t('order.clearMessage'),
      confirmLabel: t('order.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(replaceOrderLines({venueId, lines: []}));
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('order.title')}
      subtitle={joinDetails([menu.venue.name, menu.table_label])}
      contentStyle={styles.content}
      actions={
        hasLines && (
          <IconButton
            icon="trash-can-outline"
            label={t('order.clear')}
            onPress={clearList}
          />
        )
      }
      footer={hasLines && <OrderTotal totalKurus={estimate.totalKurus} />}>
      <OrderChangeNotice venueId={venueId} estimate={estimate} />
      {hasLines && exclusionNames.length > 0 && (
        <Banner
          tone="warning"
          icon="alert"
          title={t('order.allergyNote')}
          message={exclusionNames.join(', ')}
        />
      )}
      {estimate.lines.map(line => (
        <OrderLineCard key={line.offer.id} venueId={venueId} line={line} />
      ))}
      {hasLines ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('order.notAnOrder')}
        </Text>
      ) : (
        <EmptyOrderList />
      )}
    </Screen>
  );
}

function EmptyOrderList() {
  const {t} = useTranslation('menu');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="playlist-plus"
      title={t('order.emptyTitle')}
      message={t('order.emptyMessage')}
      action={{label: t('order.backToMenu'), onPress: navigation.goBack}}
    />
  );
}

const styles = StyleSheet.create({content: {gap: 10}});
