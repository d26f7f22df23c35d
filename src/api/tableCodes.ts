import {z} from 'zod';

import {i18n} from '../i18n/i18n';
import {useIsMember} from '../store/sessionSlice';
import {api, buildRequest, type Schemas} from './client';
import {
  defineWrite,
  onWrite,
  useOptimisticQuery,
  usePendingInputs,
  useQueuedWrite,
} from './queuedWrites';

export type PdfLink = Schemas['PdfLink'];
export type TableCode = Schemas['TableCodeDetail'];

export interface TableList {
  tables: TableCode[];
  /** Labels of queued tables, which have no code until the server creates them. */
  pendingLabels?: string[];
}

export const MAX_LABEL_LENGTH = 40;
export const tableLabelSchema = z.string().trim().min(1).max(MAX_LABEL_LENGTH);

const tableCodeKeys = {
  list: (businessId: string) => ['tableCodes', businessId] as const,
};

const createTablesWrite = defineWrite(
  'tableCodes.create',
  ({businessId, labels}: {businessId: string; labels: string[]}) => ({
    request: buildRequest(
      'post',
      '/api/v1/businesses/{business_id}/table-codes',
      {path: {business_id: businessId}, body: {table_labels: labels}},
    ),
    description: i18n.t('tableCodes:writes.create', {count: labels.length}),
    resourceKey: `tableCodes:${businessId}:${labels[0]}`,
    invalidates: [tableCodeKeys.list(businessId)],
  }),
);

export const updateTableWrite = defineWrite(
  'tableCodes.update',
  ({businessId, table}: {businessId: string; table: TableCode}) => ({
    request: buildRequest(
      'put',
      '/api/v1/businesses/{business_id}/table-codes/{table_id}',
      {
        path: {business_id: businessId, table_id: table.id},
        body: {
          base_version: table.version,
          table_label: table.table_label,
          is_archived: table.is_archived,
        },
      },
    ),
    description: i18n.t('tableCodes:writes.update', {label: table.table_label}),
    resourceKey: `tableCode:${table.id}`,
    invalidates: [tableCodeKeys.list(businessId)],
  }),
);

export function listActiveLabels({tables, pendingLabels = []}: TableList) {
  const activeTables = tables.filter(table => !table.is_archived);
  return [...activeTables.map(table => table.table_label), ...pendingLabels];
}

const tableListUpdates = [
  onWrite(createTablesWrite, (list: TableList, {labels}) => {
    const knownLabels = new Set(listActiveLabels(list));
    const newLabels = labels.filter(label => !knownLabels.has(label));
    return {
      ...list,
      pendingLabels: [...(list.pendingLabels ?? []), ...newLabels],
    };
  }),
  onWrite(updateTableWrite, (list: TableList, {table: edited}) => ({
    ...list,
    tables: list.tables.map(table =>
      table.id === edited.id ? {...edited, version: table.version} : table,
    ),
  })),
];

export function useTableCodes(businessId: string) {
  return useOptimisticQuery<TableList>(
    {
      queryKey: tableCodeKeys.list(businessId),
      queryFn: ({signal}) =>
        api.get('/api/v1/businesses/{business_id}/table-codes', {
          path: {business_id: businessId},
          signal,
        }),
      enabled: useIsMember(),
      staleTime: 0,
    },
    tableListUpdates,
  );
}

export const useCreateTables = () => useQueuedWrite(createTablesWrite);

export const useUpdateTable = () => useQueuedWrite(updateTableWrite);

/** A PDF made while this is true would lack the queued changes. */
export function useHasPendingTableWrites(businessId: string): boolean {
  const creates = usePendingInputs(createTablesWrite);
  const updates = usePendingInputs(updateTableWrite);
  return [...creates, ...updates].some(
    input => input.businessId === businessId,
  );
}

/** Without `tableId`, the PDF has a card for every table that is not archived. */
export function fetchTableCardsLink(businessId: string, tableId?: string) {
  return api.get('/api/v1/businesses/{business_id}/table-cards', {
    path: {business_id: businessId},
    query: {table_id: tableId},
  });
}

export function fetchPriceListLink(businessId: string) {
  return api.get('/api/v1/businesses/{business_id}/price-list', {
    path: {business_id: businessId},
  });
}
