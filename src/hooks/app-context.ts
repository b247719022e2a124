import { createContext, use, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import type { RootState } from '@/data/store';
import type { Device } from '@/device/device';
import type { AccountContext, AppContext } from '@/services/context';

export const AppReactContext = createContext<AppContext | null>(null);

export const useAppSelector = useSelector.withTypes<RootState>();

export function useApp(): AppContext {
  const app = use(AppReactContext);
  if (!app) throw new Error('useApp requires an AppReactContext provider');
  return app;
}

export function useDevice(): Device {
  return useApp().device;
}

/** For screens behind sign-in. While they unmount after sign-out it returns the closed account. */
export function useAccount(): AccountContext {
  const app = useApp();
  const account = useSyncExternalStore(app.store.subscribe, () => app.account);
  if (!account) throw new Error('useAccount requires a signed-in account');
  return account;
}
