import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {View} from 'react-native';
import {handle} from '../../../dev/inMemoryServer/handlers';
import {
  buildMenuItem,
  buildMenuSection,
  buildMenuSize,
  buildPublicMenu,
} from '../../../test/menuFactories';
import {renderWithProviders} from '../../../test/renderWithProviders';
import type {TestServicesOptions} from '../../../test/testServices';
import type {MenuSection} from '../../api/menus';
import * as stepperModule from '../../components/QuantityStepper';
import * as orderTotalModule from './components/OrderTotal';
import * as productCardModule from './components/ProductCard';

async function openMenu(
  section: Partial<MenuSection>,
  options: TestServicesOptions = {},
) {
  const menu = buildPublicMenu([buildMenuSection(section)]);
  const app = await renderWithProviders(<View />, {
    ...options,
    handlers: [handle('get', '/api/v1/venues/{venue_id}/menu', () => menu)],
  });
  await act(() => app.navigation.navigate('Menu', {venueId: menu.venue.id}));
  await screen.findByText(menu.venue.name);
  return app;
}

function buildItemWithSize(size: Parameters<typeof buildMenuSize>[0]) {
  return buildMenuItem({sizes: [buildMenuSize(size)]});
}

afterEach(() => jest.restoreAllMocks());

test('a quantity tap on a 500-item menu re-renders that row and the total only', async () => {
  const cardRenders = jest.spyOn(productCardModule, 'ProductCard');
  const stepperRenders = jest.spyOn(stepperModule, 'QuantityStepper');
  const totalRenders = jest.spyOn(orderTotalModule, 'OrderTotal');
  const items = Array.from({length: 500}, (_, index) =>
    buildMenuItem({name: `Item ${index}`}),
  );
  await openMenu({items});
  await userEvent.press(await screen.findByLabelText('Add Item 0'));
  expect(cardRenders).toHaveBeenCalled();
  [cardRenders, stepperRenders, totalRenders].forEach(spy => spy.mockClear());

  await userEvent.press(screen.getByLabelText('Add Item 1'));

  expect(cardRenders).not.toHaveBeenCalled();
  expect(stepperRenders.mock.calls.map(([props]) => props.name)).toEqual([
    'Item 1',
  ]);
  expect(totalRenders).toHaveBeenCalledTimes(1);
});

test('an excluded allergen is marked beside the size’s other allergens', async () => {
  await openMenu(
    {items: [buildItemWithSize({allergens: ['milk', 'tree_nuts']})]},
    {preferences: {allergenExclusions: ['tree_nuts']}},
  );

  expect(await screen.findByText('Contains tree nuts')).toBeOnTheScreen();
  expect(screen.getByText('Milk')).toBeOnTheScreen();
});

test('an undeclared size says so', async () => {
  await openMenu({items: [buildItemWithSize({allergens: null})]});

  expect(await screen.findByText('Allergens not declared')).toBeOnTheScreen();
});

test('a sold-out size cannot be added', async () => {
  await openMenu({items: [buildItemWithSize({sold_out: true})]});

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add Latte')).toBeNull();
});

test.each(['product', 'catalog'] as const)(
  'a %s shows its alcohol and pork flags',
  async kind => {
    await openMenu({
      kind,
      items: [buildMenuItem({contains_alcohol: true, contains_pork: true})],
    });

    expect(await screen.findByText('Contains alcohol')).toBeOnTheScreen();
    expect(screen.getByText('Contains pork')).toBeOnTheScreen();
  },
);

test('a catalog item shows its lowest price in stock', async () => {
  const sizes = [
    buildMenuSize({label: 'S', price_kurus: 10000, sold_out: true}),
    buildMenuSize({label: 'M', price_kurus: 20000}),
    buildMenuSize({label: 'L', price_kurus: 30000}),
  ];

  await openMenu({kind: 'catalog', items: [buildMenuItem({sizes})]});

  expect(await screen.findByText(/from ₺200/i)).toBeOnTheScreen();
});

test('a catalog item cannot go on the order list', async () => {
  await openMenu({kind: 'catalog'});

  await userEvent.press(await screen.findByText('Latte'));

  expect(await screen.findByText('Price')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add Latte')).toBeNull();
});

test('Ask opens wa.me with the number and the name of the service', async () => {
  const {platform} = await openMenu({
    kind: 'service',
    items: [buildMenuItem({name: 'Saç & Fön'})],
  });

  await userEvent.press(await screen.findByLabelText('Ask about Saç & Fön'));

  expect(platform.links.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(
      /^https:\/\/wa\.me\/905321234567\?text=.*Sa%C3%A7%20%26%20F%C3%B6n/,
    ),
  );
});

test('Ask falls back to SMS when the messaging link does not open', async () => {
  const {platform} = await openMenu({
    kind: 'service',
    items: [buildMenuItem({name: 'Saç & Fön'})],
  });
  jest
    .mocked(platform.links.openUrl)
    .mockRejectedValueOnce(new Error('No handler'));

  await userEvent.press(await screen.findByLabelText('Ask about Saç & Fön'));

  await waitFor(() =>
    expect(platform.links.openUrl).toHaveBeenLastCalledWith(
      expect.stringMatching(
        /^sms:\+905321234567\?&body=.*Sa%C3%A7%20%26%20F%C3%B6n/,
      ),
    ),
  );
});
