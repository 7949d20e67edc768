import { createContext, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useRequiredContext, useServices } from '@/services/services-context';

import { createToastStore, type ToastControls, type ToastState } from './toast-store';

const ToastContext = createContext<StoreApi<ToastState> | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { isScreenReaderEnabled } = useServices();
  const [store] = useState(() => createToastStore(isScreenReaderEnabled));
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastState<Selected>(selector: (state: ToastState) => Selected): Selected {
  return useStore(useRequiredContext(ToastContext, 'ToastContext'), selector);
}

export function useToast(): ToastControls {
  return useToastState((state) => state.controls);
}
