// Lets this file import the project's TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createI18n } from './config/i18n';
import { type Language, LANGUAGES } from './constants/languages';
import { buildCatalogue } from './engine/car/catalogue';
import { withCarMedia } from './modules/car-media/plugin';
import { withDriveSensors } from './modules/drive-sensors/plugin';
import { withLocalData } from './modules/local-data/plugin';

const image = (name: string) => `./assets/images/${name}.png`;

const LIBRARY_PLUGINS: ExpoConfig['plugins'] = [
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  // `supportsRTL` stays unset: with it, iOS would undo a language chosen in the app at each launch.
  ['expo-localization', { supportedLocales: LANGUAGES }],
  [
    'expo-splash-screen',
    {
      image: image('splash-icon'),
      imageWidth: 144,
      backgroundColor: '#FFFFFF',
      dark: { image: image('splash-icon'), backgroundColor: '#101212' },
    },
  ],
  // modules/car-media owns the service. MP3 needs none of the codecs that the build would download.
  [
    'react-native-audio-api',
    { androidForegroundService: false, disableFFmpeg: true, disableStaticExternalLibs: true },
  ],
];

/** A mistyped value fails, rather than quietly building the wrong app. */
function isSwitchedOn(value: string | undefined, { on, off }: { on: string; off: string }): boolean {
  if (!value || value === off) return false;
  if (value !== on) throw new Error(`A STILLROAD_ switch is "${value}", and must be "${on}" or "${off}".`);
  return true;
}

const catalogue = (language: Language) => buildCatalogue([], createI18n(language).t);

function prompts(language: Language) {
  const { t } = createI18n(language);
  return { whenInUse: t('system.locationWhenInUse'), always: t('system.locationAlways') };
}

/** Adds pictures and plugins to app.json. */
export default function appConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  const automotive = isSwitchedOn(process.env.STILLROAD_TARGET, { on: 'automotive', off: 'phone' });
  const carPlay = isSwitchedOn(process.env.STILLROAD_CARPLAY, { on: '1', off: '0' });
  const adaptiveIcon = {
    foregroundImage: image('adaptive-icon'),
    monochromeImage: image('adaptive-icon-monochrome'),
    backgroundColor: '#03A093',
  };
  config = {
    ...config,
    icon: image('icon'),
    android: { ...config.android, adaptiveIcon },
    // CarPlay needs multiple scenes, with which an iPad would open several windows.
    ios: carPlay ? { ...config.ios, supportsTablet: false } : config.ios,
    plugins: LIBRARY_PLUGINS,
  };
  config = withCarMedia(config, { catalogue, automotive, carPlay });
  config = withDriveSensors(config, { prompts });
  return withLocalData(config);
}
