import type { components } from './schema.generated';

/** The server's codes, and the failures in which no answer came from the server. */
type ApiErrorCode = components['schemas']['ErrorCode'] | 'network' | 'timeout' | 'unexpected_response';

export class ApiError extends Error {
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.name = 'ApiError';
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function hasApiErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
