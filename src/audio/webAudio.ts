/**
 * The part of Web Audio that behaves alike in react-native-audio-api, in a WebView and in tests.
 * It leaves out `loop`, `onended` and `copyToChannel`, which are unsafe on a phone: see docs/audio.md.
 */

export interface WebAudioBuffer {
  getChannelData(channelIndex: number): Float32Array;
}

export interface WebAudioParam {
  value: number;
  setValueAtTime(value: number, seconds: number): unknown;
  linearRampToValueAtTime(value: number, seconds: number): unknown;
  setTargetAtTime(value: number, seconds: number, timeConstantSeconds: number): unknown;
  cancelScheduledValues(seconds: number): unknown;
}

export interface WebAudioNode {
  connect(destination: object): unknown;
}

export interface WebAudioSource extends WebAudioNode {
  buffer: WebAudioBuffer | null;
  readonly playbackRate: WebAudioParam;
  start(seconds: number, offsetSeconds: number): void;
  stop(seconds: number): void;
}

export interface WebAudioContext {
  readonly currentTime: number;
  readonly destination: WebAudioNode;
  createBuffer(channelCount: number, frameCount: number, sampleRateHz: number): WebAudioBuffer;
  createBufferSource(): WebAudioSource;
  createGain(): WebAudioNode & { readonly gain: WebAudioParam };
  createStereoPanner(): WebAudioNode & { readonly pan: WebAudioParam };
  createWaveShaper(): WebAudioNode & { curve: Float32Array | null };
}

export interface LiveAudioContext extends WebAudioContext {
  readonly state: string;
  resume(): Promise<unknown>;
  suspend(): Promise<unknown>;
}
