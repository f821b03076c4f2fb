import { execFileSync } from 'node:child_process';

// What app.json and its plugins write into the two native projects
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, encoding: 'utf8' },
  ),
)._internal.modResults;

test('the iOS app has the scene life cycle, without which a build from Xcode 27 ends at launch', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('the plugins add no Android permission beyond the network, vibration and a rough position', () => {
  const kept = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

  expect(kept.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('the iOS app has the motion text, without which App Store Connect rejects it', () => {
  expect(ios.infoPlist.NSMotionUsageDescription).toMatch(/^Chocks/);
});

test('an iPad turns, and an iPhone stays upright', () => {
  expect(ios.infoPlist).toMatchObject({
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    'UISupportedInterfaceOrientations~ipad': expect.arrayContaining(['UIInterfaceOrientationLandscapeLeft']),
  });
});
