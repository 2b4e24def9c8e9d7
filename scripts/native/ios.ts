import assert from 'node:assert/strict';
import { it } from 'node:test';

import plist from '@expo/plist';

import { createI18n } from '@/config/i18n';
import { LANGUAGES } from '@/constants/languages';
import { WORLDS } from '@/constants/sounds';
import { buildCatalogue } from '@/engine/car/catalogue';

import type { Project } from './project';

const APP = 'ios/Stillroad';
const PHONE_SCENE = ['UIWindowSceneSessionRoleApplication', 'EXExpoAppSceneDelegate'];
const CAR_SCENE = ['CPTemplateApplicationSceneSessionRoleApplication', 'CarSceneDelegate'];

type Info = Record<string, unknown> & {
  UIBackgroundModes: string[];
  UIApplicationSceneManifest: {
    UIApplicationSupportsMultipleScenes: boolean;
    UISceneConfigurations: Record<string, [{ UISceneDelegateClassName: string }]>;
  };
};

const info = (project: Project): Info => plist.parse(project.read(`${APP}/Info.plist`));

const entitlements = (project: Project) =>
  Object.entries(plist.parse(project.read(`${APP}/Stillroad.entitlements`)));

function scenes(project: Project) {
  const { UISceneConfigurations } = info(project).UIApplicationSceneManifest;
  return Object.entries(UISceneConfigurations).map(([role, [scene]]) => [
    role,
    scene.UISceneDelegateClassName,
  ]);
}

/** Xcode's numbers, in which 1 is the iPhone and 2 the iPad. */
function deviceFamilies(project: Project) {
  const settings = project.read(`${APP}.xcodeproj/project.pbxproj`);
  const found = [...settings.matchAll(/TARGETED_DEVICE_FAMILY = "?([\d,]+)/g)];
  return [...new Set(found.map(([, families]) => families))];
}

export function checkIos(project: Project): void {
  it('runs sound and location in the background', () => {
    assert.deepEqual(info(project).UIBackgroundModes.sort(), ['audio', 'location']);
  });

  it('asks for no microphone or motion, and leaves the layout direction to the app', () => {
    assert.deepEqual(
      Object.keys(info(project)).filter((key) => /Microphone|Motion|RTL/.test(key)),
      [],
    );
  });

  it('gives its reasons for location in each language', () => {
    assert.deepEqual(info(project).CFBundleLocalizations, LANGUAGES);
    for (const language of LANGUAGES) {
      const { t } = createI18n(language);
      const reasons = Object.entries({
        NSLocationWhenInUseUsageDescription: t('system.locationWhenInUse'),
        NSLocationAlwaysAndWhenInUseUsageDescription: t('system.locationAlways'),
      });
      const lines = project.read(`${APP}/Supporting/${language}.lproj/InfoPlist.strings`).split('\n');
      assert.deepEqual(
        lines,
        reasons.map(([key, text]) => `${key} = ${JSON.stringify(text)};`),
      );
      if (language === 'en') for (const [key, text] of reasons) assert.equal(info(project)[key], text);
    }
  });

  it("bundles the car's artwork and a catalogue in each language", () => {
    const assets = `${APP}/Images.xcassets`;
    for (const world of WORLDS) assert.ok(project.has(`${assets}/car_${world}.imageset/artwork.png`), world);
    for (const language of LANGUAGES) {
      const bundled: unknown = JSON.parse(
        project.read(`${assets}/car_catalogue_${language}.dataset/catalogue.json`),
      );
      assert.deepEqual(bundled, buildCatalogue([], createI18n(language).t));
    }
  });

  it('downloads no codec', () => {
    assert.match(project.read('ios/Podfile'), /DISABLE_AUDIOAPI_FFMPEG'\] = '1'/);
    assert.match(project.read('ios/Podfile'), /DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'\] = '1'/);
  });

  it('links both modules', () => {
    const linked = project.linked('apple');
    for (const name of ['CarMedia', 'DriveSensors']) {
      assert.ok(linked.includes(`"podName":"${name}"`) && linked.includes(`"${name}Module"`), name);
    }
  });
}

export function checkIosPhone(project: Project): void {
  it("has only the phone's scene, and needs no entitlement", () => {
    assert.deepEqual(scenes(project), [PHONE_SCENE]);
    assert.deepEqual(entitlements(project), []);
  });

  it('runs on an iPad too, in one window', () => {
    assert.deepEqual(deviceFamilies(project), ['1,2']);
    assert.equal(info(project).UIApplicationSceneManifest.UIApplicationSupportsMultipleScenes, false);
  });
}

export function checkCarPlay(project: Project): void {
  it("has the car's scene beside the phone's, and the audio entitlement", () => {
    assert.deepEqual(scenes(project), [PHONE_SCENE, CAR_SCENE]);
    assert.match(project.read('modules/car-media/ios/CarSceneDelegate.swift'), /@objc\(CarSceneDelegate\)/);
    assert.equal(info(project).UIApplicationSceneManifest.UIApplicationSupportsMultipleScenes, true);
    assert.deepEqual(entitlements(project), [['com.apple.developer.carplay-audio', true]]);
  });

  it('is for the iPhone alone', () => {
    assert.deepEqual(deviceFamilies(project), ['1']);
  });

  it('compiles in the start of JavaScript for a launch from the car', () => {
    assert.match(project.read(`${APP}.xcodeproj/project.pbxproj`), /CarLaunch\.swift in Sources/);
    assert.match(project.read(`${APP}/CarLaunch.swift`), /extension AppDelegate: JavaScriptHost/);
    assert.match(project.read(`${APP}/AppDelegate.swift`), /var reactNativeFactory: RCTReactNativeFactory\?/);
  });
}
