import { Image } from 'expo-image';
import { setApiToken } from '../services/apiClient';
import { clearStorage } from '../services/deviceStorage';
import { sessionEnded, sessionStarted } from './sessionSlice';
import type { AppThunk } from './store';

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    // Android cannot decrypt the token after a device restore. The user then signs in again.
    const token = await tokenStore.readToken().catch(() => null);
    setApiToken(token);
    dispatch(token ? sessionStarted(token) : sessionEnded());
  };
}

export function startSession(token: string): AppThunk {
  return async (dispatch, _getState, { tokenStore, queryClient }) => {
    await tokenStore.writeToken(token);
    queryClient.removeQueries();
    setApiToken(token);
    dispatch(sessionStarted(token));
  };
}

/**
 * Deletes the token and the user's data from this device. `keepDrafts` leaves unsent messages and
 * unfinished listings for that user's next sign-in.
 */
export function endSession({ keepDrafts = false } = {}): AppThunk {
  return async (dispatch, _getState, { tokenStore, queryClient }) => {
    setApiToken(null);
    dispatch(sessionEnded());
    await tokenStore.deleteToken();
    // The visitor's screens are mounted by now, and they read only the public campus list.
    queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== 'campuses' });
    await clearStorage({ keepDrafts });
    await Image.clearDiskCache();
  };
}
