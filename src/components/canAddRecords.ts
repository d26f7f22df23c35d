import type {CursorQueryResult} from '../api/useCursorQuery';
import {isUnavailableError} from '../services/ApiError';

/** A new record is queued, so it needs access to its list but not the list's data. */
export function canAddRecords({
  isEnabled,
  error,
}: Pick<CursorQueryResult<unknown>, 'error' | 'isEnabled'>): boolean {
  return isEnabled && !isUnavailableError(error);
}
