/** Generates the phone, built-in and CarPlay projects, and checks what the config plugins made of them. */
import { describe } from 'node:test';

import { checkAndroid, checkAndroidPhone, checkBuiltIn } from './android';
import { checkCarPlay, checkIos, checkIosPhone } from './ios';
import { prebuild } from './project';

const phone = prebuild('all');
const builtIn = prebuild('android', { STILLROAD_TARGET: 'automotive' });
const carPlay = prebuild('ios', { STILLROAD_CARPLAY: '1' });

describe('the Android phone project', () => {
  checkAndroid(phone);
  checkAndroidPhone(phone);
});

describe('the built-in car project', () => {
  checkAndroid(builtIn);
  checkBuiltIn(builtIn);
});

describe('the iPhone project', () => {
  checkIos(phone);
  checkIosPhone(phone);
});

describe('the CarPlay project', () => {
  checkIos(carPlay);
  checkCarPlay(carPlay);
});
