import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

// Inside the repository, where Expo finds the packages.
const cache = join(__dirname, '..', '.cache');
fs.mkdirSync(cache, { recursive: true });
const project = fs.mkdtempSync(join(cache, 'prebuild-'));
const read = (path: string) => fs.readFileSync(join(project, Platform.OS, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'locales']) {
    fs.cpSync(join(__dirname, name), join(project, name), { recursive: true });
  }
  const template = require.resolve('expo/template.tgz');
  const prebuild = ['prebuild', '--no-install', '--platform', Platform.OS, '--template', template];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...prebuild], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});
afterAll(() => fs.rmSync(project, { recursive: true }));

if (Platform.OS === 'ios') {
  test('the iOS app starts from a scene, as the iOS 27 SDK requires', () => {
    expect(read('Inhopp/Info.plist')).toMatch(
      /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s,
    );
    expect(read('Inhopp/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(read('Inhopp/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  test('each API that needs a usage text has one, in both languages', () => {
    for (const file of [
      'Info.plist',
      'Supporting/en.lproj/InfoPlist.strings',
      'Supporting/sv.lproj/InfoPlist.strings',
    ]) {
      for (const api of ['Camera', 'PhotoLibrary', 'LocalNetwork', 'Microphone']) {
        expect(read(`Inhopp/${file}`)).toMatch(
          new RegExp(`NS${api}UsageDescription(</key>\\s*<string>|"? = ")Inhopp `),
        );
      }
    }
  });

  test('an iPhone can be turned sideways, and plays nothing in the background', () => {
    expect(read('Inhopp/Info.plist')).toMatch(
      /UISupportedInterfaceOrientations<\/key>(?:(?!<key>).)*LandscapeLeft/s,
    );
    expect(read('Inhopp/Info.plist')).not.toContain('<string>audio</string>');
  });
} else {
  test('the Android app can vibrate and be turned sideways', () => {
    const manifest = read('app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('"android.permission.VIBRATE"/>');
    expect(manifest).not.toContain('screenOrientation="portrait"');
  });

  test('the Android app asks for neither camera nor microphone', () => {
    for (const name of ['CAMERA', 'RECORD_AUDIO']) {
      expect(read('app/src/main/AndroidManifest.xml')).toContain(
        `"android.permission.${name}" tools:node="remove"`,
      );
    }
  });
}
