import * as Location from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import car from '@/modules/car-media';
import { createDeviceLocation } from '@/services/location/device';

jest.mock('expo', () => jest.requireActual('./expo-stand-in'));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(async () => {}),
  requestBackgroundPermissionsAsync: jest.fn(async () => {}),
}));
jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: { request: jest.fn(async () => 'granted') },
  Linking: { openSettings: jest.fn(async () => {}), sendIntent: jest.fn(async () => {}) },
}));

const location = createDeviceLocation();

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('a grant with %j is precise: %s', async (details, precise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
  expect(await location.status()).toEqual({
    foreground: 'granted',
    background: 'undetermined',
    precise,
    enabled: true,
  });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a status that cannot be read counts as refused', async () => {
  Location.getForegroundPermissionsAsync.mockRejectedValue(new Error('No permissions module'));
  expect(await location.status()).toMatchObject({ foreground: 'denied', background: 'denied' });
});

test('a prompt that cannot open is logged, and does not reject', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  Location.requestBackgroundPermissionsAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(location.requestBackground()).resolves.toBeUndefined();
  expect(warn).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});

test.each([
  ['builtin', [['android.car.permission.CAR_SPEED']]],
  ['projected', []],
])("the car's speed is asked for only in a built-in car: %s", async (connection, requests) => {
  car.getConnection.mockReturnValue(connection);
  await location.requestForeground();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(PermissionsAndroid.request.mock.calls).toEqual(requests);
});

test.each([
  ['android', 'switchedOff', 'sendIntent'],
  ['android', 'denied', 'openSettings'],
  ['ios', 'switchedOff', 'openSettings'],
])('on %s, the page for "%s" opens with %s', (os, problem, way) => {
  Platform.OS = os;
  location.openSettings(problem);
  expect(Object.keys(Linking).filter((name) => Linking[name].mock.calls.length > 0)).toEqual([way]);
});
