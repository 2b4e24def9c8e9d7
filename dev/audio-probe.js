// Runs in the page before the app, for the browser tests and the bench. It listens to the audio output and notes each
// buffer that is started, and changes nothing that is heard.
(() => {
  const { AudioBufferSourceNode, AudioDestinationNode, AudioNode } = window;
  const { connect } = AudioNode.prototype;
  const { start } = AudioBufferSourceNode.prototype;
  const playing = new Set();
  let ear = null;

  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) {
      if (ear?.context !== this.context) ear = Object.assign(this.context.createAnalyser(), { fftSize: 512 });
      connect.call(this, ear);
    }
    return connect.call(this, target, ...rest);
  };

  AudioBufferSourceNode.prototype.start = function (...times) {
    if (this.loop) playing.add(this);
    else window.audioProbe.clips.push(this.buffer.duration);
    this.addEventListener('ended', () => playing.delete(this));
    return start.apply(this, times);
  };

  window.audioProbe = {
    /** The length in seconds of each coach clip that has been started. */
    clips: [],
    loops: () => playing.size,
    loopBytes: () =>
      [...new Set([...playing].map(({ buffer }) => buffer))].reduce(
        (sum, { length, numberOfChannels }) => sum + 4 * length * numberOfChannels,
        0,
      ),
    rendering: () => ear?.context.state === 'running',
    /** The root mean square of the last 16 ms of output. */
    level() {
      if (!this.rendering()) return 0;
      const samples = new Float32Array(ear.fftSize);
      ear.getFloatTimeDomainData(samples);
      return Math.hypot(...samples) / Math.sqrt(samples.length);
    },
  };
})();
