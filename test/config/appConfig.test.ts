import { runExpoTool } from './runExpoTool';

function introspectConfig(appVariant) {
  const config = runExpoTool('cli', ['config', '--type', 'introspect'], appVariant);
  const { android, ios } = config._internal.modResults;
  return { ...ios, manifest: android.manifest.manifest };
}

/** The manifest merger drops a `remove` permission, whichever library declares it. */
function listPermissions(manifest, mergeRule) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] ?? 'merge') === mergeRule)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

const { manifest, infoPlist, entitlements } = introspectConfig('');
const [application] = manifest.application;

describe('the Android release configuration', () => {
  it('requests only the permissions for background builds and haptics', () => {
    expect(listPermissions(manifest, 'merge')).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it.each([
    'INTERNET',
    'CAMERA',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s from library manifests', (permission) => {
    expect(listPermissions(manifest, 'remove')).toContain(permission);
  });

  it('disables backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('declares the dataSync foreground service', () => {
    expect(application.service).toContainEqual({
      $: {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'dataSync',
      },
    });
  });

  it("references the drawable that the service's notification uses", () => {
    const resources = application['meta-data'].map((item) => item.$['android:resource']);

    expect(resources).toContain('@drawable/notification_icon');
  });

  it('disables push registration', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });
});

describe('the iOS release configuration', () => {
  it('has no push or other entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it('explains photo library access', () => {
    expect(infoPlist.NSPhotoLibraryUsageDescription).toContain('add to a ZIP');
  });

  it.each(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription', 'UIBackgroundModes'])(
    'has no %s',
    (key) => {
      expect(infoPlist).not.toHaveProperty(key);
    },
  );

  it('hides archives from the Files app', () => {
    expect(infoPlist).toMatchObject({
      UIFileSharingEnabled: false,
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  it('supports iPad split view in all four orientations', () => {
    expect(infoPlist.UIRequiresFullScreen).toBe(false);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});

it('keeps INTERNET in the development variant, for Metro', () => {
  const developmentConfig = introspectConfig('development');

  expect(listPermissions(developmentConfig.manifest, 'merge')).toContain('INTERNET');
});
