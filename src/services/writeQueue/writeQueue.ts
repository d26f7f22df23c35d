import type {NewWrite, QueuedWrite} from '../../store/writeQueueSlice';
import {createId} from '../../utils/ids';
import {ApiError} from '../ApiError';
import {queryClient} from '../queryClient';
import {getAccountId} from '../session';
import {migrateWrites} from './writeMigrations';
import {getFollowingEdits, moveBehindDependencies} from './writeOrdering';
import {updateStoredWrites} from './writeStorage';
import {
  copyBaseVersion,
  getBaseVersion,
  getConflictingVersion,
  rebaseOnSentWrite,
  rebaseWrites,
} from './writeVersions';

/** Covers a form that was opened before an earlier edit of its record was sent. */
const MIN_SENT_RETENTION_MS = 10 * 60 * 1000;
const MAX_SENT_WRITE_COUNT = 100;

/** Whether data fetched at `dataUpdatedAt` can lack the effect of `write`. */
export function isWriteNewerThan(
  write: QueuedWrite,
  dataUpdatedAt: number,
): boolean {
  return write.status === 'pending' || (write.sentAt ?? 0) > dataUpdatedAt;
}

function isSentWriteNeeded(write: QueuedWrite): boolean {
  return (
    isWriteNewerThan(write, Date.now() - MIN_SENT_RETENTION_MS) ||
    write.invalidates.some(queryKey =>
      queryClient
        .getQueryCache()
        .findAll({queryKey})
        .some(
          ({state}) =>
            state.data !== undefined &&
            isWriteNewerThan(write, state.dataUpdatedAt),
        ),
    )
  );
}

function pruneSentWrites(writes: QueuedWrite[]): QueuedWrite[] {
  const retainedWrites = new Set(
    writes
      .filter(write => write.status === 'sent' && isSentWriteNeeded(write))
      .slice(-MAX_SENT_WRITE_COUNT),
  );
  return writes.filter(
    write => write.status !== 'sent' || retainedWrites.has(write),
  );
}

async function updateOwnWrites(
  transform: (writes: QueuedWrite[]) => QueuedWrite[],
): Promise<void> {
  const accountId = getAccountId();
  if (!accountId) {
    throw new ApiError({
      status: 401,
      code: 'not_authenticated',
      message: 'The write queue needs a signed-in account.',
    });
  }
  await updateStoredWrites(accountId, transform);
}

/** Loads the signed-in account's stored queue into the store. */
export async function loadWriteQueue(): Promise<void> {
  if (getAccountId()) {
    await updateOwnWrites(writes => migrateWrites(pruneSentWrites(writes)));
  }
}

function createQueuedWrite(newWrite: NewWrite): QueuedWrite {
  return {
    ...newWrite,
    id: createId(),
    createdAt: Date.now(),
    status: 'pending',
    serverErrorCount: 0,
  };
}

function appendWrite(
  writes: QueuedWrite[],
  newWrite: QueuedWrite,
): QueuedWrite[] {
  return [
    ...pruneSentWrites(writes),
    ...writes
      .filter(write => write.status === 'sent')
      .reduce(rebaseOnSentWrite, [newWrite]),
  ];
}

/** Resolves with the write's ID once it is in storage. It is sent in the background. */
export async function enqueueWrite(newWrite: NewWrite): Promise<string> {
  const queuedWrite = createQueuedWrite(newWrite);
  await updateOwnWrites(writes => appendWrite(writes, queuedWrite));
  return queuedWrite.id;
}

function resetFailedWrite(write: QueuedWrite): QueuedWrite {
  const arePhotosPurged = write.error?.code === 'upload_not_found';
  return {
    ...write,
    status: 'pending',
    error: undefined,
    serverErrorCount: 0,
    uploads: arePhotosPurged
      ? write.uploads.map(upload => ({...upload, isUploaded: false}))
      : write.uploads,
  };
}

/** Queues a failed write again. After a version conflict it overwrites the newer edit. */
export function resendWrite(failedWrite: QueuedWrite): Promise<void> {
  const version = getConflictingVersion(failedWrite);
  return updateOwnWrites(writes =>
    (version === undefined
      ? writes
      : rebaseWrites(
          writes,
          failedWrite.resourceKey,
          getBaseVersion(failedWrite),
          version,
        )
    ).map(write =>
      write.id === failedWrite.id && write.status === 'failed'
        ? resetFailedWrite(write)
        : write,
    ),
  );
}

/**
 * Puts `newWrite` at the queue position of the failed write `failedWriteId`, or behind
 * the later writes that it depends on. The writes which the failure blocked still
 * follow it. It keeps that write's base version and finished uploads, and supersedes
 * the edits of the same record that followed it. If that write is gone, `newWrite`
 * is appended. Resolves with the new write's ID.
 */
export async function replaceWrite(
  failedWriteId: string,
  newWrite: NewWrite,
): Promise<string> {
  const queuedWrite = createQueuedWrite(newWrite);
  await updateOwnWrites(writes => {
    const failedWrite = writes.find(
      ({id, status}) => id === failedWriteId && status === 'failed',
    );
    if (!failedWrite) {
      return appendWrite(writes, queuedWrite);
    }
    const earlierUploads = resetFailedWrite(failedWrite).uploads;
    const uploads = newWrite.uploads.map(
      upload => earlierUploads.find(({id}) => id === upload.id) ?? upload,
    );
    const replacement = copyBaseVersion({...queuedWrite, uploads}, failedWrite);
    const supersededEdits = getFollowingEdits(writes, failedWrite);
    const correctedWrites = writes
      .filter(write => !supersededEdits.includes(write))
      .map(write => (write === failedWrite ? replacement : write));
    return moveBehindDependencies(correctedWrites, replacement);
  });
  return queuedWrite.id;
}

export async function discardWrite(discardedWrite: QueuedWrite): Promise<void> {
  await updateOwnWrites(writes =>
    writes.filter(write => write.id !== discardedWrite.id),
  );
  discardedWrite.invalidates.forEach(queryKey =>
    queryClient.invalidateQueries({queryKey}),
  );
}
