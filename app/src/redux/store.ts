import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { TokenStore } from '../services/appServices';
import { outboxListener } from './outboxPersistence';
import { outboxSlice } from './outboxSlice';
import { sessionSlice } from './sessionSlice';

interface ThunkDependencies {
  tokenStore: TokenStore;
  queryClient: QueryClient;
}

const rootReducer = combineSlices(sessionSlice, outboxSlice);

export function createAppStore(dependencies: ThunkDependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }).prepend(
        outboxListener.middleware,
      ),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type StoreState = ReturnType<typeof rootReducer>;
export type AppThunk = ThunkAction<Promise<void>, StoreState, ThunkDependencies, UnknownAction>;
