import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expoCommand } from '@bookstore/cli/source-tree/web-build';
import { brand } from '@bookstore/domain/brand';
import { locales } from '@bookstore/domain/locales';
import { expect, onTestFinished, test } from 'vitest';

import eas from '../../apps/mobile/eas.json';
import { dependencies } from '../../apps/mobile/package.json';

const STORE_BUILD = {
  ...eas.build.store.env,
  EAS_BUILD: 'true',
  EAS_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
  EXPO_PUBLIC_SUPABASE_URL: 'https://project.supabase.example',
  EXPO_PUBLIC_PUBLISHABLE_KEY: 'sb_publishable_example',
  EXPO_PUBLIC_WEB_URL: 'https://books.example',
};

async function expo(args: string[], settings: Record<string, string>): Promise<string> {
  const [node, command, { cwd, env }] = expoCommand(...args);
  return (await promisify(execFile)(node, command, { cwd, env: { ...env, ...settings }, maxBuffer: 2 ** 26 }))
    .stdout;
}

/** The configuration after every plugin has had its say. */
const resolve = async (settings: Record<string, string>) =>
  JSON.parse(await expo(['config', '--type', 'introspect', '--json'], settings));

const store = await resolve(STORE_BUILD);
const { ios, android } = store._internal.modResults;

test('Android asks only for what the app uses, counting what its libraries add', () => {
  const declared: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const removed = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
  const ofLibraries = Object.keys(dependencies)
    .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);

  const asked = [...declared.map(({ $ }) => $['android:name']), ...ofLibraries].filter(
    (name) => !removed.includes(name),
  );
  expect([...new Set(asked.map((name) => name!.split('.').at(-1)))].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BILLING',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

test('iOS asks only for the camera and the location, in three languages', () => {
  // The development client takes its own local-network text out again when Xcode builds a release.
  const asked = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'),
  );
  expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  for (const key of asked) {
    expect(new Set(locales.map((locale) => store.locales[locale].ios[key].trim())).size).toBe(locales.length);
  }
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("the shop's links open the app", () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:books.example']);
  expect(android.manifest.manifest.application[0].activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ 'android:autoVerify': 'true' }),
      data: [{ $: { 'android:scheme': 'https', 'android:host': 'books.example' } }],
    }),
  );
});

test('each profile installs beside the others, and a store build needs its settings', async () => {
  const others = await Promise.all([eas.build.development.env, eas.build.preview.env].map(resolve));
  const ids = [store, ...others].map((config) => [config.ios.bundleIdentifier, config.android.package]);
  expect(ids).toEqual(['', '.development', '.preview'].map((suffix) => Array(2).fill(brand.appId + suffix)));
  await expect(resolve({ ...STORE_BUILD, EXPO_PUBLIC_SUPABASE_URL: '' })).rejects.toThrow();
});

test('both platforms compile to Hermes bytecode, with their settings and none of the web twins', async ({
  annotate,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'bookstore-phones-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  await expo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', folder], STORE_BUILD);

  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const path = join(folder, fileMetadata[platform].bundle);
    const bytecode = readFileSync(path);
    expect(bytecode.subarray(0, 8).toString('hex'), "Hermes's magic number").toBe('c61fbc03c103191f');
    await annotate(`Hermes bundle for ${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB`);
    expect(bytecode.length).toBeLessThan(7e6);
    expect(bytecode.includes(STORE_BUILD.EXPO_PUBLIC_SUPABASE_URL)).toBe(true);

    const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8')) as { sources: string[] };
    expect(sources.some((source) => source.endsWith('src/App.tsx'))).toBe(true);
    expect(
      sources.filter((source) =>
        /apps\/mobile.*\.web\.|maplibre-gl|react-native-web\/|packages\/(api|sandbox|vendors)\//.test(source),
      ),
    ).toEqual([]);
  }
});
