import { cpSync, existsSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import expoPackage from 'expo/package.json';
import { runExpo } from '../../dev/scripts/expo';
import { buildDir, projectDir } from '../../dev/scripts/paths';
import appPackage from '../../package.json';

// Prebuild edits package.json, so it gets a copy of the project.
const scratch = path.join(buildDir, 'prebuild');

const read = (file) => readFileSync(path.join(scratch, file), 'utf8');
const readPlist = (name) => plist.parse(read(`ios/Adtiller/${name}`));
const manifestIn = (folder) => path.join(scratch, folder, 'src/main/AndroidManifest.xml');
const readManifest = async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;

beforeAll(() => {
  rmSync(scratch, { recursive: true, force: true });
  for (const name of ['assets', 'modules', 'app.config.ts', 'package.json']) {
    cpSync(path.join(projectDir, name), path.join(scratch, name), { recursive: true });
  }
  symlinkSync(path.join(projectDir, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], { cwd: scratch });
});

describe('iOS', () => {
  test('runs on iPads, any way up and in split view', () => {
    const info = readPlist('Info.plist');
    expect(read('ios/Adtiller.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
    expect(info.UIRequiresFullScreen).toBe(false);
  });

  test("has the app's name and version, and follows the system's appearance", () => {
    expect(readPlist('Info.plist')).toMatchObject({
      CFBundleDisplayName: 'Adtiller',
      CFBundleShortVersionString: appPackage.version,
      UIUserInterfaceStyle: 'Automatic',
    });
  });

  test('has a scene manifest', () => {
    const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test('allows no cleartext traffic', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('asks for no permission, background mode or entitlement', () => {
    const keys = Object.keys(readPlist('Info.plist'));
    expect(keys.filter((key) => /UsageDescription|BackgroundModes|Bonjour/.test(key))).toEqual([]);
    expect(readPlist('Adtiller.entitlements')).toEqual({});
  });

  test('declares no tracking, no collected data, and its reasons for restricted APIs', () => {
    const privacy = readPlist('PrivacyInfo.xcprivacy');
    expect(privacy).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
    expect(privacy.NSPrivacyAccessedAPITypes.map((use) => use.NSPrivacyAccessedAPIType).sort()).toEqual([
      'NSPrivacyAccessedAPICategoryDiskSpace',
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryUserDefaults',
    ]);
  });
});

describe('Android', () => {
  const appManifest = manifestIn('android/app');

  test('allows no backup and no cleartext traffic', async () => {
    const { application } = await readManifest(appManifest);
    expect(application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
      'android:usesCleartextTraffic': 'false',
    });
  });

  test('turns with the device', async () => {
    const { application } = await readManifest(appManifest);
    expect(application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
  });

  test('asks only for the network, its state and haptics, counting what packages add', async () => {
    const packages = Object.keys({ ...appPackage.dependencies, ...expoPackage.dependencies });
    const files = packages.map((name) => manifestIn(`node_modules/${name}/android`)).filter(existsSync);
    const manifests = await Promise.all([...files, appManifest].map(readManifest));

    const asked = new Set();
    for (const { $ } of manifests.flatMap((manifest) => manifest['uses-permission'] ?? [])) {
      if ($['tools:node'] === 'remove') asked.delete($['android:name']);
      else asked.add($['android:name']);
    }
    expect([...asked].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });
});
