import axios, {AxiosError, isAxiosError, isCancel} from 'axios';

import {getLanguage} from '../i18n/i18n';
import {store} from '../store/store';
import type {SerializedRequest} from '../store/writeQueueSlice';
import {ApiError, createNetworkError} from './ApiError';
import {getPlatformServices} from './platformServices';
import {recordServerTime} from './serverClock';

export const REQUEST_TIMEOUT_MS = 15_000;
/** The header has whole seconds, and servers cache it for up to one more. */
const DATE_HEADER_PRECISION_MS = 2000;

export interface HttpRequest extends SerializedRequest {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  onUploadProgress?: (fraction: number) => void;
}

export const httpClient = axios.create({
  // Repeats the name of an array parameter, as Django reads it: `a=1&a=2`.
  paramsSerializer: {indexes: null},
  transitional: {clarifyTimeoutError: true},
});

export function buildApiUrl(path: string): string {
  return getPlatformServices().configuration.apiBaseUrl + path;
}

/** Sends one request and rejects with an `ApiError`. It never refreshes `accessToken`. */
export async function sendHttpRequest<Result>(
  request: HttpRequest,
  accessToken?: string,
): Promise<Result> {
  const {onUploadProgress} = request;
  const requestedAt = Date.now();
  try {
    const response = await httpClient.request<Result>({
      method: request.method,
      url: buildApiUrl(request.url),
      params: request.query,
      data: request.body,
      signal: request.signal,
      timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
      headers: {
        'Accept-Language': getLanguage(),
        'X-Installation-Id': store.getState().preferences.installationId,
        'Idempotency-Key': request.idempotencyKey,
        Authorization: accessToken && `Bearer ${accessToken}`,
        // React Native needs the type; it adds the boundary itself.
        'Content-Type':
          request.body instanceof FormData
            ? 'multipart/form-data'
            : 'application/json',
      },
      onUploadProgress:
        onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
    });
    // The header of a GET response can come from an HTTP cache.
    if (request.method !== 'get' && response.headers.date) {
      recordServerTime({
        serverTime: Date.parse(response.headers.date),
        precisionMs: DATE_HEADER_PRECISION_MS,
        requestedAt,
      });
    }
    return response.data;
  } catch (error) {
    throw isAxiosError(error) && !isCancel(error) ? toApiError(error) : error;
  }
}

function toApiError({response, code, message}: AxiosError): ApiError {
  if (!response?.status) {
    const isTimeout = code === AxiosError.ETIMEDOUT;
    return createNetworkError(isTimeout ? 'timeout' : 'network_error', message);
  }
  // A proxy's error page has none of the API's fields, so the defaults remain.
  const body = typeof response.data === 'object' ? response.data : null;
  return new ApiError({
    code: response.status >= 500 ? 'server_error' : 'unknown',
    message,
    ...body,
    status: response.status,
  });
}
