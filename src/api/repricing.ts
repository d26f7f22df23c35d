import {useMutation} from '@tanstack/react-query';

import {i18n} from '../i18n/i18n';
import {api, buildRequest, type RequestBody, type Schemas} from './client';
import {type EditorMenu, updateItems} from './menuEditorUpdates';
import {buildEntryKey} from './menuEditorWrites';
import {menuKeys} from './menus';
import {
  defineWrite,
  onWrite,
  type OptimisticUpdate,
  usePendingInputs,
  useQueuedWrite,
} from './queuedWrites';

export type RepricingRule = RequestBody<
  'post',
  '/api/v1/businesses/{business_id}/menu/repricing-preview'
>;
export type RepricingPreview = Schemas['RepricingPreview'];
export type RepricingSummary = Schemas['RepricingSummary'];

interface RepricingInput {
  businessId: string;
  id: string;
  createdAt: string;
  rule: RepricingRule;
  preview: RepricingPreview;
  /** From `getRepricedVersions`. */
  baseVersions: Record<string, number>;
}

function buildWriteScope(businessId: string, repricingId: string) {
  return {
    resourceKey: `repricing:${repricingId}`,
    invalidates: [menuKeys.editor(businessId), menuKeys.public],
  };
}

export const applyRepricingWrite = defineWrite(
  'menus.applyRepricing',
  ({businessId, id, rule, preview, baseVersions}: RepricingInput) => ({
    ...buildWriteScope(businessId, id),
    request: buildRequest(
      'post',
      '/api/v1/businesses/{business_id}/menu/repricings',
      {
        path: {business_id: businessId},
        body: {...rule, id, menu_revision: preview.menu_revision},
      },
    ),
    description: i18n.t('menuEditor:writes.reprice', {
      count: preview.changes.length,
    }),
    baseVersions,
  }),
);

const undoRepricingWrite = defineWrite(
  'menus.undoRepricing',
  ({businessId, id}: {businessId: string; id: string}) => ({
    ...buildWriteScope(businessId, id),
    request: buildRequest(
      'post',
      '/api/v1/businesses/{business_id}/menu/repricings/{repricing_id}/undo',
      {path: {business_id: businessId, repricing_id: id}},
    ),
    description: i18n.t('menuEditor:writes.undoRepricing'),
  }),
);

/** Returns the versions of the items and combos that `preview` changes, by resource key. */
export function getRepricedVersions(
  menu: EditorMenu,
  preview: RepricingPreview,
): Record<string, number> {
  const changedIds = new Set(preview.changes.map(({id}) => id));
  const items = menu.sections
    .flatMap(section => section.items)
    .filter(({sizes}) => sizes.some(({id}) => changedIds.has(id)));
  const combos = menu.combos.filter(({id}) => changedIds.has(id));
  return Object.fromEntries(
    [...items, ...combos].map(({id, version}) => [buildEntryKey(id), version]),
  );
}

function applyRepricing(
  menu: EditorMenu,
  {id, createdAt, rule, preview: {changes}}: RepricingInput,
): EditorMenu {
  const newPrices = new Map(
    changes.map(change => [change.id, change.new_price_kurus]),
  );
  const setNewPrice = <Entry extends {id: string; price_kurus: number}>(
    entry: Entry,
  ): Entry => ({
    ...entry,
    price_kurus: newPrices.get(entry.id) ?? entry.price_kurus,
  });
  return {
    ...updateItems(menu, ({items}) =>
      items.map(item => ({...item, sizes: item.sizes.map(setNewPrice)})),
    ),
    combos: menu.combos.map(setNewPrice),
    undoable_repricing: {
      id,
      percent: rule.percent,
      change_count: changes.length,
      created_at: createdAt,
    },
  };
}

export const repricingUpdates: OptimisticUpdate<EditorMenu>[] = [
  onWrite(applyRepricingWrite, applyRepricing),
  // Only the server knows the previous prices, and which of them to skip.
  onWrite(undoRepricingWrite, (menu, {id}) =>
    menu.undoable_repricing?.id === id
      ? {...menu, undoable_repricing: null}
      : menu,
  ),
];

export function usePreviewRepricing(businessId: string) {
  return useMutation({
    mutationFn: (rule: RepricingRule) =>
      api.post('/api/v1/businesses/{business_id}/menu/repricing-preview', {
        path: {business_id: businessId},
        body: rule,
      }),
  });
}

export const useUndoRepricing = () => useQueuedWrite(undoRepricingWrite);

/** While this is true, the editor still shows the prices that the undo will replace. */
export function useIsUndoPending(businessId: string): boolean {
  return usePendingInputs(undoRepricingWrite).some(
    input => input.businessId === businessId,
  );
}
