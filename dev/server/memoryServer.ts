import { randomInt, randomUUID } from 'node:crypto';

import { setPhonePrefix } from '@/domain/phones';
import { getIdentityKind, parseIdentity } from '@/domain/sync/identity';
import type { Clock } from '@/services/adapters/types';
import type { Schemas } from '@/services/api/apiClient';

import { MemoryAccount } from './memoryAccount';
import { ServerError } from './serverError';
import type { TestServer } from './testServer';

const CODE_LIFETIME_SECONDS = 600;
const RESEND_SECONDS = 60;
const MAXIMUM_ATTEMPT_COUNT = 5;
const DEFAULT_PAGE_SIZE = 500;

function canonicalizeIdentity(text: string): string {
  const kind = getIdentityKind(text);
  const identity = parseIdentity(kind, text);
  if (!identity.ok) throw new ServerError(422, 'invalid_identity');
  return kind === 'email' ? identity.value : setPhonePrefix(identity.value, '+970');
}

/** The server's five routes behind a `fetch` function. It has no rate limits and no purge. */
export class MemoryServer implements TestServer {
  readonly url = 'http://server.invalid';
  private accountsById = new Map<string, MemoryAccount>();
  private readonly deletedAccountIds = new Set<string>();
  private readonly tokens = new Map<string, { merchantId: string; isExpired: boolean }>();
  private readonly codes = new Map<string, { code: string; attemptCount: number; expiresAt: number }>();

  constructor(private readonly clock: Clock = { getTime: () => Date.now() }) {}

  readonly fetch = async (request: Request): Promise<Response> => {
    try {
      const body = await this.routeRequest(request);
      return body ? new Response(JSON.stringify(body)) : new Response(null, { status: 204 });
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      return new Response(JSON.stringify({ code: error.code, message: error.message }), { status: error.status });
    }
  };

  async readCode(identity: string): Promise<string> {
    const entry = this.codes.get(identity);
    if (!entry) throw new Error(`No code was sent to ${identity}`);
    return entry.code;
  }

  hasAccount(identity: string): boolean {
    return this.findAccount(identity) !== undefined;
  }

  expireTokens(): void {
    for (const token of this.tokens.values()) token.isExpired = true;
  }

  /** Returns the function that restores the accounts to their present state. */
  createBackup(): () => void {
    const accounts = [...this.accountsById.values()].map((account) => account.clone());
    return () => {
      this.accountsById = new Map(accounts.map((account) => [account.id, account.clone()]));
    };
  }

  private async routeRequest(request: Request): Promise<object | void> {
    const { pathname, searchParams } = new URL(request.url);
    switch (`${request.method} ${pathname}`) {
      case 'POST /auth/request-code':
        return this.requestCode(await request.json());
      case 'POST /auth/verify-code':
        return this.verifyCode(await request.json());
      case 'POST /sync/push': {
        const body: Schemas['PushRequest'] = await request.json();
        return this.authorizeRequest(request).push(body, this.clock.getTime());
      }
      case 'GET /sync/pull': {
        const limit = Number(searchParams.get('limit') ?? DEFAULT_PAGE_SIZE);
        return this.authorizeRequest(request).pull(searchParams.get('since'), limit, this.clock.getTime());
      }
      case 'DELETE /account':
        return this.deleteAccount(request);
      default:
        throw new ServerError(404, 'not_found');
    }
  }

  private findAccount(identity: string): MemoryAccount | undefined {
    return [...this.accountsById.values()].find((account) => account.identity === identity);
  }

  private requestCode(body: Schemas['RequestCodeRequest']): Schemas['RequestCodeResponse'] {
    this.codes.set(canonicalizeIdentity(body.identity), {
      code: String(randomInt(100_000, 1_000_000)),
      attemptCount: 0,
      expiresAt: this.clock.getTime() + CODE_LIFETIME_SECONDS * 1000,
    });
    return { resendAfterSeconds: RESEND_SECONDS, expiresInSeconds: CODE_LIFETIME_SECONDS };
  }

  private verifyCode(body: Schemas['VerifyCodeRequest']): Schemas['VerifyCodeResponse'] {
    const identity = canonicalizeIdentity(body.identity);
    const serverTime = this.clock.getTime();
    const entry = this.codes.get(identity);
    if (!entry || entry.expiresAt <= serverTime) throw new ServerError(400, 'code_expired');
    entry.attemptCount += 1;
    if (entry.attemptCount > MAXIMUM_ATTEMPT_COUNT) throw new ServerError(429, 'too_many_attempts');
    if (entry.code !== body.code) throw new ServerError(400, 'invalid_code');
    this.codes.delete(identity);

    const account = this.findAccount(identity) ?? new MemoryAccount(randomUUID(), identity);
    this.accountsById.set(account.id, account);
    const token = randomUUID();
    this.tokens.set(token, { merchantId: account.id, isExpired: false });
    return { token, merchantId: account.id, identity, hasData: account.hasData, serverTime };
  }

  private readToken(request: Request): { merchantId: string; isExpired: boolean } {
    const token = this.tokens.get(request.headers.get('Authorization')?.replace('Bearer ', '') ?? '');
    const isKnown = token && (this.accountsById.has(token.merchantId) || this.deletedAccountIds.has(token.merchantId));
    if (!isKnown) throw new ServerError(401, 'unauthorized');
    return token;
  }

  private authorizeRequest(request: Request): MemoryAccount {
    const { merchantId, isExpired } = this.readToken(request);
    const account = this.accountsById.get(merchantId);
    if (!account) throw new ServerError(410, 'account_deleted');
    if (isExpired) throw new ServerError(401, 'unauthorized');
    return account;
  }

  private deleteAccount(request: Request): void {
    const { merchantId } = this.readToken(request);
    this.accountsById.delete(merchantId);
    this.deletedAccountIds.add(merchantId);
  }
}
