import createClient, { type Client } from 'openapi-fetch';

import type { Adapters } from '@/services/adapters/types';

import { ApiError } from './apiError';
import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

export const REQUEST_TIMEOUT_MILLISECONDS = 15_000;

interface Outcome<Data> {
  data?: Data;
  error?: Schemas['ErrorResponse'];
  response: Response;
}

/**
 * Rejects at the timeout without waiting for the abort to take effect: on Android, Expo's `fetch`
 * never settles `text()` if the request fails while the body is arriving.
 */
function sendWithTimeout<Value>(send: (signal: AbortSignal) => Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MILLISECONDS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MILLISECONDS);
    send(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, (cause: unknown) => reject(new ApiError('network', 'Request failed', { cause })));
  });
}

/** Only the body's code counts, never the status alone: a proxy's 410 must not wipe the phone. */
function toApiError({ error, response }: Outcome<unknown>): ApiError {
  if (typeof error?.code === 'string') {
    return new ApiError(error.code, error.message, { retryAfterSeconds: error.retryAfterSeconds });
  }
  const code = response.status === 413 ? 'request_too_large' : 'unexpected_response';
  return new ApiError(code, `Status ${response.status} came without the API's body`);
}

async function requestData<Data>(send: (signal: AbortSignal) => Promise<Outcome<Data>>): Promise<Data> {
  const outcome = await sendWithTimeout(send);
  if (outcome.data === undefined) throw toApiError(outcome);
  return outcome.data;
}

function createHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** The server's five routes. Every failure rejects with an `ApiError`. */
export class ApiClient {
  private readonly client: Client<paths>;

  constructor(serverUrl: string, fetch: Adapters['fetch']) {
    this.client = createClient<paths>({ baseUrl: serverUrl, fetch });
  }

  requestCode(identity: string): Promise<Schemas['RequestCodeResponse']> {
    return requestData((signal) => this.client.POST('/auth/request-code', { body: { identity }, signal }));
  }

  verifyCode(identity: string, code: string): Promise<Schemas['VerifyCodeResponse']> {
    return requestData((signal) =>
      this.client.POST('/auth/verify-code', { body: { identity, code }, signal }),
    );
  }

  pushRecords(token: string, body: Schemas['PushRequest']): Promise<Schemas['PushResponse']> {
    return requestData((signal) =>
      this.client.POST('/sync/push', { body, headers: createHeaders(token), signal }),
    );
  }

  pullRecords(token: string, since: string | null, limit: number): Promise<Schemas['PullResponse']> {
    return requestData((signal) =>
      this.client.GET('/sync/pull', {
        params: { query: { since, limit } },
        headers: createHeaders(token),
        signal,
      }),
    );
  }

  async deleteAccount(token: string): Promise<void> {
    const outcome = await sendWithTimeout((signal) =>
      this.client.DELETE('/account', { headers: createHeaders(token), signal }),
    );
    if (outcome.response.status !== 204) throw toApiError(outcome);
  }
}
