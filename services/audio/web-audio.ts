/** The part of Web Audio that the graph uses, as react-native-audio-api spells it. */

export type Param = {
  value: number;
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, time: number): unknown;
  cancelAndHoldAtTime(time: number): unknown;
  cancelScheduledValues(time: number): unknown;
};

export type GraphNode = {
  connect(destination: GraphNode): unknown;
  disconnect(): void;
};

export type Decoded = { readonly duration: number };

export type Source = GraphNode & {
  buffer: Decoded | null;
  loop: boolean;
  loopStart: number;
  loopEnd: number;
  readonly playbackRate: Param;
  onEnded?: ((event: object) => void) | null;
  start(time: number, offset?: number): void;
  stop(time: number): void;
};

export type Context = {
  readonly currentTime: number;
  readonly state: string;
  readonly destination: GraphNode;
  createBufferSource(): Source;
  createGain(): GraphNode & { readonly gain: Param };
  createStereoPanner(): GraphNode & { readonly pan: Param };
  createDelay(): GraphNode & { readonly delayTime: Param };
  resume(): Promise<unknown>;
  suspend(): Promise<unknown>;
  close(): Promise<unknown>;
};
