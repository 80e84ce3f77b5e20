import { createAction, type Reducer } from '@reduxjs/toolkit';

import type { QueueSnapshot } from '../sync/queue/pendingQueue';
import { signedOut } from './sessionSlice';

const EMPTY_QUEUE: QueueSnapshot = { items: [], unreadableKeys: [] };

export const queueChanged = createAction<QueueSnapshot>('queue/changed');

/** A plain reducer, because Immer would visit each of up to thousands of items on every change. */
export const queueReducer: Reducer<QueueSnapshot> = (state = EMPTY_QUEUE, action) => {
  if (queueChanged.match(action)) return action.payload;
  return signedOut.match(action) ? EMPTY_QUEUE : state;
};
