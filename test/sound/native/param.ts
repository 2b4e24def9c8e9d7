const QUEUE_LIMIT = 64;

const valueOf = ({ start, end, from, to }, time) => {
  if (time >= end) return to;
  return time < start ? from : from + ((to - from) * (time - start)) / (end - start);
};

/**
 * A parameter that behaves as react-native-audio-api's native one does. A ramp starts where the event before it
 * ended, holding an idle parameter anchors nothing, the queue drains only as it is rendered, and it drops what
 * does not fit.
 */
export class NativeParam {
  queue = [];

  constructor(context, initial) {
    this.context = context;
    this.current = { start: 0, end: 0, from: initial, to: initial };
    this.value = initial;
  }

  set value(value) {
    this.setValueAtTime(value, this.context.currentTime);
  }

  setValueAtTime(value, time) {
    this.enqueue(value, time, false);
  }

  linearRampToValueAtTime(value, time) {
    this.enqueue(value, time, true);
  }

  cancelAndHoldAtTime(time) {
    const underWay = [this.current, ...this.queue].find(({ end }) => end > time);
    if (underWay?.isRamp) Object.assign(underWay, { to: valueOf(underWay, time), end: time });
    this.queue = this.queue.filter(({ end }) => end <= time);
  }

  cancelScheduledValues(time) {
    this.queue = this.queue.filter(({ end }) => end < time);
    const { start, end, from } = this.current;
    if (end >= time) this.current = { start, end: start, from, to: from };
  }

  enqueue(to, time, isRamp) {
    if (!Number.isFinite(to) || !(time >= 0)) throw new RangeError(`Cannot reach ${to} at ${time}`);
    if (this.queue.length >= QUEUE_LIMIT) {
      this.context.droppedEvents += 1;
      return;
    }
    const end = Math.max(time, this.context.currentTime);
    const place = this.queue.filter((event) => event.end <= end).length;
    const before = this.queue[place - 1] ?? this.current;
    this.queue.splice(place, 0, { isRamp, start: isRamp ? before.end : end, end, from: before.to, to });
  }

  read(time) {
    while (this.queue.length > 0 && time >= this.current.end && time >= this.queue[0].start) {
      this.current = this.queue.shift();
    }
    return valueOf(this.current, time);
  }
}
