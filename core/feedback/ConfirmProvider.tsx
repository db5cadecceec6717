import { createContext, use, useCallback, useState, type ReactNode } from 'react';

import { createRequiredContext } from '@/core/createRequiredContext';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  respond: (isConfirmed: boolean) => void;
}

/** Asks the merchant, and resolves to false if they cancel or dismiss the question. */
type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmRequestContext = createContext<ConfirmRequest | null>(null);
const [ConfirmContext, useConfirm] = createRequiredContext<RequestConfirmation>('ConfirmProvider');
export { useConfirm };

export function useConfirmRequest(): ConfirmRequest | null {
  return use(ConfirmRequestContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) =>
      new Promise((resolve) => {
        setRequest({
          ...options,
          respond(isConfirmed) {
            setRequest(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );
  return (
    <ConfirmContext value={requestConfirmation}>
      <ConfirmRequestContext value={request}>{children}</ConfirmRequestContext>
    </ConfirmContext>
  );
}
