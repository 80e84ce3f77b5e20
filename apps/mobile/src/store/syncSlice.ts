import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReplicaState } from '../database/replicaState';
import type { ErrorCode } from '../sync/errorCodes';
import { signedOut } from './sessionSlice';

interface SyncSliceState {
  isOnline: boolean;
  /** Grows whenever the phone comes back online. */
  reconnectionCount: number;
  /** Why the latest sync failed, or `null`. */
  errorCode: ErrorCode | null;
  /** Whether the phone's clock, from which forms take their default date, differed from the server's. */
  isClockWrong: boolean;
  isFirstSyncComplete: boolean;
  firstSyncRecordCount: number;
  lastSyncedAt: string | null;
  /** Grows whenever the replica is deleted or closed. It is part of each query key, so no result outlives that. */
  replicaGeneration: number;
}

const initialState: SyncSliceState = {
  isOnline: true,
  reconnectionCount: 0,
  errorCode: null,
  isClockWrong: false,
  isFirstSyncComplete: false,
  firstSyncRecordCount: 0,
  lastSyncedAt: null,
  replicaGeneration: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      if (payload && !state.isOnline) {
        state.reconnectionCount += 1;
        // A request that failed without a connection says nothing about the server.
        if (state.errorCode === 'unreachable') state.errorCode = null;
      }
      state.isOnline = payload;
    },
    syncEnded(state, { payload }: PayloadAction<ErrorCode | null>) {
      state.errorCode = payload;
    },
    clockCompared(state, { payload }: PayloadAction<boolean>) {
      state.isClockWrong = payload;
    },
    replicaStateChanged(state, { payload }: PayloadAction<ReplicaState | null>) {
      // A first sync that has resumed is no longer failed, although its cycle may run for minutes.
      if (payload && !state.isFirstSyncComplete) state.errorCode = null;
      state.isFirstSyncComplete = payload?.isComplete ?? false;
      state.firstSyncRecordCount = payload?.recordCount ?? 0;
      state.lastSyncedAt = payload?.lastSyncedAt ?? null;
      if (!payload) state.replicaGeneration += 1;
    },
  },
  extraReducers(builder) {
    builder.addCase(signedOut, ({ isOnline, replicaGeneration }) => ({
      ...initialState,
      isOnline,
      replicaGeneration: replicaGeneration + 1,
    }));
  },
});

export const { connectivityChanged, syncEnded, clockCompared, replicaStateChanged } = syncSlice.actions;
