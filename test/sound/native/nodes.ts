import { SAMPLE_RATE } from '@/constants/sounds';

import { NativeParam } from './param';

// Globals are slow to reach inside Jest's sandbox.
const { cos, floor, sin, PI } = Math;

export const BLOCK = 128;

const silence = (channels) => Array.from({ length: channels }, () => new Float32Array(BLOCK));

/**
 * As natively, a node works in the buffer of its widest input, a second reader of a node gets that node's own
 * buffer, and a node with no playing source behind it is not rendered. Parameters are read once a block.
 */
export class NativeNode {
  inputs = [];
  outputs = [];
  own = silence(2);

  constructor(context) {
    this.context = context;
  }

  connect(node) {
    this.outputs.push(node);
    node.inputs.push(this);
  }

  disconnect() {
    for (const node of this.outputs.splice(0)) node.inputs = node.inputs.filter((input) => input !== this);
  }

  isLive() {
    return this.inputs.some((input) => input.isLive());
  }

  pull(time) {
    if (this.pulledAt === time) return this.own;
    this.pulledAt = time;
    this.own.forEach((channel) => channel.fill(0));
    // The native order is arbitrary. Last connected first is the one that a graph's author least expects.
    const blocks = this.inputs
      .filter((input) => input.isLive())
      .reverse()
      .map((input) => input.pull(time));
    const work = blocks.find((block) => block.length === 2) ?? blocks[0] ?? this.own;
    for (const block of blocks.filter((other) => other !== work)) {
      work.forEach((channel, side) => {
        const added = block[side] ?? block[0];
        for (let i = 0; i < BLOCK; i++) channel[i] += added[i];
      });
    }
    return this.process(work, time);
  }

  process(block) {
    return block;
  }
}

export class NativeGain extends NativeNode {
  gain = new NativeParam(this.context, 1);

  process(block, time) {
    const gain = this.gain.read(time);
    for (const channel of block) for (let i = 0; i < BLOCK; i++) channel[i] *= gain;
    return block;
  }
}

export class NativePanner extends NativeNode {
  pan = new NativeParam(this.context, 0);

  process([mono], time) {
    const angle = ((this.pan.read(time) + 1) * PI) / 4;
    [cos(angle), sin(angle)].forEach((gain, side) => {
      for (let i = 0; i < BLOCK; i++) this.own[side][i] = mono[i] * gain;
    });
    return this.own;
  }
}

export class NativeDelay extends NativeNode {
  delayTime = new NativeParam(this.context, 0);
  rings = [new Float32Array(SAMPLE_RATE), new Float32Array(SAMPLE_RATE)];
  at = 0;

  process(block, time) {
    const lag = floor(this.delayTime.read(time) * SAMPLE_RATE);
    block.forEach((channel, side) => {
      const ring = this.rings[side];
      for (let i = 0; i < BLOCK; i++) {
        ring[(this.at + i + lag) % ring.length] = channel[i];
        channel[i] = ring[(this.at + i) % ring.length];
      }
    });
    this.at += BLOCK;
    return block;
  }
}

export class NativeSource extends NativeNode {
  playbackRate = new NativeParam(this.context, 1);
  own = silence(1);
  playing = false;
  stopAt = Infinity;

  set buffer(buffer) {
    this.samples = buffer.getChannelData(0).slice();
    this.loopEnd = buffer.duration;
  }

  start(time, offset = 0) {
    Object.assign(this, { playing: true, startAt: time, position: offset * SAMPLE_RATE });
  }

  stop(time) {
    if (this.startAt === undefined) throw new Error('Cannot call stop without calling start first');
    this.stopAt = time;
  }

  isLive() {
    return this.playing;
  }

  process(block, time) {
    const speed = this.playbackRate.read(time);
    if (time < this.startAt) return block;
    if (time >= this.stopAt || this.position >= this.samples.length) {
      this.playing = false;
      this.context.ended.push(this);
      return block;
    }
    const { samples, loop } = this;
    const [first, end] = [floor(this.loopStart * SAMPLE_RATE), floor(this.loopEnd * SAMPLE_RATE)];
    for (let i = 0; i < BLOCK; i++) {
      const at = floor(this.position);
      const [here, next] = [samples[at] ?? 0, samples[loop && at + 1 >= end ? first : at + 1] ?? 0];
      block[0][i] = here + (next - here) * (this.position - at);
      this.position += speed;
      if (loop && this.position >= end) this.position -= end - first;
    }
    return block;
  }
}
