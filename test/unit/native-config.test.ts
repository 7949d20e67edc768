import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import withBackupExclusion from '../../plugins/with-backup-exclusion';

describe('introspected config', () => {
  let android;
  let ios;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    ({ android, ios } = JSON.parse(output)._internal.modResults);
  });

  test('disables Android backup and names the extraction rules', () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('requests only the network and vibration permissions', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test("raises AsyncStorage's database limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '2048',
    });
  });

  test('excludes AsyncStorage from iCloud backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  'the %s rules exclude the database and files',
  async (section) => {
    const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'leeward-android-'));
    const config = withBackupExclusion({ name: 'Leeward', slug: 'leeward' });

    await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });

    const rulesPath = path.join(
      platformProjectRoot,
      'app/src/main/res/xml/data_extraction_rules.xml',
    );
    const rules = await XML.parseXMLAsync(readFileSync(rulesPath, 'utf8'));
    rmSync(platformProjectRoot, { recursive: true });
    const domains = rules['data-extraction-rules'][section][0].exclude.map((rule) => rule.$.domain);
    expect(domains).toEqual(expect.arrayContaining(['root', 'database', 'file']));
  },
);
