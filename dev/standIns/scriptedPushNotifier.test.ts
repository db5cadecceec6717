import { createScriptedPushNotifier } from './scriptedPushNotifier';

test('emits its script to a listener on registration', async () => {
  const messages = [{ title: 'وصلت', body: 'حوالة جديدة' }];
  const notifier = createScriptedPushNotifier(messages);
  const received = [];
  notifier.onMessage((message) => received.push(message));
  await notifier.register();
  expect(received).toEqual(messages);
});
