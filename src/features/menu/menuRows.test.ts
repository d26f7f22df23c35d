import {
  buildMenuItem,
  buildMenuSection,
  buildPublicMenu,
} from '../../../test/menuFactories';
import {buildMenuRows} from './menuRows';

const catalog = buildPublicMenu([
  buildMenuSection({
    kind: 'catalog',
    items: ['Pipo', 'Tespih', 'Pipo standı'].map(name => buildMenuItem({name})),
  }),
]);

function listCatalogRows(query: string): string[][] {
  return buildMenuRows(catalog, {kinds: ['catalog'], query, comboTitle: ''})
    .filter(row => row.type === 'catalog')
    .map(row => row.items.map(item => item.name));
}

test('a catalog has two items in each row', () => {
  expect(listCatalogRows('')).toEqual([['Pipo', 'Tespih'], ['Pipo standı']]);
});

test('a filtered catalog leaves no empty cell between its matches', () => {
  expect(listCatalogRows('pipo')).toEqual([['Pipo', 'Pipo standı']]);
});
