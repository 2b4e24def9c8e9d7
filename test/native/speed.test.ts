import { watchPositionAsync } from 'expo-location';

import sensors from '@/modules/drive-sensors';
import { createDeviceSpeed } from '@/services/speed/device';

jest.mock('expo', () => jest.requireActual('./expo-stand-in'));
jest.mock('expo-location', () => ({ Accuracy: { BestForNavigation: 6 }, watchPositionAsync: jest.fn() }));
jest.mock('react-native', () => ({}));

const settle = () => new Promise(setImmediate);

function watch(feed) {
  const samples = [];
  const onUnavailable = jest.fn();
  const stop = createDeviceSpeed()[feed].watch((sample) => samples.push(sample), onUnavailable);
  return { samples, onUnavailable, stop };
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => expect(sensors.observed()).toEqual([]));

describe('in front', () => {
  test('a fix loses its place, and what it does not know stays unknown', () => {
    watchPositionAsync.mockResolvedValue({ remove() {} });
    const { samples } = watch('foreground');
    const [[options, deliver]] = watchPositionAsync.mock.calls;
    deliver({ timestamp: 1000, coords: { latitude: 1, longitude: 2, speed: 12, accuracy: 5 } });
    deliver({ timestamp: 2000, coords: { latitude: 1, longitude: 2, speed: null, accuracy: null } });
    expect(options).toMatchObject({ timeInterval: 1000, distanceInterval: 0 });
    expect(samples).toEqual([
      { t: 1000, speedMps: 12, accuracyM: 5 },
      { t: 2000, speedMps: NaN, accuracyM: -1 },
    ]);
  });

  test('a watch stopped before it has started says nothing, and is still removed', async () => {
    const remove = jest.fn();
    watchPositionAsync.mockResolvedValue({ remove });
    const { samples, onUnavailable, stop } = watch('foreground');
    stop();
    const [[, deliver, fail]] = watchPositionAsync.mock.calls;
    deliver({ timestamp: 1000, coords: { speed: 12, accuracy: 5 } });
    fail('late');
    await settle();
    expect(samples).toEqual([]);
    expect(onUnavailable).not.toHaveBeenCalled();
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('a refused watch is unavailable, later', async () => {
    watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
    const { onUnavailable, stop } = watch('foreground');
    expect(onUnavailable).not.toHaveBeenCalled();
    await settle();
    stop();
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

describe('in the background', () => {
  test('fixes and failures are passed on', () => {
    const { samples, onUnavailable, stop } = watch('background');
    sensors.emit('onFix', { t: 1000, speedMps: 12, accuracyM: 5 });
    sensors.emit('onGpsUnavailable');
    stop();
    expect(samples).toEqual([{ t: 1000, speedMps: 12, accuracyM: 5 }]);
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test("releasing one drive's hold, even twice, leaves the next drive's", () => {
    const speed = createDeviceSpeed();
    const notice = { title: 'Scoring', text: 'Reading speed' };
    const [releaseFirst, releaseSecond] = [speed.holdBackground(notice), speed.holdBackground(notice)];
    releaseFirst();
    releaseFirst();
    expect(sensors.holdBackground).toHaveBeenCalledWith(notice);
    expect(sensors.releaseBackground).not.toHaveBeenCalled();
    releaseSecond();
    expect(sensors.releaseBackground).toHaveBeenCalledTimes(1);
  });
});

describe("from the car's speedometer", () => {
  const BOOT = 1_800_000_000_000;
  const read = (uptimeMs, speedMps) => sensors.emit('onCarSpeed', { uptimeMs, speedMps });

  function tick(uptimeMs) {
    sensors.getUptime.mockReturnValue(uptimeMs);
    sensors.emit('onTick');
  }

  beforeEach(() => {
    jest.useFakeTimers({ now: BOOT + 500 });
    sensors.getUptime.mockReturnValue(500);
  });
  afterEach(() => jest.useRealTimers());

  test("each tick gives the newest reading, at the reading's own time, and reverse is positive", () => {
    const { samples, stop } = watch('car');
    read(800, -1);
    read(900, -2);
    tick(1000);
    stop();
    expect(samples).toEqual([{ t: BOOT + 900, speedMps: 2, accuracyM: null }]);
  });

  test('an unchanged speed is repeated, on a clock that setting the time does not move', () => {
    const { samples, onUnavailable, stop } = watch('car');
    read(900, 0);
    jest.setSystemTime(BOOT - 3_600_000);
    for (let second = 1; second <= 7; second++) tick(second * 1000);
    stop();
    expect(samples.map(({ t }) => t - BOOT)).toEqual([900, 2000, 3000, 4000, 5000, 6000, 7000]);
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test('a car that says nothing for five seconds is given up, once', () => {
    const { onUnavailable } = watch('car');
    for (let second = 1; second <= 4; second++) tick(second * 1000);
    expect(onUnavailable).not.toHaveBeenCalled();
    tick(5000);
    sensors.emit('onCarSpeedUnavailable');
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('the last speed is not repeated after the sensor fails', () => {
    const { samples, onUnavailable } = watch('car');
    read(900, 20);
    sensors.emit('onCarSpeedUnavailable');
    tick(1000);
    expect(samples).toEqual([]);
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});
