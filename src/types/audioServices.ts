import type { Channel } from '@/src/playback/mix';
import type { PlannedNote } from '@/src/playback/planMeasure';
import type { SampleSetId } from '@/src/playback/sampleSets';
import type { InstrumentId, Score } from '@/src/score/types';

/** A note whose seconds are on the clock of the player. */
export interface ScheduledNote extends PlannedNote {
  /** Prolongs an earlier scheduling of the same note: this one fades in while that one is released, at this time. */
  readonly takeoverSeconds?: number;
}

export interface SoundingNote {
  /** `false` for a drum, and for a note that outlasts its sample. */
  readonly canBeProlonged: boolean;
  /** When its release has died away. */
  readonly endSeconds: number;
  /** Ends the note earlier than scheduled. A later time has no effect. */
  releaseAt(seconds: number): void;
}

/** Plays sampled notes at exact times. Its seconds are on the clock of `getCurrentSeconds`. */
export interface SamplePlayer {
  /** Loads the sets of `ids` that are missing, and releases every other set. */
  loadOnly(ids: readonly SampleSetId[]): Promise<void>;
  isLoaded(id: SampleSetId): boolean;
  /** Starts the clock. `playNote` needs it running. */
  resume(): Promise<void>;
  /** Stops the clock after a delay, unless `resume` comes first. */
  suspend(): void;
  /** Also `false` for a moment while the system moves the sound to another output. */
  isRunning(): boolean;
  getCurrentSeconds(): number;
  playNote(note: ScheduledNote, channel: Channel): SoundingNote;
  /** Applies the gain of `channel` to the notes that are sounding or scheduled on it. */
  updateChannel(channel: Channel): void;
  /** Fades out every note that is sounding or scheduled. */
  silence(): void;
}

/** Each method returns a function that stops the sound. `onEnd` runs when it ends for any other reason. */
export interface AudioFilePlayer {
  playFile(uri: string, onEnd: () => void): () => void;
  playInstrumentPreview(instrument: InstrumentId, onEnd: () => void): () => void;
}

export interface AudioSession {
  /** Calls `listener` on a phone call, when headphones are unplugged and when the app leaves the screen. */
  subscribeToInterruptions(listener: () => void): () => void;
  /** Returns a function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
}

export type AudioFileFormat = 'wav' | 'mp3' | 'm4a';

export interface AudioExportRequest {
  readonly score: Score;
  readonly format: AudioFileFormat;
  /** Calls come one at a time. WAV and M4A go back to earlier offsets to complete their headers. */
  writeChunk(bytes: Uint8Array, byteOffset: number): void | Promise<void>;
  /** `fraction` is 0..1. */
  onProgress?(fraction: number): void;
  readonly signal?: AbortSignal;
}

/** The calls that the export's WebView makes. Arguments and results are JSON. */
export interface AudioExportBridge {
  readRequest(): Promise<{ score: Score; format: AudioFileFormat }>;
  /** Returns the FLAC file in base64. */
  readSampleSet(id: SampleSetId): Promise<string>;
  writeChunk(base64: string, byteOffset: number): Promise<void>;
  reportProgress(fraction: number): Promise<void>;
  /** `errorMessage` is `null` after success. */
  reportEnd(errorMessage: string | null): Promise<void>;
}

export interface AudioExportJob {
  readonly id: string;
  readonly bridge: AudioExportBridge;
}

export interface AudioExporter {
  /** Rejects on failure and when `signal` aborts. No `writeChunk` call runs or follows once it has settled. */
  renderAudio(request: AudioExportRequest): Promise<void>;
  /** The running exports. `AudioExportHost` mounts a WebView for each. */
  getJobs(): readonly AudioExportJob[];
  subscribeToJobs(listener: () => void): () => void;
}

export interface AudioServices {
  readonly samplePlayer: SamplePlayer;
  readonly audioFilePlayer: AudioFilePlayer;
  readonly audioSession: AudioSession;
  readonly audioExporter: AudioExporter;
}
