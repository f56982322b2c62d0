import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** True until the token store has been read. */
  isRestoring: boolean;
  token: string | null;
}

const initialState: SessionState = { isRestoring: true, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<string>) => ({
      isRestoring: false,
      token: action.payload,
    }),
    sessionEnded: () => ({ isRestoring: false, token: null }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
