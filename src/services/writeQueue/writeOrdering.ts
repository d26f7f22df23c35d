import type {QueuedWrite} from '../../store/writeQueueSlice';
import {getBaseVersion} from './writeVersions';

function refersToAny(write: QueuedWrite, resourceKeys: Set<string>): boolean {
  return [write.resourceKey, ...write.dependsOn].some(key =>
    resourceKeys.has(key),
  );
}

/** Returns the pending writes that wait for a failed or rate-limited related write. */
export function getBlockedWrites(
  writes: QueuedWrite[],
  now: number,
): QueuedWrite[] {
  const blockedKeys = new Set<string>();
  const blockedWrites: QueuedWrite[] = [];
  for (const write of writes) {
    const isBlocked =
      write.status === 'pending' && refersToAny(write, blockedKeys);
    if (isBlocked) {
      blockedWrites.push(write);
    }
    if (isBlocked || write.status === 'failed' || isRateLimited(write, now)) {
      blockedKeys.add(write.resourceKey);
    }
  }
  return blockedWrites;
}

/** Returns the oldest write that can be sent at `now`. */
export function getNextWrite(
  writes: QueuedWrite[],
  now: number,
): QueuedWrite | undefined {
  const blockedWrites = new Set(getBlockedWrites(writes, now));
  return writes.find(
    write =>
      write.status === 'pending' &&
      !blockedWrites.has(write) &&
      !isRateLimited(write, now),
  );
}

export function isRateLimited(write: QueuedWrite, now: number): boolean {
  return write.status === 'pending' && (write.retryAt ?? 0) > now;
}

/**
 * Moves `movedWrite` behind the last unsent write that it depends on. The writes in
 * between that depend on it, directly or not, move with it.
 */
export function moveBehindDependencies(
  writes: QueuedWrite[],
  movedWrite: QueuedWrite,
): QueuedWrite[] {
  const isDependency = ({status, resourceKey}: QueuedWrite) =>
    status !== 'sent' && movedWrite.dependsOn.includes(resourceKey);
  const startIndex = writes.indexOf(movedWrite);
  const endIndex = writes.map(isDependency).lastIndexOf(true) + 1;
  const movedKeys = new Set([movedWrite.resourceKey]);
  const movedWrites: QueuedWrite[] = [];
  for (const write of writes.slice(startIndex, endIndex)) {
    if (refersToAny(write, movedKeys)) {
      movedWrites.push(write);
      movedKeys.add(write.resourceKey);
    }
  }
  return [
    ...writes.slice(0, endIndex).filter(write => !movedWrites.includes(write)),
    ...movedWrites,
    ...writes.slice(endIndex),
  ];
}

function listBodyFields({request}: QueuedWrite): string {
  return Object.keys(request.body ?? {})
    .sort()
    .join();
}

/** Whether `write` sets everything that `earlierWrite`, of the same record, has set. */
function isReplacingEdit(
  write: QueuedWrite,
  earlierWrite: QueuedWrite,
): boolean {
  return write.request.method === 'patch'
    ? listBodyFields(write) === listBodyFields(earlierWrite)
    : write.type === earlierWrite.type || getBaseVersion(write) !== undefined;
}

/**
 * Returns the edits of `failedWrite`'s record that wait directly behind it, oldest
 * first. They end at the record's first other write, such as a deletion.
 */
export function getFollowingEdits(
  writes: QueuedWrite[],
  failedWrite: QueuedWrite,
): QueuedWrite[] {
  const laterWrites = writes
    .slice(writes.indexOf(failedWrite) + 1)
    .filter(({resourceKey}) => resourceKey === failedWrite.resourceKey);
  const isPendingEdit = (write: QueuedWrite) =>
    write.status === 'pending' && isReplacingEdit(write, failedWrite);
  const endIndex = laterWrites.findIndex(write => !isPendingEdit(write));
  return endIndex === -1 ? laterWrites : laterWrites.slice(0, endIndex);
}

/** Returns the input that a correction of `failedWrite` starts from. */
export function getLatestInput(
  writes: QueuedWrite[],
  failedWrite: QueuedWrite,
): unknown {
  return (getFollowingEdits(writes, failedWrite).at(-1) ?? failedWrite).input;
}
