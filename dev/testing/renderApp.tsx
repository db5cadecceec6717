import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { RootStackParamList } from '@/core/routes';
import type { ChangeSet, Ledger } from '@/domain/ledger/ledger';
import type { Adapters } from '@/services/adapters/types';
import { LedgerStore } from '@/services/storage/ledgerStore';

import { createTestAdapters } from './testAdapters';
import { storeSkippedSignIn } from './testStore';

/** React Navigation's tab view sets state 32 ms after its first frame. */
const TAB_SETTLE_MILLISECONDS = 60;

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

interface RenderAppOptions {
  /** Stored before the app starts. */
  records?: ChangeSet;
  /** Opened above the tabs. A `Tabs` route selects a tab. */
  route?: Route;
  adapters?: Partial<Adapters>;
  /** Starts on Sign-in. By default the merchant has chosen to use the app without an account. */
  isFirstLaunch?: boolean;
}

interface RenderedApp {
  adapters: Adapters;
  /** The ledger as a restarted app would read it. */
  readStoredLedger: () => Promise<Ledger>;
}

/** Renders the whole app on stand-ins, and waits until the ledger has loaded. */
export async function renderApp({
  records,
  route,
  adapters: overrides,
  isFirstLaunch,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  const adapters = createTestAdapters(overrides);
  if (records) await (await LedgerStore.open(adapters)).commit(() => records);

  if (!isFirstLaunch) await storeSkippedSignIn(adapters.storage);
  const routes = route?.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, ...(route ? [route] : [])];
  render(<App adapters={adapters} initialNavigationState={{ routes }} />);
  await waitFor(() => expect(screen.queryAllByRole('button').length).toBeGreaterThan(0), { timeout: 20_000 });
  await act(() => jest.advanceTimersByTimeAsync(TAB_SETTLE_MILLISECONDS));

  return { adapters, readStoredLedger: async () => (await LedgerStore.open(adapters)).ledger };
}
