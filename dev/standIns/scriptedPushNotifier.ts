import type { PushMessage, PushNotifier } from '@/services/adapters/types';

/** Emits `messages` in order to the current listeners on each `register`. */
export function createScriptedPushNotifier(messages: readonly PushMessage[] = []): PushNotifier {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    async register() {
      for (const message of messages) listeners.forEach((listener) => listener(message));
      return 'scripted-push-token';
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
