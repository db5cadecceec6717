const { withAndroidManifest } = require('expo/config-plugins');

const SCHEME = 'whatsapp';

/**
 * From Android 11, `canOpenURL` sees only the apps that the manifest queries. The scheme covers
 * both WhatsApp and WhatsApp Business.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const queries = (manifestConfig.modResults.manifest.queries ??= []);
    const intents = ((queries[0] ??= {}).intent ??= []);
    if (!intents.some((intent) => intent.data?.[0]?.$['android:scheme'] === SCHEME)) {
      intents.push({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': SCHEME } }],
      });
    }
    return manifestConfig;
  });
