import {
  readStoredValue,
  removeStoredValue,
  writeStoredValue,
} from '../../store/storage';
import {store} from '../../store/store';
import {setWrites, type QueuedWrite} from '../../store/writeQueueSlice';

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs storage operations one at a time, so that no update is lost. */
function runExclusively(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

function getStorageName(accountId: string): string {
  return `writes:${accountId}`;
}

/** Stores the transformed queue of `accountId`, and only then shows it in the store. */
export function updateStoredWrites(
  accountId: string,
  transform: (writes: QueuedWrite[]) => QueuedWrite[],
): Promise<void> {
  return runExclusively(async () => {
    const name = getStorageName(accountId);
    const writes = transform(
      (await readStoredValue<QueuedWrite[]>(name)) ?? [],
    );
    await writeStoredValue(name, writes);
    if (store.getState().session.accountId === accountId) {
      store.dispatch(setWrites(writes));
    }
  });
}

export function updateStoredWrite(
  accountId: string,
  writeId: string,
  changes: Partial<QueuedWrite>,
): Promise<void> {
  return updateStoredWrites(accountId, writes =>
    writes.map(write =>
      write.id === writeId ? {...write, ...changes} : write,
    ),
  );
}

export function removeStoredWrites(accountId: string): Promise<void> {
  return runExclusively(() => removeStoredValue(getStorageName(accountId)));
}
