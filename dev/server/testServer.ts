import type { Adapters } from '@/services/adapters/types';

/** What a test needs of the in-memory server and of the real one. */
export interface TestServer {
  url: string;
  fetch: Adapters['fetch'];
  /** The last code that was sent to `identity`, which must be in canonical form. */
  readCode(identity: string): Promise<string>;
}
