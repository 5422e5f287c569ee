import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useAnnouncement } from '../useAnnouncement';

const BRIEF_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  /** Runs when the toast expires, is replaced or is dismissed, after any action. */
  onHide?: () => void;
}

export const VisibleToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<((toast: Toast | null) => void) | null>(null);

/** Holds the one current toast. The focused screen draws it, above that screen's footer. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : BRIEF_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => {
      clearTimeout(timer);
      toast.onHide?.();
    };
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}

/** Returns the function that shows a toast or, given null, hides the current one. */
export function useShowToast() {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}
