import type {EditorMenu} from '../../api/menuEditor';
import type {Combo, MenuItem, MenuSection, MenuSize} from '../../api/menus';
import {formatLine} from '../../utils/menuEntries';
import {matchesQuery} from '../../utils/text';

export interface ProductSize {
  section: MenuSection;
  item: MenuItem;
  size: MenuSize;
}

export type EditorRow = {key: string} & (
  | {type: 'section'; section: MenuSection}
  | {type: 'item'; section: MenuSection; item: MenuItem}
  | {type: 'comboHeading'}
  | {type: 'combo'; combo: Combo}
);

export interface EditorFilter {
  query: string;
  isUndeclaredOnly: boolean;
}

export function listProductSizes(menu: EditorMenu): ProductSize[] {
  return menu.sections
    .filter(section => section.kind === 'product')
    .flatMap(section =>
      section.items.flatMap(item =>
        item.sizes.map(size => ({section, item, size})),
      ),
    );
}

/** Services and catalog items need no allergen declaration. */
export function countUndeclaredSizes(menu: EditorMenu): number {
  return listProductSizes(menu).filter(({size}) => size.allergens === null)
    .length;
}

/** Names the combos that become unavailable if `sizes` are deleted. */
export function listAffectedComboNames(
  combos: readonly Combo[],
  sizes: readonly {id: string}[],
): string[] {
  return combos
    .filter(combo =>
      combo.lines.some(line => sizes.some(({id}) => id === line.size_id)),
    )
    .map(combo => combo.name);
}

export function formatComboLines(combo: Combo): string[] {
  return combo.lines.map(line =>
    formatLine(line.quantity, line.item_name, line.size_label),
  );
}

export function buildEditorRows(
  menu: EditorMenu,
  {query, isUndeclaredOnly}: EditorFilter,
): EditorRow[] {
  const isFiltered = query !== '' || isUndeclaredOnly;
  const rows: EditorRow[] = [];

  for (const section of menu.sections) {
    const items = section.items.filter(
      item =>
        (!query || matchesQuery(`${section.name} ${item.name}`, query)) &&
        (!isUndeclaredOnly ||
          (section.kind === 'product' &&
            item.sizes.some(size => size.allergens === null))),
    );
    if (items.length > 0 || !isFiltered) {
      rows.push({type: 'section', key: section.id, section});
    }
    for (const item of items) {
      rows.push({type: 'item', key: item.id, section, item});
    }
  }

  const combos = isUndeclaredOnly
    ? []
    : menu.combos.filter(combo => matchesQuery(combo.name, query));
  if (combos.length > 0 || (!isFiltered && listProductSizes(menu).length > 0)) {
    rows.push({type: 'comboHeading', key: 'combos'});
  }
  for (const combo of combos) {
    rows.push({type: 'combo', key: combo.id, combo});
  }
  return rows;
}
