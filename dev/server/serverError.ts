import type { Schemas } from '@/services/api/apiClient';

/** Ends a request to the in-memory server with an `ErrorResponse`. */
export class ServerError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
  ) {
    super(`Request failed with ${code}`);
  }
}
