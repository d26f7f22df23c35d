import {onlineManager} from '@tanstack/react-query';

import {store} from '../store/store';
import {
  clearUploadProgress,
  setUploadProgress,
  type PendingUpload,
} from '../store/writeQueueSlice';
import {isTransientError} from './ApiError';
import {sendApiRequest} from './apiRequests';
import {getBackoffDelayMs} from './backoff';
import {getPlatformServices} from './platformServices';

const UPLOAD_RETRY_COUNT = 2;
const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads one photo under its client ID, retrying a transient failure twice. */
export async function uploadFile(
  upload: PendingUpload,
  accountId: string,
): Promise<void> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await sendUpload(upload, accountId);
    } catch (error) {
      const canRetry = isTransientError(error) && onlineManager.isOnline();
      if (!canRetry || retryCount === UPLOAD_RETRY_COUNT) {
        throw error;
      }
      await new Promise<void>(resolve =>
        setTimeout(resolve, getBackoffDelayMs(retryCount + 1)),
      );
    }
  }
}

async function sendUpload({id, file}: PendingUpload, accountId: string) {
  const body = new FormData();
  body.append('id', id);
  await getPlatformServices().appendFile(body, 'file', file);
  const reportProgress = (fraction: number) =>
    store.dispatch(setUploadProgress({uploadId: id, fraction}));
  reportProgress(0);
  try {
    await sendApiRequest(
      {
        method: 'post',
        url: '/api/v1/uploads',
        body,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        onUploadProgress: reportProgress,
      },
      accountId,
    );
  } finally {
    store.dispatch(clearUploadProgress(id));
  }
}
