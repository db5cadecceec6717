import { openWhatsAppChat } from './whatsApp';

const PHONE = '+970599000001';

function createLinkOpener({ isInstalled = true } = {}) {
  return {
    canOpenUrl: jest.fn(async (_url: string) => isInstalled),
    openUrl: jest.fn(async (_url: string) => {}),
  };
}

test('opens the chat of the number without its plus sign', async () => {
  const linkOpener = createLinkOpener();
  expect(await openWhatsAppChat(linkOpener, { phone: PHONE, text: 'a b' })).toBe('opened');
  expect(linkOpener.openUrl).toHaveBeenCalledWith('https://wa.me/970599000001?text=a%20b');
});

test.each(['أبو علي & أولاده', 'محل #5', 'سطر\nسطر', '100% + 1?x=2', 'شكرًا 🌹'])(
  'the text %j arrives intact',
  async (text) => {
    const linkOpener = createLinkOpener();
    await openWhatsAppChat(linkOpener, { phone: PHONE, text });
    expect([...new URL(linkOpener.openUrl.mock.calls[0][0]).searchParams]).toEqual([['text', text]]);
  },
);

test('drops half a surrogate pair', async () => {
  const linkOpener = createLinkOpener();
  await openWhatsAppChat(linkOpener, { phone: PHONE, text: 'a🌹'.slice(0, 2) });
  expect(linkOpener.openUrl).toHaveBeenCalledWith('https://wa.me/970599000001?text=a');
});

test('opens nothing when WhatsApp is not installed', async () => {
  const linkOpener = createLinkOpener({ isInstalled: false });
  expect(await openWhatsAppChat(linkOpener, { phone: PHONE, text: '' })).toBe('unavailable');
  expect(linkOpener.openUrl).not.toHaveBeenCalled();
});

test('reports a link that the system refuses', async () => {
  const linkOpener = createLinkOpener();
  linkOpener.openUrl.mockRejectedValue(new Error('No activity found'));
  expect(await openWhatsAppChat(linkOpener, { phone: PHONE, text: '' })).toBe('unavailable');
});
