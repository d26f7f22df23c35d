import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api, type Schemas} from './client';

export type PublicMenu = Schemas['PublicMenu'];
export type MenuVenue = Schemas['MenuVenue'];
export type MenuKind = Schemas['MenuKind'];
export type MenuSection = Schemas['MenuSectionDetail'];
export type MenuItem = Schemas['MenuItemDetail'];
export type MenuSize = Schemas['MenuSizeDetail'];
export type Combo = Schemas['ComboDetail'];

/** `businessId` is the team's preview, which works while the venue is not listed. */
export type MenuSource =
  {venueId: string} | {tableCode: string} | {businessId: string};

export const MENU_KINDS = ['product', 'service', 'catalog'] as const;
export const COURSES = ['main', 'snack', 'drink', 'dessert', 'other'] as const;

export const menuKeys = {
  /** Covers the diner's menus and the editor's. */
  all: ['menus'] as const,
  public: ['menus', 'public'] as const,
  detail: (source: MenuSource) => ['menus', 'public', source] as const,
  editor: (businessId: string) => ['menus', 'editor', businessId] as const,
};

function fetchMenu(source: MenuSource, signal: AbortSignal) {
  if ('businessId' in source) {
    return api.get('/api/v1/businesses/{business_id}/menu/preview', {
      path: {business_id: source.businessId},
      signal,
    });
  }
  return 'tableCode' in source
    ? api.get('/api/v1/table-codes/{code}/menu', {
        path: {code: source.tableCode},
        signal,
      })
    : api.get('/api/v1/venues/{venue_id}/menu', {
        path: {venue_id: source.venueId},
        signal,
      });
}

/** Shows the cached menu at once, and checks prices and allergens each time it is opened. */
export function useMenu(source: MenuSource): UseQueryResult<PublicMenu> {
  return useQuery({
    queryKey: menuKeys.detail(source),
    queryFn: ({signal}) => fetchMenu(source, signal),
    staleTime: 0,
  });
}
