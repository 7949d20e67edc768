import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext, useServices } from '@/services/services-context';

const TOAST_DURATION_MS = 5000;

export type Toast = {
  message: string;
  isSuccess?: boolean;
  actions?: { label: string; onPress(): void }[];
};

type ToastControls = { showToast(toast: Toast): void; dismissToast(): void };

/** With a screen reader on, `isPersistent` is true and the toast stays until it is dismissed. */
type ToastState = { toast: Toast | null; isPersistent: boolean };

const ToastControlsContext = createContext<ToastControls | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { isScreenReaderEnabled } = useServices();
  const [toast, setToast] = useState<Toast | null>(null);
  const [isPersistent, setIsPersistent] = useState(false);
  const [controls] = useState<ToastControls>(() => ({
    showToast: setToast,
    dismissToast: () => setToast(null),
  }));

  useEffect(() => {
    if (!toast) return;
    const actionLabels = (toast.actions ?? []).map((action) => action.label);
    AccessibilityInfo.announceForAccessibility([toast.message, ...actionLabels].join(', '));
    isScreenReaderEnabled().then(setIsPersistent, () => setIsPersistent(false));
  }, [toast, isScreenReaderEnabled]);

  useEffect(() => {
    if (!toast || isPersistent) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isPersistent]);

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={{ toast, isPersistent }}>{children}</ToastStateContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastControlsContext');
}

export function useToastState(): ToastState {
  return useRequiredContext(ToastStateContext, 'ToastStateContext');
}
