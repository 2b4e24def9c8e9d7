import { SAMPLE_RATE } from '@/constants/sounds';

import { BLOCK, NativeDelay, NativeGain, NativeNode, NativePanner, NativeSource } from './nodes';

class NativeContext {
  state = 'suspended';
  frames = 0;
  droppedEvents = 0;
  sources = [];
  ended = [];
  destination = new NativeNode(this);

  constructor(device) {
    this.device = device;
  }

  get currentTime() {
    return this.frames / SAMPLE_RATE;
  }

  createGain = () => new NativeGain(this);
  createStereoPanner = () => new NativePanner(this);
  createDelay = () => new NativeDelay(this);

  createBufferSource() {
    this.sources.push(new NativeSource(this));
    return this.sources.at(-1);
  }

  async resume() {
    if (this.device.refusals-- > 0) throw new Error('Failed to resume audio context.');
    this.state = 'running';
  }

  /** Slower than `resume`, so that a resume sent just after it is overtaken, as on the native thread pool. */
  async suspend() {
    await Promise.resolve();
    this.state = 'suspended';
  }

  async close() {
    this.state = 'closed';
  }

  renderBlock() {
    const block = this.destination.pull(this.currentTime);
    this.frames += BLOCK;
    this.ended.splice(0).forEach((source) => source.onEnded?.({}));
    return block;
  }
}

/** A phone's audio output. A context's clock stands still unless it runs, and the next `refusals` resumes fail. */
export function createNativeRecorder(seconds) {
  const length = Math.ceil(seconds * SAMPLE_RATE);
  const audio = [new Float32Array(length + BLOCK), new Float32Array(length + BLOCK)];
  let frame = 0;

  const device = {
    refusals: 0,
    contexts: [],
    playingSources: () => device.contexts.at(-1).sources.filter((source) => source.playing),
    createContext() {
      device.contexts.push(new NativeContext(device));
      return device.contexts.at(-1);
    },
    advanceTo(time) {
      for (; frame < time * SAMPLE_RATE; frame += BLOCK) {
        const block = device.contexts.find(({ state }) => state === 'running')?.renderBlock();
        if (block) audio.forEach((channel, side) => channel.set(block[side] ?? block[0], frame));
      }
    },
    finish: async () => audio.map((channel) => channel.subarray(0, length)),
  };
  return device;
}
