import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
} from 'expo/config-plugins';

import { withAndroidFiles } from '../plugin-files';

/** AsyncStorage's own total is 6 MB, which some years of trips would fill. */
const STORAGE_TOTAL_MB = 200;

/** Removed from release builds only, since a debug build reaches Metro over the network. */
const BANNED_PERMISSIONS = [
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
];

const RELEASE_MANIFEST = [
  '<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
  ...BANNED_PERMISSIONS.map(
    (name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`,
  ),
  '</manifest>',
].join('\n');

/** From Android 12, `allowBackup: false` alone does not stop a transfer from phone to phone. */
const EXTRACTION_RULES = [
  '<data-extraction-rules>',
  ...['cloud-backup', 'device-transfer'].flatMap((route) => [
    `  <${route}>`,
    ...['root', 'file', 'database', 'sharedpref', 'external'].map(
      (domain) => `    <exclude domain="${domain}" path="." />`,
    ),
    `  </${route}>`,
  ]),
  '</data-extraction-rules>',
].join('\n');

/** Keeps an Android user's data on the device, and gives it room there. */
export const withLocalData: ConfigPlugin = (config) => {
  config = withAndroidFiles(config, () => [
    ['release/AndroidManifest.xml', RELEASE_MANIFEST],
    ['main/res/xml/data_extraction_rules.xml', EXTRACTION_RULES],
  ]);
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', String(STORAGE_TOTAL_MB));
    return mod;
  });
};
