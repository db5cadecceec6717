import { spawnSync } from 'node:child_process';

const RELEASE_SETTINGS = {
  WISLAT_SERVER_URL: 'https://api.example.com/',
  WISLAT_SUPPORT_PHONE: '+970590000000',
};

function runExpoConfig(type, settings) {
  return spawnSync('npx', ['expo', 'config', '--type', type, '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...RELEASE_SETTINGS,
      ...settings,
    },
  });
}

describe('the generated native config', () => {
  let config, android, ios;
  beforeAll(() => {
    config = JSON.parse(runExpoConfig('introspect').stdout);
    ({ android, ios } = config._internal.modResults);
  });

  test('raises AsyncStorage’s size limit on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  test('lets Android look for WhatsApp', () => {
    const schemes = android.manifest.manifest.queries[0].intent.map(
      (intent) => intent.data[0].$['android:scheme'],
    );
    expect(schemes).toContain('whatsapp');
  });

  test('lets iOS look for WhatsApp', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp']);
  });

  test('forces right-to-left from the first launch on Android', () => {
    const forcesRtl = android.strings.resources.string.find(
      ({ $ }) => $.name === 'ExpoLocalization_forcesRTL',
    );
    expect(forcesRtl._).toBe('true');
  });

  test('forces right-to-left from the first launch on iOS', () => {
    expect(ios.infoPlist.ExpoLocalization_forcesRTL).toBe(true);
  });

  test('asks Android only for the network and vibration', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    expect(permissions.sort()).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  });

  test.each(['ACCESS_WIFI_STATE', 'USE_BIOMETRIC', 'USE_FINGERPRINT'])(
    'removes %s, which a library declares',
    (name) => {
      expect(android.manifest.manifest['uses-permission']).toContainEqual({
        $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
      });
    },
  );

  test('gives Android’s dialogs the brand’s colour', () => {
    const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
    const accentName = appTheme.item.find(({ $ }) => $.name === 'colorAccent')._;
    const accent = android.colors.resources.color.find(({ $ }) => `@color/${$.name}` === accentName);
    expect(accent._).toBe('#2563eb');
  });

  test('asks iOS for no permission', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('passes the server address and the support number to the app', () => {
    expect(config.extra).toMatchObject({
      serverUrl: 'https://api.example.com',
      supportPhone: '+970590000000',
    });
  });
});

test.each([
  ['WISLAT_SERVER_URL', ''],
  ['WISLAT_SERVER_URL', 'http://api.example.com'],
  ['WISLAT_SUPPORT_PHONE', '0590000000'],
])('a release refuses %s=%j', (name, value) => {
  expect(runExpoConfig('public', { [name]: value })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(name),
  });
});
