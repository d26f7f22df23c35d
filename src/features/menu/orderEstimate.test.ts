import {
  buildMenuItem,
  buildMenuSection,
  buildMenuSize,
  buildPublicMenu,
} from '../../../test/menuFactories';
import type {MenuSize} from '../../api/menus';
import {estimateOrder, indexOffers} from './orderEstimate';

const TWO_LARGE = {
  id: 'large',
  name: 'Latte (Large)',
  quantity: 2,
  seenPriceKurus: 5500,
};

function estimateTwoLarge(size: Partial<MenuSize>) {
  const item = buildMenuItem({
    sizes: [buildMenuSize({id: 'large', price_kurus: 5500, ...size})],
  });
  return estimateOrder(
    [TWO_LARGE],
    indexOffers(buildPublicMenu([buildMenuSection({items: [item]})])),
  );
}

test('the total is price times quantity', () => {
  expect(estimateTwoLarge({})).toMatchObject({
    totalKurus: 11000,
    unitCount: 2,
    repricedLines: [],
  });
});

test('a changed price changes the total and is reported', () => {
  expect(estimateTwoLarge({price_kurus: 6000})).toMatchObject({
    totalKurus: 12000,
    repricedLines: [{seenPriceKurus: 5500}],
  });
});

test.each([
  ['sold-out', {sold_out: true}],
  ['deleted', {id: 'other'}],
])('a %s size leaves the total and is reported', (_state, size) => {
  expect(estimateTwoLarge(size)).toMatchObject({
    totalKurus: 0,
    unavailableLines: [TWO_LARGE],
  });
});
