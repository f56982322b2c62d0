import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry, StoredOutbox } from '../services/outboxStorage';
import { sessionEnded } from './sessionSlice';

interface OutboxState extends StoredOutbox {
  /** The owner of the entries. Null until the stored outbox has been read. */
  userId: string | null;
}

const initialState: OutboxState = { userId: null, entries: [], drafts: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxRestored(state, { payload }: PayloadAction<StoredOutbox & { userId: string }>) {
      if (state.userId !== null) return;
      state.userId = payload.userId;
      state.entries.unshift(...payload.entries);
      state.drafts = { ...payload.drafts, ...state.drafts };
    },
    draftChanged(state, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      state.drafts[payload.threadId] = payload.text || undefined;
    },
    /** Appends an entry. An entry that failed is retried by queueing it again. */
    entryQueued(state, { payload: { errorMessage, ...entry } }: PayloadAction<OutboxEntry>) {
      state.entries = [...state.entries.filter(({ localId }) => localId !== entry.localId), entry];
    },
    entryFailed(state, { payload }: PayloadAction<{ localId: string; errorMessage: string }>) {
      const entry = state.entries.find(({ localId }) => localId === payload.localId);
      if (entry) entry.errorMessage = payload.errorMessage;
    },
    entryRemoved(state, { payload: localId }: PayloadAction<string>) {
      state.entries = state.entries.filter((entry) => entry.localId !== localId);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    /** Nothing is sent before the restore, because the stored entries go first. */
    selectNextEntry: ({ userId, entries }) =>
      userId === null ? undefined : entries.find((entry) => entry.errorMessage === undefined),
  },
});

export const { outboxRestored, draftChanged, entryQueued, entryFailed, entryRemoved } =
  outboxSlice.actions;
export const { selectNextEntry } = outboxSlice.selectors;
