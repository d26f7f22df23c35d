import type {
  MenuItem,
  MenuSection,
  MenuSize,
  PublicMenu,
} from '../src/api/menus';
import {createId} from '../src/utils/ids';

export function buildMenuSize(overrides: Partial<MenuSize> = {}): MenuSize {
  return {
    id: createId(),
    label: '',
    price_kurus: 4000,
    allergens: [],
    serving_count: 1,
    sold_out: false,
    ...overrides,
  };
}

export function buildMenuItem(overrides: Partial<MenuItem> = {}): MenuItem {
  return {
    id: createId(),
    version: 1,
    name: 'Latte',
    description: '',
    ingredients: '',
    photo: null,
    calories: null,
    duration_minutes: null,
    tags: [],
    contains_alcohol: false,
    contains_pork: false,
    is_active: true,
    sizes: [buildMenuSize()],
    ...overrides,
  };
}

export function buildMenuSection(
  overrides: Partial<MenuSection> = {},
): MenuSection {
  return {
    id: createId(),
    version: 1,
    name: 'Hot drinks',
    kind: 'product',
    course: 'drink',
    items: [buildMenuItem()],
    ...overrides,
  };
}

export function buildPublicMenu(sections: MenuSection[]): PublicMenu {
  return {
    venue: {
      id: 'venue00000000001',
      name: 'Köprübaşı Kahve',
      category: 'cafe',
      phone: '',
      messaging_number: '+905321234567',
      meal_helper_on: false,
    },
    table_label: null,
    prices_updated_at: null,
    sections,
    combos: [],
  };
}
