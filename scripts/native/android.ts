import assert from 'node:assert/strict';
import { it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { createI18n } from '@/config/i18n';
import { LANGUAGES } from '@/constants/languages';
import { WORLDS } from '@/constants/sounds';
import { buildCatalogue } from '@/engine/car/catalogue';

import type { Project } from './project';

const APP = 'android/app/src';
const RES = `${APP}/main/res`;
const PROJECTED_KEY = 'com.google.android.gms.car.application';
const BUILT_IN_KEY = 'com.android.automotive';
const CAR_SPEED = 'android.car.permission.CAR_SPEED';

const names = (elements: { $: { 'android:name': string } }[] = []) =>
  elements.map(({ $ }) => $['android:name']);

async function readManifest(project: Project, folder = `${APP}/main`) {
  const file = project.file(`${folder}/AndroidManifest.xml`);
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const application = manifest.application?.[0];
  const filters = application?.activity?.flatMap((activity) => activity['intent-filter'] ?? []) ?? [];
  const descriptors = application?.['meta-data']?.filter(
    ({ $ }) => $['android:resource'] === '@xml/automotive_app_desc',
  );
  return {
    manifest,
    application,
    permissions: names(manifest['uses-permission']),
    descriptorKeys: names(descriptors),
    activityActions: filters.flatMap((filter) => names(filter.action)),
  };
}

export function checkAndroid(project: Project): void {
  it('releases with no network, overlay, storage or microphone permission', async () => {
    const { manifest } = await readManifest(project, `${APP}/release`);
    const removed = names(manifest['uses-permission']?.filter(({ $ }) => $['tools:node'] === 'remove'));
    const banned = [
      'INTERNET',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
    ];
    for (const name of banned) assert.ok(removed.includes(`android.permission.${name}`), name);
  });

  it('lets a debug build reach Metro, and any build read location in the background', async () => {
    const { permissions } = await readManifest(project);
    for (const name of ['INTERNET', 'ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION']) {
      assert.ok(permissions.includes(`android.permission.${name}`), name);
    }
  });

  it('turns off backup and device transfer', async () => {
    const { application } = await readManifest(project);
    assert.equal(application?.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
    const rules = project.read(`${RES}/xml/data_extraction_rules.xml`);
    for (const route of ['cloud-backup', 'device-transfer']) {
      assert.match(
        rules,
        new RegExp(`<${route}>.*exclude domain="database".*exclude domain="sharedpref".*</${route}>`, 's'),
      );
    }
  });

  it('gives storage 200 MB and downloads no codec', () => {
    const properties = project.read('android/gradle.properties');
    assert.match(properties, /^AsyncStorage_db_size_in_MB=200$/m);
    assert.match(properties, /^disableAudioapiFFmpeg=true$/m);
    assert.match(properties, /^disableAudioapiStaticExternalLibs=true$/m);
  });

  it('has one media service, which cars can find, and a private location service', async () => {
    const services = async (folder?: string) =>
      (await readManifest(project, folder)).application?.service ?? [];
    assert.deepEqual(await services(), []);

    const [media] = await services('modules/car-media/android/src/main');
    assert.equal(media?.$['android:exported'], 'true');
    assert.equal(media.$['android:foregroundServiceType'], 'mediaPlayback');
    assert.deepEqual(names(media['intent-filter']?.[0]?.action), [
      'androidx.media3.session.MediaLibraryService',
      'android.media.browse.MediaBrowserService',
      'android.media.action.MEDIA_PLAY_FROM_SEARCH',
    ]);

    const [tracking] = await services('modules/drive-sensors/android/src/main');
    assert.equal(tracking?.$['android:exported'], 'false');
    assert.equal(tracking.$['android:foregroundServiceType'], 'location');
  });

  it("bundles the car's descriptor, artwork and a catalogue in each language", () => {
    assert.match(project.read(`${RES}/xml/automotive_app_desc.xml`), /<uses name="media"/);
    for (const world of WORLDS) assert.ok(project.has(`${RES}/drawable-nodpi/car_${world}.png`), world);
    for (const language of LANGUAGES) {
      const folder = language === 'en' ? 'raw' : ['raw-b', ...language.split('-')].join('+');
      const bundled: unknown = JSON.parse(project.read(`${RES}/${folder}/car_catalogue.json`));
      assert.deepEqual(bundled, buildCatalogue([], createI18n(language).t));
      assert.match(project.read(`${RES}/xml/locales_config.xml`), new RegExp(`"${language}"`));
    }
  });

  it('has a light and a dark splash, and a themed icon', () => {
    assert.match(project.read(`${RES}/values/colors.xml`), /splashscreen_background">#FFFFFF/);
    assert.match(project.read(`${RES}/values-night/colors.xml`), /splashscreen_background">#101212/);
    assert.match(project.read(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome/);
  });

  it('links both modules', () => {
    const linked = project.linked('android');
    assert.ok(linked.includes('"app.stillroad.carmedia.CarMediaModule"'));
    assert.ok(linked.includes('"app.stillroad.drivesensors.DriveSensorsModule"'));
  });
}

export function checkAndroidPhone(project: Project): void {
  it('launches on a phone, projects to Android Auto, and needs nothing of a car', async () => {
    const { manifest, permissions, descriptorKeys, activityActions } = await readManifest(project);
    assert.ok(activityActions.includes('android.intent.action.MAIN'));
    assert.deepEqual(descriptorKeys, [PROJECTED_KEY]);
    assert.deepEqual(names(manifest['uses-feature']), []);
    assert.ok(!permissions.includes(CAR_SPEED));
  });
}

export function checkBuiltIn(project: Project): void {
  it('is an audio app that requires a car and nothing else, and may read its speed', async () => {
    const { manifest, application, permissions, descriptorKeys } = await readManifest(project);
    const required = manifest['uses-feature']?.filter(({ $ }) => $['android:required'] !== 'false');
    assert.deepEqual(names(required), ['android.hardware.type.automotive']);
    assert.deepEqual(descriptorKeys, [BUILT_IN_KEY]);
    assert.equal(application?.$['android:appCategory'], 'audio');
    assert.ok(permissions.includes(CAR_SPEED));
  });

  it('opens only as a settings screen, and only while parked', async () => {
    const { activityActions } = await readManifest(project);
    assert.deepEqual(activityActions, ['android.intent.action.APPLICATION_PREFERENCES']);
    assert.doesNotMatch(project.read(`${APP}/main/AndroidManifest.xml`), /distractionOptimized/);
  });
}
