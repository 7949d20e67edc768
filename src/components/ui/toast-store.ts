import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

const TOAST_DURATION_MS = 5000;

type Toast = {
  message: string;
  isSuccess?: boolean;
  actions?: { label: string; onPress(): void }[];
};

export type ToastControls = { showToast(toast: Toast): void; dismissToast(): void };

export type ToastState = {
  toast: Toast | null;
  /** True with a screen reader on. The toast then stays until it is dismissed. */
  isPersistent: boolean;
  controls: ToastControls;
};

export function createToastStore(
  isScreenReaderEnabled: () => Promise<boolean>,
): StoreApi<ToastState> {
  const store = createStore<ToastState>(() => ({
    toast: null,
    isPersistent: false,
    controls: { showToast, dismissToast },
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dismissToast(): void {
    store.setState({ toast: null });
  }

  function showToast(toast: Toast): void {
    store.setState({ toast });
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
