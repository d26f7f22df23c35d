import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';

export function OrderTotal({totalKurus}: {totalKurus: number}) {
  const {t} = useTranslation('menu');
  const {formatPrice} = useFormatters();
  return (
    <View accessible role="status" aria-live="polite" testID="order-total">
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {t('order.approximateTotal')}
      </Text>
      <Text variant="figure">{formatPrice(totalKurus)}</Text>
    </View>
  );
}
