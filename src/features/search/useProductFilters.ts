import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProductOrder} from '../../api/search';
import {useToast} from '../../components/Toast';
import {usePosition} from '../../services/usePosition';
import {useAppSelector} from '../../store/hooks';

export type ProductFilters = ReturnType<typeof useProductFilters>;

export function useProductFilters() {
  const {t} = useTranslation('search');
  const showToast = useToast();
  const {position, requestPosition} = usePosition();
  const exclusions = useAppSelector(
    state => state.preferences.allergenExclusions,
  );
  const [chosenOrder, setChosenOrder] = useState<ProductOrder>('relevance');
  const [isOpenNow, setIsOpenNow] = useState(false);
  const [appliesExclusions, setAppliesExclusions] = useState(false);
  // The permission can be withdrawn while the distance order is chosen.
  const order =
    chosenOrder === 'distance' && !position ? 'relevance' : chosenOrder;

  async function toggleOrder(nextOrder: ProductOrder) {
    if (nextOrder === 'distance' && !(position ?? (await requestPosition()))) {
      showToast({message: t('filters.needsLocation'), tone: 'warning'});
      return;
    }
    setChosenOrder(nextOrder === order ? 'relevance' : nextOrder);
  }

  return {
    position,
    order,
    isOpenNow,
    excludedAllergens: appliesExclusions ? exclusions : [],
    toggleOrder,
    setIsOpenNow,
    setAppliesExclusions,
  };
}
