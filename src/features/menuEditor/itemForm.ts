import {z} from 'zod';
import type {EditedItem} from '../../api/menuEditorWrites';
import type {MenuItem, MenuSection} from '../../api/menus';
import {formPhotoSchema} from '../../api/uploads';
import {i18n} from '../../i18n/i18n';
import {ALLERGENS} from '../../utils/allergens';
import {createId} from '../../utils/ids';
import {buildNameSchema, priceSchema} from './fieldSchemas';

export const DIET_TAGS = [
  'vegetarian',
  'vegan',
  'spicy',
  'sugar_free',
  'local',
] as const;
export const MAX_SIZE_COUNT = 50;
export const MAX_TEXT_LENGTH = 500;

const sizeSchema = z.object({
  id: z.string(),
  label: z.string().trim().max(40),
  price_kurus: priceSchema,
  serving_count: z.number(),
  allergens: z.array(z.enum(ALLERGENS)).nullable(),
});

const sizesSchema = z.array(sizeSchema).superRefine((sizes, context) => {
  sizes.forEach(({label}, index) => {
    if (sizes.slice(0, index).some(size => size.label === label)) {
      context.addIssue({
        code: 'custom',
        path: [index, 'label'],
        message: i18n.t(
          label
            ? 'menuEditor:size.labelTaken'
            : 'menuEditor:size.labelRequired',
        ),
      });
    }
  });
});

/** `itemId` is the edited item, whose own name is not a duplicate. */
export function buildItemSchema(
  sections: readonly MenuSection[],
  itemId: string,
) {
  return z
    .object({
      sectionId: z.string(),
      name: buildNameSchema(120),
      description: z.string().trim().max(MAX_TEXT_LENGTH),
      ingredients: z.string().trim().max(MAX_TEXT_LENGTH),
      photo: formPhotoSchema.nullable(),
      calories: z.number().min(0).max(20_000).nullable(),
      duration_minutes: z.number().min(1).max(1440).nullable(),
      tags: z.array(z.enum(DIET_TAGS)),
      contains_alcohol: z.boolean(),
      contains_pork: z.boolean(),
      is_active: z.boolean(),
      sizes: sizesSchema,
    })
    .refine(
      ({sectionId, name}) =>
        !sections
          .find(section => section.id === sectionId)
          ?.items.some(item => item.id !== itemId && item.name === name),
      {path: ['name'], error: () => i18n.t('menuEditor:item.nameTaken')},
    );
}

type ItemSchema = ReturnType<typeof buildItemSchema>;
export type ItemFormValues = z.input<ItemSchema>;
export type ValidItemValues = z.output<ItemSchema>;

/** A new size is undeclared until the owner declares it. */
export function createSizeValues(): ItemFormValues['sizes'][number] {
  return {
    id: createId(),
    label: '',
    price_kurus: null,
    serving_count: 1,
    allergens: null,
  };
}

function isAlcoholicSection(section?: MenuSection): boolean {
  const items = section?.items ?? [];
  return items.length > 0 && items.every(item => item.contains_alcohol);
}

/** A new item in a section of alcoholic drinks starts as alcoholic. */
export function buildItemValues(
  section?: MenuSection,
  item?: MenuItem,
): ItemFormValues {
  return {
    sectionId: section?.id ?? '',
    name: item?.name ?? '',
    description: item?.description ?? '',
    ingredients: item?.ingredients ?? '',
    photo: item?.photo ?? null,
    calories: item?.calories ?? null,
    duration_minutes: item?.duration_minutes ?? null,
    tags: DIET_TAGS.filter(tag => item?.tags.includes(tag)),
    contains_alcohol: item?.contains_alcohol ?? isAlcoholicSection(section),
    contains_pork: item?.contains_pork ?? false,
    is_active: item?.is_active ?? true,
    sizes: item?.sizes.map(size => ({
      id: size.id,
      label: size.label,
      price_kurus: size.price_kurus,
      serving_count: size.serving_count,
      allergens: size.allergens,
    })) ?? [createSizeValues()],
  };
}

export function buildEditedItem(
  id: string,
  version: number,
  values: Omit<ValidItemValues, 'sectionId'>,
): EditedItem {
  const sizes = values.sizes.map(size => ({...size, sold_out: false}));
  return {...values, id, version, sizes};
}
