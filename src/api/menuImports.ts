import {useMutation, useQueryClient} from '@tanstack/react-query';

import {usePlatform} from '../platform/PlatformContext';
import type {PickedFile} from '../platform/types';
import {sendApiRequest} from '../services/apiRequests';
import {api, type RequestBody, type Schemas} from './client';
import {menuKeys} from './menus';

const IMPORT_TIMEOUT_MS = 120_000;

export type ImportTable = Schemas['ImportTable'];
export type ImportField = Schemas['ImportField'];
export type ImportPreview = Schemas['ImportPreview'];
export type ImportCounts = Schemas['ImportCounts'];
export type ImportSource = {file: PickedFile} | {text: string};
export type ImportOptions = RequestBody<
  'post',
  '/api/v1/businesses/{business_id}/menu-imports/{import_id}/preview'
>;
export type ExportFormat = 'xlsx' | 'csv';

interface ImportRequest {
  importId: string;
  options: ImportOptions;
}

export function useUploadImport(businessId: string) {
  const {appendFile} = usePlatform();

  async function buildBody(source: ImportSource) {
    if ('text' in source) {
      return source;
    }
    const body = new FormData();
    await appendFile(body, 'file', source.file);
    return body;
  }

  return useMutation({
    // The typed client knows only the JSON form of a route that also takes multipart.
    mutationFn: async (source: ImportSource) =>
      sendApiRequest<ImportTable>({
        method: 'post',
        url: `/api/v1/businesses/${encodeURIComponent(businessId)}/menu-imports`,
        body: await buildBody(source),
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
  });
}

/** Detects the columns again, for another sheet or with the header setting overridden. */
export function useRedetectColumns(businessId: string) {
  return useMutation({
    mutationFn: (input: {
      importId: string;
      sheetIndex: number;
      hasHeader?: boolean;
    }) =>
      api.get('/api/v1/businesses/{business_id}/menu-imports/{import_id}', {
        path: {business_id: businessId, import_id: input.importId},
        query: {sheet_index: input.sheetIndex, has_header: input.hasHeader},
      }),
  });
}

export function usePreviewImport(businessId: string) {
  return useMutation({
    mutationFn: ({importId, options}: ImportRequest) =>
      api.post(
        '/api/v1/businesses/{business_id}/menu-imports/{import_id}/preview',
        {path: {business_id: businessId, import_id: importId}, body: options},
      ),
  });
}

export function useApplyImport(businessId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({importId, options}: ImportRequest) =>
      api.post(
        '/api/v1/businesses/{business_id}/menu-imports/{import_id}/apply',
        {
          path: {business_id: businessId, import_id: importId},
          body: options,
          // An import is applied once, so its ID also identifies a retry.
          idempotencyKey: importId,
          timeoutMs: IMPORT_TIMEOUT_MS,
        },
      ),
    onSuccess: () => {
      queryClient.invalidateQueries({queryKey: menuKeys.all});
    },
  });
}

export function fetchMenuExportLink(businessId: string, format: ExportFormat) {
  return api.get('/api/v1/businesses/{business_id}/menu-export', {
    path: {business_id: businessId},
    query: {file_format: format},
  });
}
