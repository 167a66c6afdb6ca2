import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEFAULT_DURATION_MS = 4000;

interface ToastOptions {
  message: string;
  /** Pressing it also hides the toast. A toast with an action shows the remaining time as a bar. */
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

interface Toast extends ToastOptions {
  id: number;
  durationMs: number;
  /** On the clock of `performance.now`, which drives animations. */
  hideAtMs: number;
}

type ShowToast = (options: ToastOptions) => void;

interface VisibleToast {
  toast: Toast | null;
  hideToast: () => void;
}

const ShowToastContext = createContext<ShowToast | null>(null);
export const VisibleToastContext = createContext<VisibleToast | null>(null);

/** Holds one toast at a time; a new one replaces it. The focused screen's `ToastOutlet` renders it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>(({ durationMs = DEFAULT_DURATION_MS, ...options }) => {
    const hideAtMs = performance.now() + durationMs;
    setToast((previousToast) => ({ ...options, durationMs, hideAtMs, id: (previousToast?.id ?? 0) + 1 }));
    AccessibilityInfo.announceForAccessibility(options.message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), toast.durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={{ toast, hideToast: () => setToast(null) }}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}
