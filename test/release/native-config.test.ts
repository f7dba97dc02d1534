import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { runExpo } from '../support/run-expo';

let projectDirectory: string;

beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'sawrack-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(projectDirectory, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], { cwd: projectDirectory });
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

const readOutput = (path: string): string => readFileSync(join(projectDirectory, path), 'utf8');
const readAppManifest = (): string => readOutput('android/app/src/main/AndroidManifest.xml');

/** Gradle merges these into the app's manifest, and prebuild does not show them. */
function readLibraryManifests(): string[] {
  const packagePaths = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages).filter(Boolean);
  return packagePaths
    .flatMap((path) =>
      [
        'android/src/main/AndroidManifest.xml',
        'android/src/main/AndroidManifestNew.xml',
        'ReactAndroid/src/main/AndroidManifest.xml',
      ].map((manifest) => join(path, manifest)),
    )
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
}

test('Android asks only for the network and vibration', () => {
  const tags = [readAppManifest(), ...readLibraryManifests()].flatMap(
    (manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getPermission = (tag: string): string | undefined => /android:name="([^"]+)"/.exec(tag)?.[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getPermission);
  const granted = new Set(tags.map(getPermission).filter((permission) => !removed.includes(permission)));
  expect([...granted].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS asks only for the photo library', () => {
  expect(readOutput('ios/Sawrack/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Android cloud backup is off', () => {
  expect(readAppManifest()).toContain('android:allowBackup="false"');
});

test('iOS excludes Documents from iCloud before React Native starts', () => {
  expect(readOutput('ios/Sawrack/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
  );
});

test('the updates service is off on both platforms', () => {
  expect(readAppManifest()).toContain('android:name="expo.modules.updates.ENABLED" android:value="false"');
  expect(readOutput('ios/Sawrack/Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
});
