import { AbortController as PhoneAbortController } from 'abort-controller';
import { Headers as PhoneHeaders, Request as PhoneRequest } from 'whatwg-fetch';

import { ApiClient, REQUEST_TIMEOUT_MILLISECONDS } from './apiClient';

const mockNativeRequest = { start: jest.fn(), cancel: jest.fn(), readText: jest.fn() };

// Expo's own `fetch` runs here. Only its native module is replaced.
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeRequest: jest.fn(() => mockNativeRequest),
    NativeResponse: class {
      get status() {
        return 200;
      }
      get _rawHeaders() {
        return [];
      }
      addListener() {}
      text() {
        return mockNativeRequest.readText();
      }
    },
  },
}));
jest.mock('expo/src/winter/fetch/createBlob', () => ({}));

const SERVER_URL = 'http://server.invalid';

afterEach(() => jest.useRealTimers());

describe("with Expo's fetch and React Native's Request, Headers and AbortController", () => {
  const { Request, Headers, AbortController } = globalThis;
  let api;

  beforeEach(() => {
    jest.clearAllMocks();
    Object.assign(globalThis, {
      Request: PhoneRequest,
      Headers: PhoneHeaders,
      AbortController: PhoneAbortController,
    });
    api = new ApiClient(SERVER_URL, jest.requireActual('expo/src/winter/fetch/fetch').fetch);
  });
  afterEach(() => Object.assign(globalThis, { Request, Headers, AbortController }));

  test('sends the method, the token and the body, and reads the response', async () => {
    const body = { since: '1.1.a', records: { customers: [{ name: 'سامي' }] } };
    mockNativeRequest.readText.mockResolvedValue('{"cursor":"2.2.b"}');
    expect(await api.pushRecords('token', body)).toEqual({ cursor: '2.2.b' });
    const [url, { method, headers }, bytes] = mockNativeRequest.start.mock.calls[0];
    expect([url, method]).toEqual([`${SERVER_URL}/sync/push`, 'POST']);
    expect(Object.fromEntries(headers)).toEqual({
      authorization: 'Bearer token',
      'content-type': 'application/json',
    });
    expect(JSON.parse(new TextDecoder().decode(bytes))).toEqual(body);
  });

  test('omits a null cursor from the query', async () => {
    mockNativeRequest.readText.mockResolvedValue('{}');
    await api.pullRecords('token', null, 20);
    expect(mockNativeRequest.start.mock.calls[0][0]).toBe(`${SERVER_URL}/sync/pull?limit=20`);
  });

  test('times out, and cancels the request, when the body never arrives', async () => {
    jest.useFakeTimers();
    mockNativeRequest.readText.mockReturnValue(new Promise(() => {}));
    const outcome = api.pullRecords('token', null, 20).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MILLISECONDS);
    expect(await outcome).toBe('timeout');
    expect(mockNativeRequest.cancel).toHaveBeenCalled();
  });
});

describe('errors', () => {
  const createApi = (body, status) => new ApiClient(SERVER_URL, async () => new Response(body, { status }));

  test("carries the server's code and retry delay", async () => {
    const api = createApi('{"code":"rate_limited","message":"","retryAfterSeconds":90}', 429);
    await expect(api.requestCode('shop@example.com')).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: 90,
    });
  });

  test('treats a Wi-Fi login page as no connection', async () => {
    await expect(createApi('<html>', 200).pullRecords('token', null, 1)).rejects.toMatchObject({
      code: 'network',
    });
  });

  test('counts only a 204 as a deletion', async () => {
    await expect(createApi('', 200).deleteAccount('token')).rejects.toMatchObject({
      code: 'unexpected_response',
    });
  });
});
