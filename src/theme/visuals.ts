import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';

export type IconName = MaterialDesignIconsIconName;

/** How a category is drawn on chips, map pins and in place of a photo. */
export interface Visual {
  icon: IconName;
  /** A solid fill that carries a white icon. */
  color: string;
  gradient: [string, string];
}

const palettes = {
  brown: {color: '#8A5A33', gradient: ['#C8935F', '#57341B']},
  orange: {color: '#BC4B26', gradient: ['#E8834A', '#8A2A1E']},
  pink: {color: '#B04470', gradient: ['#E58FAE', '#86335A']},
  amber: {color: '#946A12', gradient: ['#D4A640', '#70500F']},
  purple: {color: '#8A3FB0', gradient: ['#B25FCB', '#3F1E6B']},
  violet: {color: '#6F52CC', gradient: ['#9C86E0', '#3E2C80']},
  blue: {color: '#2F6AA8', gradient: ['#6FA3D6', '#24466F']},
  teal: {color: '#17767A', gradient: ['#4DB3B0', '#12494F']},
  green: {color: '#2E7D32', gradient: ['#69B583', '#1D5238']},
  slate: {color: '#56627A', gradient: ['#8794AD', '#333C50']},
} satisfies Record<string, Omit<Visual, 'icon'>>;

export const categoryVisuals = {
  cafe: {icon: 'coffee', ...palettes.brown},
  restaurant: {icon: 'silverware-fork-knife', ...palettes.orange},
  bakery: {icon: 'cupcake', ...palettes.pink},
  fast_food: {icon: 'hamburger', ...palettes.amber},
  bar: {icon: 'glass-cocktail', ...palettes.purple},
  shop: {icon: 'shopping', ...palettes.teal},
  beauty: {icon: 'content-cut', ...palettes.blue},
  culture: {icon: 'drama-masks', ...palettes.violet},
  sport: {icon: 'dumbbell', ...palettes.green},
  services: {icon: 'wrench', ...palettes.slate},
} satisfies Record<string, Visual>;

export const placeKindVisuals = {
  museum: {icon: 'bank', ...palettes.violet},
  park: {icon: 'tree', ...palettes.green},
  historic: {icon: 'castle', ...palettes.amber},
} satisfies Record<string, Visual>;

export const eventTypeVisuals = {
  concert: {icon: 'music-note', ...palettes.purple},
  festival: {icon: 'party-popper', ...palettes.orange},
  exhibition: {icon: 'palette', ...palettes.green},
  workshop: {icon: 'brush', ...palettes.blue},
} satisfies Record<string, Visual>;

export const interestVisuals = {
  coffee: {icon: 'coffee', ...palettes.brown},
  local_food: {icon: 'pot-steam', ...palettes.orange},
  breakfast: {icon: 'egg-fried', ...palettes.amber},
  desserts: {icon: 'cupcake', ...palettes.pink},
  world_food: {icon: 'noodles', ...palettes.teal},
  nightlife: {icon: 'weather-night', ...palettes.violet},
  music: {icon: 'music-note', ...palettes.purple},
  art: {icon: 'palette', ...palettes.blue},
  history: {icon: 'castle', ...palettes.amber},
  nature: {icon: 'tree', ...palettes.green},
  books: {icon: 'book-open-page-variant', ...palettes.slate},
  shopping: {icon: 'shopping', ...palettes.teal},
  self_care: {icon: 'spa', ...palettes.pink},
  workshops: {icon: 'brush', ...palettes.blue},
  family: {icon: 'human-male-female-child', ...palettes.orange},
} satisfies Record<string, Visual>;

/** For content that has no category of its own. */
export const contentVisuals = {
  venue: {icon: 'storefront', ...palettes.brown},
  place: {icon: 'map-marker', ...palettes.green},
  event: {icon: 'calendar-star', ...palettes.purple},
  campaign: {icon: 'tag', ...palettes.amber},
  guide: {icon: 'map-legend', ...palettes.teal},
  product: {icon: 'silverware-variant', ...palettes.orange},
  reward: {icon: 'gift', ...palettes.amber},
  image: {icon: 'image', ...palettes.slate},
} satisfies Record<string, Visual>;

export type BusinessCategory = keyof typeof categoryVisuals;
export type PlaceKind = keyof typeof placeKindVisuals;
export type EventType = keyof typeof eventTypeVisuals;
export type Interest = keyof typeof interestVisuals;

export const BUSINESS_CATEGORIES = Object.keys(
  categoryVisuals,
) as BusinessCategory[];
export const PLACE_KINDS = Object.keys(placeKindVisuals) as PlaceKind[];
export const EVENT_TYPES = Object.keys(eventTypeVisuals) as EventType[];
export const INTERESTS = Object.keys(interestVisuals) as Interest[];

export const avatarColors = Object.values(palettes).map(({color}) => color);
