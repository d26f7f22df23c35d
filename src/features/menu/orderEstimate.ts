import type {Combo, MenuItem, MenuSize, PublicMenu} from '../../api/menus';
import type {OrderLine} from '../../store/orderListSlice';
import {formatLine, formatSizeName} from '../../utils/menuEntries';

/** A size or combo that can be put on the order list. */
export interface Offer {
  id: string;
  title: string;
  /** The size's label, or the combo's contents. */
  detail: string;
  /** Identifies the offer on its own, such as "Latte (Large)". */
  fullName: string;
  priceKurus: number;
  isAvailable: boolean;
  allergens: MenuSize['allergens'];
  /** The known part of a combo whose `allergens` is null. */
  declaredAllergens?: Combo['declared_allergens'];
}

export interface EstimatedLine {
  offer: Offer;
  quantity: number;
  seenPriceKurus: number;
}

export interface OrderEstimate {
  lines: EstimatedLine[];
  totalKurus: number;
  unitCount: number;
  repricedLines: EstimatedLine[];
  /** Sold out or removed since they were added. They do not count in the total. */
  unavailableLines: OrderLine[];
}

export function buildSizeOffer(item: MenuItem, size: MenuSize): Offer {
  return {
    id: size.id,
    title: item.name,
    detail: size.label,
    fullName: formatSizeName(item.name, size.label),
    priceKurus: size.price_kurus,
    isAvailable: !size.sold_out,
    allergens: size.allergens,
  };
}

export function buildComboOffer(combo: Combo): Offer {
  return {
    id: combo.id,
    title: combo.name,
    detail: combo.lines
      .map(line => formatLine(line.quantity, line.item_name, line.size_label))
      .join(', '),
    fullName: combo.name,
    priceKurus: combo.price_kurus,
    isAvailable: combo.is_available,
    allergens: combo.allergens,
    declaredAllergens: combo.declared_allergens,
  };
}

export function indexOffers(menu: PublicMenu): Map<string, Offer> {
  const offers = [
    ...menu.sections
      .flatMap(section => section.items)
      .flatMap(item => item.sizes.map(size => buildSizeOffer(item, size))),
    ...menu.combos.map(buildComboOffer),
  ];
  return new Map(offers.map(offer => [offer.id, offer]));
}

export function buildOrderLine(offer: Offer, quantity: number): OrderLine {
  return {
    id: offer.id,
    name: offer.fullName,
    quantity,
    seenPriceKurus: offer.priceKurus,
  };
}

/** Prices `orderLines` at the current prices in `offersById`. */
export function estimateOrder(
  orderLines: readonly OrderLine[],
  offersById: ReadonlyMap<string, Offer>,
): OrderEstimate {
  const lines = orderLines.flatMap(({id, quantity, seenPriceKurus}) => {
    const offer = offersById.get(id);
    return offer?.isAvailable ? [{offer, quantity, seenPriceKurus}] : [];
  });
  return {
    lines,
    totalKurus: lines.reduce(
      (total, line) => total + line.offer.priceKurus * line.quantity,
      0,
    ),
    unitCount: lines.reduce((count, line) => count + line.quantity, 0),
    repricedLines: lines.filter(
      line => line.seenPriceKurus !== line.offer.priceKurus,
    ),
    unavailableLines: orderLines.filter(
      line => !offersById.get(line.id)?.isAvailable,
    ),
  };
}
