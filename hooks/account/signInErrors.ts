import { t } from '@/core/i18n/translate';
import { ApiError } from '@/services/api/apiError';
import { StorageError } from '@/services/storage/storageError';

const MINUTES_PER_HOUR = 60;

function formatDuration(seconds: number): string {
  const minuteCount = Math.ceil(seconds / 60);
  return minuteCount <= MINUTES_PER_HOUR
    ? t('account.signIn.minutes', { count: minuteCount })
    : t('account.signIn.hours', { count: Math.ceil(minuteCount / MINUTES_PER_HOUR) });
}

export function describeSignInError(error: unknown): string {
  if (error instanceof StorageError) return t('account.signIn.errors.storage');
  if (!(error instanceof ApiError)) return t('common.errors.unexpected');
  switch (error.code) {
    case 'invalid_code':
    case 'code_expired':
    case 'too_many_attempts':
    case 'invalid_identity':
    case 'phone_unavailable':
    case 'delivery_failed':
      return t(`account.signIn.errors.${error.code}`);
    case 'rate_limited':
      return t('account.signIn.errors.rate_limited', {
        duration: formatDuration(error.retryAfterSeconds ?? 0),
      });
    case 'network':
    case 'timeout':
      return t('account.signIn.errors.network');
    default:
      return t('account.signIn.errors.server');
  }
}
