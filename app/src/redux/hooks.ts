import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore, StoreState } from './store';

export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useStoreSelector = useSelector.withTypes<StoreState>();
export const useAppStore = useStore.withTypes<AppStore>();
