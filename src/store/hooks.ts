import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore, RootState } from './createStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns null for a guest. */
export const useCurrentUser = () => useAppSelector((state) => state.session?.user ?? null);

export const useIsConnected = () => useAppSelector((state) => state.connectivity.isConnected);

export const useLanguage = () => useAppSelector((state) => state.settings.language);
