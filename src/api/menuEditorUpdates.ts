/** Pure edits of the editor's menu. They show queued writes before the server has them. */
import type {Schemas} from './client';
import {omitById} from './listUpdates';
import type {MenuItem, MenuSection} from './menus';

export type EditorMenu = Schemas['EditorMenu'];

interface Identified {
  id: string;
}

export function replaceOrAppend<Entry extends Identified>(
  entries: readonly Entry[],
  entry: Entry,
): Entry[] {
  return entries.some(({id}) => id === entry.id)
    ? entries.map(existing => (existing.id === entry.id ? entry : existing))
    : [...entries, entry];
}

/** Entries that `ids` omits keep their relative order at the end, as on the server. */
export function sortByIds<Entry extends Identified>(
  entries: readonly Entry[],
  ids: readonly string[],
): Entry[] {
  return [
    ...ids.flatMap(id => entries.find(entry => entry.id === id) ?? []),
    ...entries.filter(entry => !ids.includes(entry.id)),
  ];
}

export function updateItems(
  menu: EditorMenu,
  getItems: (section: MenuSection) => MenuItem[],
): EditorMenu {
  return {
    ...menu,
    sections: menu.sections.map(section => ({
      ...section,
      items: getItems(section),
    })),
  };
}

/** Puts `item` in the section `sectionId`. Its sizes keep their sold-out state. */
export function upsertItem(
  menu: EditorMenu,
  sectionId: string,
  item: MenuItem,
): EditorMenu {
  const existingItem = menu.sections
    .flatMap(section => section.items)
    .find(({id}) => id === item.id);
  const sizes = item.sizes.map(size => ({
    ...size,
    sold_out:
      existingItem?.sizes.find(({id}) => id === size.id)?.sold_out ?? false,
  }));
  const version = existingItem?.version ?? item.version;
  return updateItems(menu, section =>
    section.id === sectionId
      ? replaceOrAppend(section.items, {...item, sizes, version})
      : omitById(section.items, item.id),
  );
}

export function setSoldOut(
  menu: EditorMenu,
  sizeId: string,
  isSoldOut: boolean,
): EditorMenu {
  return updateItems(menu, section =>
    section.items.map(item => ({
      ...item,
      sizes: item.sizes.map(size =>
        size.id === sizeId ? {...size, sold_out: isSoldOut} : size,
      ),
    })),
  );
}
