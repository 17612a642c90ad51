import assert from 'node:assert/strict';
import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { scratchFolder } from '../backend/testing/server-process.js';
import { runExpo } from './lib/commands.js';

describe('The native projects that app.json and its plugins make', () => {
  let android, ios;
  before(async () => {
    const file = path.join(scratchFolder(), 'config.json');
    const stdio = ['ignore', openSync(file, 'w'), 'inherit'];
    await runExpo(['config', '--type', 'introspect', '--json'], { stdio });
    ({ android, ios } = JSON.parse(readFileSync(file, 'utf8'))._internal.modResults);
  });

  it('ask Android for exact reminders, the camera and a location, and keep out of its backups', () => {
    const { manifest } = android.manifest;
    const asked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual(asked.sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  it('ask iOS for the camera, a location and photos, and for no push', () => {
    assert.deepEqual(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
      ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription'],
    );
    assert.deepEqual(ios.entitlements, {});
  });

  it("stay light in a phone's dark mode, where a picker's text would be white on the light field", () => {
    const style = android.strings.resources.string.find(({ $ }) => $.name.endsWith('user_interface_style'));
    assert.deepEqual([style?._, ios.infoPlist.UIUserInterfaceStyle], ['light', 'Light']);
  });
});
