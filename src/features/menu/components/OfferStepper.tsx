import {QuantityStepper} from '../../../components/QuantityStepper';
import {usePlatform} from '../../../platform/PlatformContext';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  changeOrderQuantities,
  MAX_ORDER_QUANTITY,
  selectOrderLines,
} from '../../../store/orderListSlice';
import {buildOrderLine, type Offer} from '../orderEstimate';

interface OfferStepperProps {
  venueId: string;
  offer: Offer;
}

/** Subscribes to its own quantity only, so a tap re-renders no other row. */
export function OfferStepper({venueId, offer}: OfferStepperProps) {
  const dispatch = useAppDispatch();
  const {haptics} = usePlatform();
  const quantity = useAppSelector(
    state =>
      selectOrderLines(state, venueId).find(line => line.id === offer.id)
        ?.quantity ?? 0,
  );

  function changeQuantity(newQuantity: number) {
    haptics.trigger('selection');
    const lines = [buildOrderLine(offer, newQuantity - quantity)];
    dispatch(changeOrderQuantities({venueId, lines}));
  }

  return (
    <QuantityStepper
      name={offer.fullName}
      value={quantity}
      max={MAX_ORDER_QUANTITY}
      onChange={changeQuantity}
    />
  );
}
