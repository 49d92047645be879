/** @jest-environment node */
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import withNoDataExtraction from '../../plugins/withNoDataExtraction';
import withNoDocumentsBackup from '../../plugins/withNoDocumentsBackup';

const APP = path.join(__dirname, '../..');
const { PATH, HOME } = process.env;

const expo = (args, env) =>
  promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: APP,
    env: { PATH, HOME, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });

async function introspect(env) {
  const config = JSON.parse((await expo(['config', '--type', 'introspect', '--json'], env)).stdout);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
  return { config, manifest, permissions, ...ios };
}

let usual, withoutExactAlarm, folder;
beforeAll(async () => {
  [usual, withoutExactAlarm, folder] = await Promise.all([
    introspect(),
    introspect({ USE_EXACT_ALARM: 'false' }),
    mkdtemp(path.join(tmpdir(), 'aptcal-')),
  ]);
});
afterAll(() => rm(folder, { recursive: true }));

test('Android may set exact alarms and restore them at boot, and little else', () => {
  const always = [
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
  ];
  expect(usual.permissions).toEqual([...always, 'USE_EXACT_ALARM', 'VIBRATE']);
  expect(withoutExactAlarm.permissions).toEqual([...always, 'VIBRATE']);
  expect([usual, withoutExactAlarm].map(({ config }) => config.extra.usesExactAlarm)).toEqual([
    true,
    false,
  ]);
});

test('nothing leaves an Android phone by backup or by transfer', async () => {
  expect(usual.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const { mods } = withNoDataExtraction({});
  await mods.android.dangerous({ modRequest: { platformProjectRoot: folder } });
  const rules = await readFile(
    path.join(folder, 'app/src/main/res/xml/data_extraction_rules.xml'),
    'utf8',
  );
  for (const route of ['cloud-backup', 'device-transfer']) {
    const [section] = rules.match(new RegExp(`<${route}>[^]*</${route}>`));
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      expect(section).toContain(`<exclude domain="${domain}" path="." />`);
    }
  }
});

test("an iPhone's backup leaves out the app's files, from the first launch", async () => {
  expect(usual.config.plugins).toContain('./plugins/withNoDocumentsBackup');
  const template = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
  const file = 'package/ios/HelloWorld/AppDelegate.swift';
  const { stdout: contents } = await promisify(execFile)('tar', ['-xzOf', template, file]);
  const { mods } = withNoDocumentsBackup({});
  const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });
  const [launch] = modResults.contents.match(/didFinishLaunchingWithOptions[^]*?return super/);
  expect(launch).toContain('isExcludedFromBackup = true');
});

test('phones stay in portrait', () => {
  const [activity] = usual.manifest.application[0].activity;
  expect(activity.$['android:screenOrientation']).toBe('portrait');
  expect(usual.infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
});

test('iOS has time-sensitive alerts, background runs, both languages and Inter', () => {
  expect(usual.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  expect(usual.infoPlist).toMatchObject({
    UIBackgroundModes: expect.arrayContaining(['processing']),
    CFBundleLocalizations: ['ko', 'en'],
    UIAppFonts: ['400Regular', '600SemiBold', '700Bold', '800ExtraBold'].map(
      (n) => `Inter_${n}.ttf`,
    ),
  });
  expect(usual.infoPlist.UIBackgroundModes).not.toContain('remote-notification');
  expect(usual.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
});

test.each([
  ["without the server's address", {}, 'needs EXPO_PUBLIC_API_URL'],
  ['with an http:// address', { EXPO_PUBLIC_API_URL: 'http://example.org' }, 'block plain http://'],
])('a phone release is refused %s', async (_case, env, message) => {
  const bundle = path.join(folder, 'main.jsbundle');
  const attempts = await Promise.allSettled([
    expo(['export', '--platform', 'android', '--output-dir', folder], env),
    expo(['export:embed', '--platform', 'ios', '--dev', 'false', '--bundle-output', bundle], env),
  ]);
  for (const { reason } of attempts) expect(reason.stderr).toContain(message);
});
