import type {SerializedApiError} from '../store/writeQueueSlice';

const NO_RESPONSE_STATUS = 0;

/** A failed API call: the server's error body, or a missing response. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly params: SerializedApiError['params'];
  /** Invalid request fields, by dotted path such as `sizes.0.label`. */
  readonly fields: SerializedApiError['fields'];

  constructor(
    details: Pick<SerializedApiError, 'status' | 'code' | 'message'> &
      Partial<SerializedApiError>,
  ) {
    super(details.message);
    this.name = 'ApiError';
    this.status = details.status;
    this.code = details.code;
    this.params = details.params ?? {};
    this.fields = details.fields ?? [];
  }

  /** No response arrived, so the server may or may not have applied the request. */
  get isNetworkError(): boolean {
    return this.status === NO_RESPONSE_STATUS;
  }

  get isServerError(): boolean {
    return this.status >= 500;
  }

  toJSON(): SerializedApiError {
    const {status, code, message, params, fields} = this;
    return {status, code, message, params, fields};
  }
}

export function createNetworkError(
  code: 'network_error' | 'timeout',
  message: string,
): ApiError {
  return new ApiError({status: NO_RESPONSE_STATUS, code, message});
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Whether the record is gone or no longer the member's to see, so that cached data must be hidden. */
export function isUnavailableError(error: unknown): boolean {
  return hasErrorStatus(error, 403) || hasErrorStatus(error, 404);
}

/** Whether the same request can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.isNetworkError || error.isServerError)
  );
}
