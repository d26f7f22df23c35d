import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MenuSource, PublicMenu} from '../../../api/menus';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {useOrderEstimate} from '../useOrderEstimate';
import {OrderChangeNotice} from './OrderChangeNotice';
import {OrderTotal} from './OrderTotal';

interface OrderBarProps {
  menu: PublicMenu;
  source: MenuSource;
}

/** Renders nothing while the order list is empty. */
export function OrderBar({menu, source}: OrderBarProps) {
  const {t} = useTranslation('menu');
  const navigation = useNavigation();
  const estimate = useOrderEstimate(menu);
  if (estimate.lines.length + estimate.unavailableLines.length === 0) {
    return null;
  }

  return (
    <ActionBar>
      <OrderChangeNotice
        venueId={menu.venue.id}
        estimate={estimate}
        maxChangeCount={2}
      />
      {estimate.unitCount > 0 && (
        <View style={styles.row}>
          <OrderTotal totalKurus={estimate.totalKurus} />
          <Button
            label={t('order.showToStaff', {count: estimate.unitCount})}
            onPress={() => navigation.navigate('OrderList', source)}
            style={styles.button}
          />
        </View>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 14,
    rowGap: 8,
  },
  button: {flexGrow: 1, flexBasis: 150},
});
