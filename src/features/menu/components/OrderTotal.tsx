import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useFormatters} from '../../../i18n/useFormatters';

export function OrderTotal({totalKurus}: {totalKurus: number}) {
  const {t} = useTranslation('menu');
  const {formatPrice} = useFormatters();
  const label = t('order.approximateTotal');
  const price = formatPrice(totalKurus);
  useAnnouncement(`${label}: ${price}`);

  return (
    <View accessible role="status" testID="order-total">
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text variant="figure">{price}</Text>
    </View>
  );
}
