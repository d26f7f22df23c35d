import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PickedFile} from '../platform/types';
import {setAccountId} from './sessionSlice';

export interface SerializedRequest {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** The path from the origin, with its parameters filled in. */
  url: string;
  query?: object;
  body?: object;
}

export interface PendingUpload {
  id: string;
  file: PickedFile;
  /** The file stays listed, because the server deletes a photo that is never attached. */
  isUploaded?: boolean;
}

export interface SerializedApiError {
  status: number;
  code: string;
  message: string;
  params: Record<string, unknown>;
  fields: {field: string; code: string; message: string}[];
}

/** What a feature supplies for one write. Every field must be JSON. */
export interface NewWrite {
  /** The name passed to `defineWrite`. */
  type: string;
  /** The feature's input, from which optimistic updates are computed. */
  input: unknown;
  request: SerializedRequest;
  /** Shown to the member in the list of pending writes. */
  description: string;
  /** Names the record. A failed write blocks later writes to the same record. */
  resourceKey: string;
  /** Resource keys of other records whose failed writes also block this one. */
  dependsOn: string[];
  /** For a bulk edit: the version of each record that it advances, by resource key. */
  baseVersions?: Record<string, number>;
  /** An error code which means that the write's effect already holds. */
  successCode?: string;
  /** Prefixes of the query keys that the write makes stale. */
  invalidates: (readonly unknown[])[];
  /** Photos that are uploaded before `request` is sent. */
  uploads: PendingUpload[];
}

export interface QueuedWrite extends NewWrite {
  /** Also the request's idempotency key. */
  id: string;
  createdAt: number;
  /** A `sent` write is kept until every query that it invalidated is refetched. */
  status: 'pending' | 'failed' | 'sent';
  serverErrorCount: number;
  /** The earliest time of the next attempt after a 429. */
  retryAt?: number;
  sentAt?: number;
  error?: SerializedApiError;
}

interface WriteQueueState {
  /** Mirrors the stored queue of the signed-in account. */
  writes: QueuedWrite[];
  activeWriteId: string | null;
  /** Fractions from 0 to 1 by upload ID, for uploads in progress. */
  uploadProgress: Record<string, number>;
}

const initialState: WriteQueueState = {
  writes: [],
  activeWriteId: null,
  uploadProgress: {},
};

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    setWrites: (state, action: PayloadAction<QueuedWrite[]>) => ({
      ...state,
      writes: action.payload,
    }),
    setActiveWriteId: (state, action: PayloadAction<string | null>) => {
      state.activeWriteId = action.payload;
    },
    setUploadProgress: (
      state,
      action: PayloadAction<{uploadId: string; fraction: number}>,
    ) => {
      state.uploadProgress[action.payload.uploadId] = action.payload.fraction;
    },
    clearUploadProgress: (state, action: PayloadAction<string>) => {
      delete state.uploadProgress[action.payload];
    },
  },
  extraReducers: builder => {
    builder.addCase(setAccountId, () => initialState);
  },
});

export const {
  setWrites,
  setActiveWriteId,
  setUploadProgress,
  clearUploadProgress,
} = writeQueueSlice.actions;

export function countWrites(
  state: {writeQueue: WriteQueueState},
  ...statuses: QueuedWrite['status'][]
): number {
  return state.writeQueue.writes.filter(write =>
    statuses.includes(write.status),
  ).length;
}
