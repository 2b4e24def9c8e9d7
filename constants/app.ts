import manifest from '@/app.json';

export const APP_NAME = manifest.expo.name;
export const APP_VERSION = manifest.expo.version;
