import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';

import { useAnnouncement } from '../useAnnouncement';

const TOAST_DURATION_MS = 8_000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = Dispatch<SetStateAction<Toast | null>>;

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/** Holds the one current toast, which outlives navigation. The focused `Screen` renders it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast === null) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}

/** Returns a function that replaces the current toast. Null dismisses it. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (showToast === null) {
    throw new Error('useShowToast requires a ToastProvider ancestor');
  }
  return showToast;
}
