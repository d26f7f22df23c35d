import {getLanguage, i18n} from '../i18n/i18n';
import {formatPrice} from '../utils/money';
import {buildRequest} from './client';
import {type Combo, type MenuItem, menuKeys, type MenuSection} from './menus';
import {defineWrite} from './queuedWrites';
import type {FormPhoto} from './uploads';

interface BusinessInput {
  businessId: string;
}

/** The entry's `version` is the one that the edit is based on. */
interface SaveInput extends BusinessInput {
  isNew: boolean;
}

interface DeleteInput extends BusinessInput {
  id: string;
  name: string;
}

export type EditedItem = MenuItem & {photo: FormPhoto | null};
export type EditedCombo = Pick<
  Combo,
  'id' | 'version' | 'name' | 'price_kurus' | 'serving_count' | 'lines'
>;

/** The key of a section, item or combo in the write queue. */
export function buildEntryKey(entryId: string): string {
  return `menuEntry:${entryId}`;
}

function buildCommonDetails(
  businessId: string,
  entryId: string,
  description: string,
) {
  return {
    description,
    resourceKey: buildEntryKey(entryId),
    invalidates: [menuKeys.editor(businessId), menuKeys.public],
  };
}

/** The description lists `prices`, so that a conflict shows what was entered. */
function buildSaveDetails(
  businessId: string,
  {id, name}: {id: string; name: string},
  prices: readonly {label?: string; price_kurus: number}[] = [],
) {
  const priceList = prices
    .map(({label = '', price_kurus: priceKurus}) =>
      `${label} ${formatPrice(priceKurus, getLanguage())}`.trim(),
    )
    .join(', ');
  const title = i18n.t('menuEditor:writes.save', {name});
  return buildCommonDetails(
    businessId,
    id,
    priceList ? `${title} (${priceList})` : title,
  );
}

function buildDeleteDetails({businessId, id, name}: DeleteInput) {
  return buildCommonDetails(
    businessId,
    id,
    i18n.t('menuEditor:writes.delete', {name}),
  );
}

export const saveSectionWrite = defineWrite(
  'menus.saveSection',
  ({
    businessId,
    isNew,
    section,
  }: SaveInput & {section: Omit<MenuSection, 'items'>}) => {
    const {id, version, ...fields} = section;
    const path = {business_id: businessId};
    return {
      ...buildSaveDetails(businessId, section),
      request: isNew
        ? buildRequest(
            'post',
            '/api/v1/businesses/{business_id}/menu/sections',
            {
              path,
              body: {...fields, id},
            },
          )
        : buildRequest(
            'put',
            '/api/v1/businesses/{business_id}/menu/sections/{section_id}',
            {
              path: {...path, section_id: id},
              body: {...fields, base_version: version},
            },
          ),
    };
  },
);

export const deleteSectionWrite = defineWrite(
  'menus.deleteSection',
  (input: DeleteInput) => ({
    ...buildDeleteDetails(input),
    request: buildRequest(
      'delete',
      '/api/v1/businesses/{business_id}/menu/sections/{section_id}',
      {
        path: {business_id: input.businessId, section_id: input.id},
      },
    ),
  }),
);

export const saveItemWrite = defineWrite(
  'menus.saveItem',
  ({
    businessId,
    isNew,
    sectionId,
    item,
  }: SaveInput & {sectionId: string; item: EditedItem}) => {
    const {id, version, photo, ...fields} = item;
    const path = {business_id: businessId};
    const body = {
      ...fields,
      section_id: sectionId,
      photo_id: photo?.id ?? null,
    };
    return {
      ...buildSaveDetails(businessId, item, item.sizes),
      dependsOn: [buildEntryKey(sectionId)],
      photos: photo ? [photo] : [],
      request: isNew
        ? buildRequest('post', '/api/v1/businesses/{business_id}/menu/items', {
            path,
            body: {...body, id},
          })
        : buildRequest(
            'put',
            '/api/v1/businesses/{business_id}/menu/items/{item_id}',
            {
              path: {...path, item_id: id},
              body: {...body, base_version: version},
            },
          ),
    };
  },
);

export const deleteItemWrite = defineWrite(
  'menus.deleteItem',
  (input: DeleteInput) => ({
    ...buildDeleteDetails(input),
    request: buildRequest(
      'delete',
      '/api/v1/businesses/{business_id}/menu/items/{item_id}',
      {
        path: {business_id: input.businessId, item_id: input.id},
      },
    ),
  }),
);

export const setSoldOutWrite = defineWrite(
  'menus.setSoldOut',
  (
    input: BusinessInput & {sizeId: string; name: string; isSoldOut: boolean},
  ) => ({
    ...buildCommonDetails(
      input.businessId,
      input.sizeId,
      i18n.t('menuEditor:writes.soldOut', {name: input.name}),
    ),
    request: buildRequest(
      'put',
      '/api/v1/businesses/{business_id}/menu/sizes/{size_id}/sold-out',
      {
        path: {business_id: input.businessId, size_id: input.sizeId},
        body: {sold_out: input.isSoldOut},
      },
    ),
  }),
);

export const saveComboWrite = defineWrite(
  'menus.saveCombo',
  ({
    businessId,
    isNew,
    combo,
    itemIds,
  }: SaveInput & {combo: EditedCombo; itemIds: string[]}) => {
    const path = {business_id: businessId};
    const body = {
      name: combo.name,
      price_kurus: combo.price_kurus,
      serving_count: combo.serving_count,
      lines: combo.lines.flatMap(({size_id, quantity}) =>
        size_id ? {size_id, quantity} : [],
      ),
    };
    return {
      ...buildSaveDetails(businessId, combo, [combo]),
      dependsOn: itemIds.map(buildEntryKey),
      request: isNew
        ? buildRequest('post', '/api/v1/businesses/{business_id}/menu/combos', {
            path,
            body: {...body, id: combo.id},
          })
        : buildRequest(
            'put',
            '/api/v1/businesses/{business_id}/menu/combos/{combo_id}',
            {
              path: {...path, combo_id: combo.id},
              body: {...body, base_version: combo.version},
            },
          ),
    };
  },
);

export const deleteComboWrite = defineWrite(
  'menus.deleteCombo',
  (input: DeleteInput) => ({
    ...buildDeleteDetails(input),
    request: buildRequest(
      'delete',
      '/api/v1/businesses/{business_id}/menu/combos/{combo_id}',
      {
        path: {business_id: input.businessId, combo_id: input.id},
      },
    ),
  }),
);

/** Orders the items of `sectionId`, or the sections if it is null. */
export const reorderWrite = defineWrite(
  'menus.reorder',
  ({
    businessId,
    sectionId,
    ids,
  }: BusinessInput & {sectionId: string | null; ids: string[]}) => ({
    ...buildCommonDetails(
      businessId,
      `${sectionId ?? businessId}:order`,
      i18n.t('menuEditor:writes.reorder'),
    ),
    request: sectionId
      ? buildRequest(
          'put',
          '/api/v1/businesses/{business_id}/menu/sections/{section_id}/item-order',
          {
            path: {business_id: businessId, section_id: sectionId},
            body: {ids},
          },
        )
      : buildRequest(
          'put',
          '/api/v1/businesses/{business_id}/menu/section-order',
          {
            path: {business_id: businessId},
            body: {ids},
          },
        ),
  }),
);

export const setMealHelperWrite = defineWrite(
  'menus.setMealHelper',
  ({businessId, isOn}: BusinessInput & {isOn: boolean}) => ({
    ...buildCommonDetails(
      businessId,
      `${businessId}:mealHelper`,
      i18n.t('menuEditor:writes.helper'),
    ),
    request: buildRequest(
      'put',
      '/api/v1/businesses/{business_id}/menu/meal-helper',
      {
        path: {business_id: businessId},
        body: {is_on: isOn},
      },
    ),
  }),
);
