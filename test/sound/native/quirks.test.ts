import { range } from '../listening';
import { NativeParam } from './param';

describe('the stand-in has the quirks of the native parameter', () => {
  test('after 60 s idle, a hold and a 3 s ramp jump at once to 0.95', () => {
    const context = { currentTime: 0 };
    const param = new NativeParam(context, 0);
    param.read((context.currentTime = 60));
    param.cancelAndHoldAtTime(60);
    param.linearRampToValueAtTime(1, 63);
    expect(param.read(60)).toBeCloseTo(0.95);
  });

  test('cancelling a ramp snaps back to its start', () => {
    const param = new NativeParam({ currentTime: 0 }, 0);
    param.linearRampToValueAtTime(1, 4);
    expect(param.read(2)).toBe(0.5);
    param.cancelScheduledValues(2);
    expect(param.read(2)).toBe(0);
  });

  test('a parameter that is not rendered drops events after 32 s of ramps', () => {
    const context = { currentTime: 0, droppedEvents: 0 };
    const param = new NativeParam(context, 0);
    const firstDrop = range(1, 60, 1).find((now) => {
      context.currentTime = now;
      param.cancelAndHoldAtTime(now);
      param.setValueAtTime(0, now);
      param.linearRampToValueAtTime(1, now + 3);
      return context.droppedEvents > 0;
    });
    expect(firstDrop).toBe(32);
  });
});
