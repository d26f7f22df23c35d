import {useMemo} from 'react';
import type {PublicMenu} from '../../api/menus';
import {useAppSelector} from '../../store/hooks';
import {selectOrderLines} from '../../store/orderListSlice';
import {estimateOrder, indexOffers, type OrderEstimate} from './orderEstimate';

/** Re-renders its caller on every quantity change, so keep it out of the list's ancestors. */
export function useOrderEstimate(menu: PublicMenu): OrderEstimate {
  const lines = useAppSelector(state => selectOrderLines(state, menu.venue.id));
  const offersById = useMemo(() => indexOffers(menu), [menu]);
  return estimateOrder(lines, offersById);
}
