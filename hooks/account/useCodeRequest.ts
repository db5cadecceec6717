import { useState } from 'react';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { useAccountService } from '@/core/auth/AuthProvider';
import type { Timestamp } from '@/domain/ledger/records';
import { ApiError } from '@/services/api/apiError';

/** A code that is on its way to `identity`. */
export interface SentCode {
  identity: string;
  resendTime: Timestamp;
}

interface CodeRequest {
  /** Rejects if no code was sent. */
  requestCode: (identity: string) => Promise<SentCode>;
  isRequesting: boolean;
}

export function useCodeRequest(): CodeRequest {
  const service = useAccountService();
  const { clock } = useAdapters();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestResendDelay(identity: string): Promise<number> {
    try {
      return (await service.requestCode(identity)).resendAfterSeconds;
    } catch (error) {
      // A code went out moments ago and is still valid, so the merchant can go on to type it.
      if (error instanceof ApiError && error.code === 'resend_too_soon') return error.retryAfterSeconds ?? 0;
      throw error;
    }
  }

  async function requestCode(identity: string): Promise<SentCode> {
    setIsRequesting(true);
    const delaySeconds = await requestResendDelay(identity).finally(() => setIsRequesting(false));
    return { identity, resendTime: clock.getTime() + delaySeconds * 1000 };
  }

  return { requestCode, isRequesting };
}
