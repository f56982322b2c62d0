import { createListenerMiddleware } from '@reduxjs/toolkit';
import { readOutbox, writeOutbox } from '../services/outboxStorage';
import { outboxRestored } from './outboxSlice';
import type { AppThunk, StoreState } from './store';

export function restoreOutbox(userId: string): AppThunk {
  return async (dispatch, getState) => {
    const { session } = getState();
    const storedOutbox = await readOutbox(userId);
    // The user may have signed out during the read.
    if (getState().session === session) dispatch(outboxRestored({ ...storedOutbox, userId }));
  };
}

/** Writes the outbox to storage after each change. */
export const outboxListener = createListenerMiddleware<StoreState>();

outboxListener.startListening({
  predicate: (_action, state, previousState) => state.outbox !== previousState.outbox,
  async effect(_action, { getState }) {
    const { userId, ...outbox } = getState().outbox;
    if (userId !== null) await writeOutbox(userId, outbox);
  },
});
