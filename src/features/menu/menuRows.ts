import {
  MENU_KINDS,
  type Combo,
  type MenuItem,
  type MenuKind,
  type MenuSection,
  type PublicMenu,
} from '../../api/menus';
import {matchesQuery} from '../../utils/text';

export const COMBO_GROUP_ID = 'combos';
const CATALOG_COLUMN_COUNT = 2;

/** `groupId` is a section's ID or `COMBO_GROUP_ID`. */
export type MenuRow = {key: string; groupId: string} & (
  | {type: 'heading'; title: string}
  | {type: 'product' | 'service'; section: MenuSection; item: MenuItem}
  | {type: 'catalog'; section: MenuSection; items: MenuItem[]}
  | {type: 'combo'; combo: Combo}
);

interface RowOptions {
  kinds: readonly MenuKind[];
  query: string;
  comboTitle: string;
}

export function listMenuKinds(menu: PublicMenu): MenuKind[] {
  return MENU_KINDS.filter(kind =>
    menu.sections.some(section => section.kind === kind),
  );
}

export function findMenuItem(menu: PublicMenu, itemId: string | undefined) {
  return menu.sections
    .flatMap(section => section.items.map(item => ({section, item})))
    .find(({item}) => item.id === itemId);
}

export function hasItem(row: MenuRow, itemId: string | undefined): boolean {
  if (row.type === 'catalog') {
    return row.items.some(item => item.id === itemId);
  }
  return 'item' in row && row.item.id === itemId;
}

function buildItemRows(section: MenuSection, query: string): MenuRow[] {
  const {id: groupId, kind} = section;
  const items = section.items.filter(item => {
    const labels = item.sizes.map(size => size.label);
    const texts = [section.name, item.name, item.description, ...labels];
    return !query || matchesQuery(texts.join(' '), query);
  });
  if (kind !== 'catalog') {
    return items.map(item => ({
      type: kind,
      key: item.id,
      groupId,
      section,
      item,
    }));
  }
  return items.flatMap((item, index) =>
    index % CATALOG_COLUMN_COUNT === 0
      ? {
          type: kind,
          key: item.id,
          groupId,
          section,
          items: items.slice(index, index + CATALOG_COLUMN_COUNT),
        }
      : [],
  );
}

function buildComboRows(combos: readonly Combo[], query: string): MenuRow[] {
  return combos
    .filter(combo => {
      const itemNames = combo.lines.map(line => line.item_name);
      return matchesQuery([combo.name, ...itemNames].join(' '), query);
    })
    .map(combo => ({
      type: 'combo',
      key: combo.id,
      groupId: COMBO_GROUP_ID,
      combo,
    }));
}

function addHeading(
  groupId: string,
  title: string,
  rows: MenuRow[],
): MenuRow[] {
  return rows.length > 0
    ? [{type: 'heading', key: groupId, groupId, title}, ...rows]
    : [];
}

/** Flattens the sections of `kinds` into list rows. Groups without a match are left out. */
export function buildMenuRows(
  menu: PublicMenu,
  {kinds, query, comboTitle}: RowOptions,
): MenuRow[] {
  const combos = kinds.includes('product') ? menu.combos : [];
  return [
    ...menu.sections
      .filter(section => kinds.includes(section.kind))
      .flatMap(section =>
        addHeading(section.id, section.name, buildItemRows(section, query)),
      ),
    ...addHeading(COMBO_GROUP_ID, comboTitle, buildComboRows(combos, query)),
  ];
}
