import { createContext, use, useState, type ReactNode } from 'react';

import { createRequiredContext } from '@/core/createRequiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void | Promise<void> };
}

/** Replaces the current toast. Null hides it. */
type ShowToast = (toast: Toast | null) => void;

const CurrentToastContext = createContext<Toast | null>(null);
const [ShowToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastProvider');
export { useShowToast };

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
