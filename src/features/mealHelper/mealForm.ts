import {z} from 'zod';
import {i18n} from '../../i18n/i18n';
import type {IconName} from '../../theme/visuals';
import {MAX_PRICE_KURUS} from '../../utils/menuEntries';

export const MAX_PARTY_SIZE = 20;
export const CRAVINGS = ['anything', 'filling', 'light', 'sweet'] as const;
export const DIETS = ['vegetarian', 'vegan', 'pork_free'] as const;

export const choiceIcons = {
  anything: 'dice-5-outline',
  filling: 'food-drumstick-outline',
  light: 'food-croissant',
  sweet: 'cupcake',
  vegetarian: 'leaf',
  vegan: 'sprout',
  pork_free: 'pig-variant-outline',
} satisfies Record<(typeof CRAVINGS | typeof DIETS)[number], IconName>;

const budgetError = {error: () => i18n.t('mealHelper:form.budgetRequired')};

export const mealFormSchema = z.object({
  budget_kurus: z
    .number(budgetError)
    .min(1, budgetError)
    .max(MAX_PRICE_KURUS, budgetError),
  party_size: z.number(),
  craving: z.enum(CRAVINGS),
  diets: z.array(z.enum(DIETS)),
});

export type MealFormValues = z.infer<typeof mealFormSchema>;
