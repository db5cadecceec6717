import { fireEvent, screen } from '@testing-library/react-native';

import type { MemoryServer } from '@/dev/server/memoryServer';
import type { Adapters } from '@/services/adapters/types';

import { pressButton } from './screenSteps';
import { TEST_IDENTITY, type TestPhone } from './testPhone';

/** Adapters with which the rendered app continues from `phone`'s storage, keychain and network. */
export function getPhoneAdapters(phone: TestPhone): Partial<Adapters> {
  const { storage, tokenStore, fetch, connectivity, clock } = phone.createAdapters();
  return { storage, tokenStore, fetch, connectivity, clock };
}

export async function requestEmailCode(identity = TEST_IDENTITY): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name: 'البريد' }));
  fireEvent.changeText(screen.getByLabelText('البريد الإلكتروني'), identity);
  await pressButton('أرسل رمز الدخول');
}

export async function enterSentCode(server: MemoryServer, identity = TEST_IDENTITY): Promise<void> {
  const field = await screen.findByLabelText('رمز الدخول');
  fireEvent.changeText(field, await server.readCode(identity));
}
