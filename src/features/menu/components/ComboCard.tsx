import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Combo} from '../../../api/menus';
import {AllergenBadges} from '../../../components/AllergenBadges';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {useFormatters} from '../../../i18n/useFormatters';
import {comboVisual} from '../../../theme/menuVisuals';
import {buildComboOffer} from '../orderEstimate';
import {ItemSummary} from './ItemSummary';
import {OfferRow} from './OfferRow';

interface ComboCardProps {
  venueId: string;
  combo: Combo;
}

export function ComboCard({venueId, combo}: ComboCardProps) {
  const {t} = useTranslation('menu');
  const {formatPrice} = useFormatters();
  const offer = buildComboOffer(combo);
  // Advertising a discount on alcohol is illegal in Turkey.
  const showsSavings = combo.savings_kurus > 0 && !combo.contains_alcohol;

  return (
    <Card padding="compact" style={styles.card}>
      <ItemSummary
        name={combo.name}
        description={offer.detail}
        photo={combo.photo}
        visual={comboVisual}
        facts={combo}
      />
      <OfferRow
        venueId={venueId}
        offer={offer}
        label={
          combo.serving_count > 1
            ? t('serves', {count: combo.serving_count})
            : ''
        }
        unavailableLabel={t('unavailable')}
        badges={
          <>
            {showsSavings && (
              <Badge
                tone="reward"
                icon="tag"
                label={t('saves', {amount: formatPrice(combo.savings_kurus)})}
              />
            )}
            <AllergenBadges
              allergens={combo.allergens}
              declaredAllergens={combo.declared_allergens}
            />
          </>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 4, paddingBottom: 6}});
