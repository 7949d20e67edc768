import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { TRANSITION_MS } from '@/constants/dimensions';

const TOAST_DURATION_MS = 5000;

export type Toast = {
  message: string;
  isSuccess?: boolean;
  actions?: { label: string; onPress(): void }[];
};

export type ToastControls = { showToast(toast: Toast): void; dismissToast(): void };

export type ToastState = {
  /** Stays set while the toast fades out. */
  toast: Toast | null;
  isVisible: boolean;
  /** True with a screen reader on. The toast then stays until it is dismissed. */
  isPersistent: boolean;
  controls: ToastControls;
};

export function createToastStore(
  isScreenReaderEnabled: () => Promise<boolean>,
): StoreApi<ToastState> {
  const store = createStore<ToastState>(() => ({
    toast: null,
    isVisible: false,
    isPersistent: false,
    controls: { showToast, dismissToast },
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dismissToast(): void {
    store.setState({ isVisible: false });
    clearTimeout(timer);
    timer = setTimeout(() => store.setState({ toast: null }), TRANSITION_MS.out);
  }

  function showToast(toast: Toast): void {
    store.setState({ toast, isVisible: true });
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (!store.getState().isPersistent) dismissToast();
    }, TOAST_DURATION_MS);

    const actionLabels = (toast.actions ?? []).map((action) => action.label);
    AccessibilityInfo.announceForAccessibility([toast.message, ...actionLabels].join(', '));
    void isScreenReaderEnabled().then((isPersistent) => store.setState({ isPersistent }));
  }

  return store;
}
