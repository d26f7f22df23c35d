import {
  partialMatchKey,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';

import {waitForDelivery} from '../services/writeQueue/waitForDelivery';
import {
  enqueueWrite,
  isWriteNewerThan,
  replaceWrite,
} from '../services/writeQueue/writeQueue';
import {useAppSelector} from '../store/hooks';
import type {NewWrite, QueuedWrite} from '../store/writeQueueSlice';
import {getPendingUploads, type FormPhoto} from './uploads';

type WriteDetails = Pick<
  NewWrite,
  | 'request'
  | 'description'
  | 'resourceKey'
  | 'invalidates'
  | 'baseVersions'
  | 'successCode'
> & {dependsOn?: string[]; photos?: readonly FormPhoto[]};

export interface WriteDefinition<Input> {
  type: string;
  buildDetails: (input: Input) => WriteDetails;
}

/** Receives `sent` or `failed`, or `pending` if the phone is offline or the wait times out. */
export type DeliveryListener = (status: QueuedWrite['status']) => void;

export interface OptimisticUpdate<Data> {
  type: string;
  apply: (data: Data, input: unknown) => Data;
}

/** A write's input never changes, so equal IDs need no render. */
function haveSameIds(first: QueuedWrite[], second: QueuedWrite[]): boolean {
  return (
    first.length === second.length &&
    first.every((write, index) => write.id === second[index]?.id)
  );
}

/** Declares a kind of queued write. `type` is stored with it, so never rename it. */
export function defineWrite<Input>(
  type: string,
  buildDetails: (input: Input) => WriteDetails,
): WriteDefinition<Input> {
  return {type, buildDetails};
}

function buildWrite<Input>(
  {type, buildDetails}: WriteDefinition<Input>,
  input: Input,
): NewWrite {
  const {photos = [], dependsOn = [], ...details} = buildDetails(input);
  const uploads = getPendingUploads(photos);
  return {...details, type, input, dependsOn, uploads};
}

/** Resolves once the write is stored. Components call `useQueuedWrite` instead. */
export async function queueWrite<Input>(
  definition: WriteDefinition<Input>,
  input: Input,
  onDelivery?: DeliveryListener,
): Promise<void> {
  const writeId = await enqueueWrite(buildWrite(definition, input));
  if (onDelivery) {
    waitForDelivery(writeId).then(onDelivery);
  }
}

/** Queues `input` instead of the failed write `failedWriteId`. Forms call `useFormWrite`. */
export async function correctWrite<Input>(
  failedWriteId: string,
  definition: WriteDefinition<Input>,
  input: Input,
  onDelivery?: DeliveryListener,
): Promise<void> {
  const writeId = await replaceWrite(
    failedWriteId,
    buildWrite(definition, input),
  );
  if (onDelivery) {
    waitForDelivery(writeId).then(onDelivery);
  }
}

/** Returns a stable function that stores a write and resolves before it is sent. */
export function useQueuedWrite<Input>(
  definition: WriteDefinition<Input>,
): (input: Input, onDelivery?: DeliveryListener) => Promise<void> {
  return useCallback(
    (input, onDelivery) => queueWrite(definition, input, onDelivery),
    [definition],
  );
}

/** Returns the inputs of the `definition` writes that wait to be sent, oldest first. */
export function usePendingInputs<Input>(
  definition: WriteDefinition<Input>,
): Input[] {
  const writes = useAppSelector(
    state =>
      state.writeQueue.writes.filter(
        ({type, status}) => type === definition.type && status === 'pending',
      ),
    haveSameIds,
  );
  return useMemo(() => writes.map(write => write.input as Input), [writes]);
}

/**
 * Declares how a write changes a query's data. `apply` must be pure, and
 * idempotent because a refetch can already contain the change.
 */
export function onWrite<Data, Input>(
  definition: WriteDefinition<Input>,
  apply: (data: Data, input: Input) => Data,
): OptimisticUpdate<Data> {
  return {
    type: definition.type,
    apply: (data, input) => apply(data, input as Input),
  };
}

/**
 * Returns `data` with `updates` applied for each write that invalidates
 * `queryKey` and is newer than the data. The cache keeps only the server's
 * data, so a failed or discarded write needs no rollback.
 */
export function useOptimisticData<Data>(
  {data, dataUpdatedAt}: {data: Data | undefined; dataUpdatedAt: number},
  queryKey: QueryKey,
  updates: readonly OptimisticUpdate<Data>[],
): Data | undefined {
  const writes = useAppSelector(
    state =>
      state.writeQueue.writes.filter(
        write =>
          isWriteNewerThan(write, dataUpdatedAt) &&
          updates.some(update => update.type === write.type) &&
          write.invalidates.some(prefix => partialMatchKey(queryKey, prefix)),
      ),
    haveSameIds,
  );
  return useMemo(() => {
    if (data === undefined) {
      return undefined;
    }
    let result: Data = data;
    for (const write of writes) {
      for (const update of updates) {
        if (update.type === write.type) {
          result = update.apply(result, write.input);
        }
      }
    }
    return result;
  }, [data, writes, updates]);
}

/** `useQuery` with queued writes applied. Keep `updates` at module level or memoized. */
export function useOptimisticQuery<Data, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
  updates: readonly OptimisticUpdate<Data>[],
): UseQueryResult<Data> {
  const query = useQuery(options);
  const data = useOptimisticData(query, options.queryKey, updates);
  return {...query, data} as UseQueryResult<Data>;
}
