import {
  categoryVisuals,
  contentVisuals,
  interestVisuals,
  type Visual,
} from './visuals';

const courseVisuals = {
  main: categoryVisuals.restaurant,
  snack: {...categoryVisuals.fast_food, icon: 'food-croissant'},
  drink: {...categoryVisuals.cafe, icon: 'cup'},
  dessert: categoryVisuals.bakery,
  other: contentVisuals.product,
} satisfies Record<string, Visual>;

const kindVisuals = {
  service: {...interestVisuals.self_care, icon: 'star-four-points'},
  catalog: {...categoryVisuals.shop, icon: 'tag'},
} satisfies Record<string, Visual>;

export const comboVisual: Visual = {...contentVisuals.campaign, icon: 'food'};

/** Returns what is drawn for a section's items that have no photo. */
export function getSectionVisual(section: {
  kind: 'product' | keyof typeof kindVisuals;
  course: keyof typeof courseVisuals;
}): Visual {
  return section.kind === 'product'
    ? courseVisuals[section.course]
    : kindVisuals[section.kind];
}
