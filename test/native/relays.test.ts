import { AppRegistry } from 'react-native';

import native from '@/modules/car-media';
import sensors from '@/modules/drive-sensors';
import { createDeviceCar } from '@/services/car/device';
import { createDeviceClock } from '@/services/clock/device';
import { createDeviceUnlocks } from '@/services/unlocks/device';

jest.mock('expo', () => jest.requireActual('./expo-stand-in'));
jest.mock('react-native', () => ({ AppRegistry: { registerHeadlessTask: jest.fn() } }));

beforeEach(() => jest.resetAllMocks());

test('making the adapters starts no sensor, and leaves commands queued', () => {
  createDeviceCar();
  createDeviceClock();
  createDeviceUnlocks();
  expect([...native.observed(), ...sensors.observed()]).toEqual([]);
});

test.each([
  ['CarMediaWake', createDeviceCar],
  ['DriveSensorsTick', createDeviceClock],
])('the task %s stays pending, for native code to end', async (name, create) => {
  create();
  const [[registered, provideTask]] = AppRegistry.registerHeadlessTask.mock.calls;
  const later = new Promise((resolve) => setImmediate(resolve, 'pending'));
  expect(registered).toBe(name);
  expect(await Promise.race([provideTask()({}), later])).toBe('pending');
});

test('a repeated connection is not passed on, so new headphones are no disconnection', () => {
  native.getConnection.mockReturnValue('none');
  const heard = [];
  const stop = createDeviceCar().onConnection((connection) => heard.push(connection));
  for (const connection of ['none', 'projected', 'projected', 'none', 'none'])
    native.emit('onConnection', { connection });
  stop();
  expect(heard).toEqual(['projected', 'none']);
  expect(native.observed()).toEqual([]);
});

test('the tick runs until its last subscription ends, even when two share a listener', () => {
  const clock = createDeviceClock();
  const listener = jest.fn();
  const [stopFirst, stopSecond] = [clock.onTick(listener), clock.onTick(listener)];
  stopFirst();
  sensors.emit('onTick');
  stopSecond();
  expect(listener.mock.calls).toEqual([[]]);
  expect(sensors.observed()).toEqual([]);
});
