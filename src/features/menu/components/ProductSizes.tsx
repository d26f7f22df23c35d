import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MenuItem} from '../../../api/menus';
import {AllergenBadges} from '../../../components/AllergenBadges';
import {joinDetails} from '../../../utils/text';
import {buildSizeOffer} from '../orderEstimate';
import {OfferRow} from './OfferRow';

interface ProductSizesProps {
  venueId: string;
  item: MenuItem;
}

export function ProductSizes({venueId, item}: ProductSizesProps) {
  const {t} = useTranslation('menu');

  return (
    <View>
      {item.sizes.map((size, index) => {
        const servingLabel =
          size.serving_count > 1
            ? t('serves', {count: size.serving_count})
            : '';
        const label = joinDetails([...new Set([size.label, servingLabel])]);
        const badges = <AllergenBadges allergens={size.allergens} />;
        const hasOwnBadgeLine =
          label !== '' &&
          (size.allergens === null || size.allergens.length > 1);
        return (
          // Keyed by position, so that the list can recycle the card.
          <OfferRow
            key={index}
            venueId={venueId}
            offer={buildSizeOffer(item, size)}
            label={label}
            unavailableLabel={t('soldOut')}
            inlineBadges={!hasOwnBadgeLine && badges}
            badges={hasOwnBadgeLine && badges}
          />
        );
      })}
    </View>
  );
}
