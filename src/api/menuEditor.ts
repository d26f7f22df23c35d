import type {UseQueryResult} from '@tanstack/react-query';
import {useIsMember} from '../store/sessionSlice';
import {api} from './client';
import {omitById} from './listUpdates';
import {
  type EditorMenu,
  setSoldOut,
  sortByIds,
  updateItems,
  replaceOrAppend,
  upsertItem,
} from './menuEditorUpdates';
import * as writes from './menuEditorWrites';
import {menuKeys} from './menus';
import {
  onWrite,
  type OptimisticUpdate,
  useOptimisticQuery,
} from './queuedWrites';
import {repricingUpdates} from './repricing';

export type {EditorMenu};

/** The server derives these from a combo's lines. They are replaced when the write is sent. */
const UNDERIVED_COMBO_FIELDS = {
  photo: null,
  is_available: true,
  savings_kurus: 0,
  allergens: null,
  declared_allergens: [],
  contains_alcohol: false,
  contains_pork: false,
};

const editorUpdates: OptimisticUpdate<EditorMenu>[] = [
  onWrite(writes.saveSectionWrite, (menu, {section}) => {
    const items = menu.sections.find(({id}) => id === section.id)?.items ?? [];
    return {
      ...menu,
      sections: replaceOrAppend(menu.sections, {...section, items}),
    };
  }),
  onWrite(writes.deleteSectionWrite, (menu, {id}) => ({
    ...menu,
    sections: omitById(menu.sections, id),
  })),
  onWrite(writes.saveItemWrite, (menu, {sectionId, item}) =>
    upsertItem(menu, sectionId, item),
  ),
  onWrite(writes.deleteItemWrite, (menu, {id}) =>
    updateItems(menu, section => omitById(section.items, id)),
  ),
  onWrite(writes.setSoldOutWrite, (menu, {sizeId, isSoldOut}) =>
    setSoldOut(menu, sizeId, isSoldOut),
  ),
  onWrite(writes.saveComboWrite, (menu, {combo}) => ({
    ...menu,
    combos: replaceOrAppend(menu.combos, {...UNDERIVED_COMBO_FIELDS, ...combo}),
  })),
  onWrite(writes.deleteComboWrite, (menu, {id}) => ({
    ...menu,
    combos: omitById(menu.combos, id),
  })),
  onWrite(writes.reorderWrite, (menu, {sectionId, ids}) =>
    sectionId
      ? updateItems(menu, ({id, items}) =>
          id === sectionId ? sortByIds(items, ids) : items,
        )
      : {...menu, sections: sortByIds(menu.sections, ids)},
  ),
  onWrite(writes.setMealHelperWrite, (menu, {isOn}) => ({
    ...menu,
    meal_helper_on: isOn,
  })),
  ...repricingUpdates,
];

/** The whole menu, hidden items included, with this phone's queued edits applied. */
export function useEditorMenu(businessId: string): UseQueryResult<EditorMenu> {
  return useOptimisticQuery(
    {
      queryKey: menuKeys.editor(businessId),
      queryFn: ({signal}) =>
        api.get('/api/v1/businesses/{business_id}/menu', {
          path: {business_id: businessId},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
    },
    editorUpdates,
  );
}
