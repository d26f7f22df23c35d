import {onlineManager} from '@tanstack/react-query';

import type {QueuedWrite} from '../../store/writeQueueSlice';
import {ApiError, hasErrorStatus, isTransientError} from '../ApiError';
import {sendApiRequest} from '../apiRequests';
import {queryClient} from '../queryClient';
import {uploadFile} from '../uploads';
import {updateStoredWrite, updateStoredWrites} from './writeStorage';
import {rebaseOnSentWrite} from './writeVersions';

const MAX_SERVER_ERROR_COUNT = 5;
const DEFAULT_RATE_LIMIT_DELAY_SECONDS = 30;

/** `backOff` holds the whole queue, which keeps the order of writes. */
export type DeliveryResult = 'continue' | 'backOff';

/** Makes one attempt at `write` and stores the outcome. */
export async function deliverWrite(
  accountId: string,
  write: QueuedWrite,
): Promise<DeliveryResult> {
  let {uploads} = write;
  try {
    for (const upload of uploads.filter(({isUploaded}) => !isUploaded)) {
      await uploadFile(upload, accountId);
      uploads = uploads.map(other =>
        other === upload ? {...upload, isUploaded: true} : other,
      );
      await updateStoredWrite(accountId, write.id, {uploads});
    }
    await sendWriteRequest(accountId, write);
  } catch (error) {
    const isUploadFailure = uploads.some(({isUploaded}) => !isUploaded);
    const changes = getFailureChanges(write, error, isUploadFailure);
    await updateStoredWrite(accountId, write.id, changes);
    return changes.status === 'failed' || changes.retryAt
      ? 'continue'
      : 'backOff';
  }
  await recordSuccess(accountId, write);
  return 'continue';
}

async function sendWriteRequest(accountId: string, write: QueuedWrite) {
  const {request, id: idempotencyKey} = write;
  try {
    await sendApiRequest({...request, idempotencyKey}, accountId);
  } catch (error) {
    const isAlreadyDeleted =
      request.method === 'delete' && hasErrorStatus(error, 404);
    const isAlreadyApplied =
      error instanceof ApiError && error.code === write.successCode;
    if (!isAlreadyDeleted && !isAlreadyApplied) {
      throw error;
    }
  }
}

function getFailureChanges(
  write: QueuedWrite,
  cause: unknown,
  isUploadFailure: boolean,
): Partial<QueuedWrite> {
  const error =
    cause instanceof ApiError
      ? cause
      : new ApiError({status: 400, code: 'unknown', message: String(cause)});
  const failure = {status: 'failed', error: error.toJSON()} as const;

  if (error.status === 401) {
    return {};
  }
  if (error.status === 429) {
    const delaySeconds = Number(
      error.params.retry_after_seconds ?? DEFAULT_RATE_LIMIT_DELAY_SECONDS,
    );
    return {retryAt: Date.now() + delaySeconds * 1000};
  }
  if (isUploadFailure && isTransientError(error) && onlineManager.isOnline()) {
    return {...failure, error: {...failure.error, code: 'upload_failed'}};
  }
  if (error.isNetworkError) {
    return {};
  }
  const serverErrorCount = write.serverErrorCount + 1;
  return error.isServerError && serverErrorCount < MAX_SERVER_ERROR_COUNT
    ? {serverErrorCount}
    : failure;
}

async function recordSuccess(accountId: string, sentWrite: QueuedWrite) {
  const filters = sentWrite.invalidates.map(queryKey => ({queryKey}));
  // A fetch that started before the write would return data without it.
  await Promise.all(filters.map(filter => queryClient.cancelQueries(filter)));
  const sentAt = Date.now();
  try {
    await updateStoredWrites(accountId, writes =>
      rebaseOnSentWrite(
        writes.map(write =>
          write.id === sentWrite.id
            ? {...write, status: 'sent', sentAt}
            : write,
        ),
        sentWrite,
      ),
    );
  } finally {
    filters.forEach(filter => queryClient.invalidateQueries(filter));
  }
}
