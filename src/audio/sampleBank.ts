import manifestJson from '@/assets/samples/manifest.json';
import {
  SAMPLE_RATE_HZ,
  type SampleManifest,
  type SampleSetId,
  type SampleZone,
} from '@/src/playback/sampleSets';
import type { SamplePlayer } from '@/src/types/audioServices';

import type { WebAudioBuffer, WebAudioContext } from './webAudio';

export type DecodeSampleSet = (id: SampleSetId) => Promise<WebAudioBuffer>;

export interface SampleBank extends Pick<SamplePlayer, 'loadOnly' | 'isLoaded'> {
  /** Returns a buffer that starts with `zone` and lasts at least `seconds`, unless the sound decays sooner. */
  getBuffer(context: WebAudioContext, id: SampleSetId, zone: SampleZone, seconds: number): WebAudioBuffer;
}

/** A held note ends after this much of its sample, which bounds the memory of one note at 11 MB. */
export const MAX_BUFFER_SECONDS = 64;

const SAMPLE_MANIFEST: SampleManifest = manifestJson;
const MIN_BUFFER_SECONDS = 0.5;
/** 16 MB. */
const MAX_CACHED_FRAME_COUNT = 4_000_000;

/** Returns the zone nearest to `key`, so that a key outside the instrument's range still sounds. */
export function findZone(id: SampleSetId, key: number): SampleZone {
  return SAMPLE_MANIFEST[id].reduce((nearest, zone) =>
    Math.abs(zone.key - key) < Math.abs(nearest.key - key) ? zone : nearest,
  );
}

/** A phone copies the buffer of every note, so buffers come in lengths that double from a short one. */
function getBufferFrameCount(zone: SampleZone, seconds: number): number {
  const roundedSeconds = Math.max(MIN_BUFFER_SECONDS, 2 ** Math.ceil(Math.log2(seconds)));
  const frameCount = Math.min(roundedSeconds, MAX_BUFFER_SECONDS) * SAMPLE_RATE_HZ;
  return zone.loopStartFrame === undefined ? Math.min(frameCount, zone.frameCount) : frameCount;
}

/** Fills `target` with the zone and then with repetitions of its loop. */
function unrollZone(setFrames: Float32Array, zone: SampleZone, target: Float32Array): void {
  let section = setFrames.subarray(zone.startFrame, zone.startFrame + zone.frameCount);
  const loop = section.subarray(zone.loopStartFrame);
  for (let frame = 0; frame < target.length; frame += section.length, section = loop) {
    target.set(section.subarray(0, target.length - frame), frame);
  }
}

export function createSampleBank(decodeSampleSet: DecodeSampleSet): SampleBank {
  const sets = new Map<SampleSetId, { loading: Promise<void>; decoded?: WebAudioBuffer }>();
  /** Least recently used first. */
  const cache = new Map<string, { buffer: WebAudioBuffer; frameCount: number }>();
  let cachedFrameCount = 0;

  function loadSet(id: SampleSetId): Promise<void> {
    const existingSet = sets.get(id);
    if (existingSet) return existingSet.loading;
    const set: { loading: Promise<void>; decoded?: WebAudioBuffer } = {
      loading: decodeSampleSet(id).then(
        (decoded) => {
          set.decoded = decoded;
        },
        (error: unknown) => {
          if (sets.get(id) === set) sets.delete(id);
          throw error;
        },
      ),
    };
    sets.set(id, set);
    return set.loading;
  }

  function trimCache(maxFrameCount: number): void {
    for (const [cacheKey, { frameCount }] of cache) {
      if (cachedFrameCount <= maxFrameCount) return;
      cache.delete(cacheKey);
      cachedFrameCount -= frameCount;
    }
  }

  return {
    async loadOnly(ids) {
      const unusedIds = [...sets.keys()].filter((id) => !ids.includes(id));
      unusedIds.forEach((id) => sets.delete(id));
      if (unusedIds.length > 0) trimCache(0);
      await Promise.all(ids.map(loadSet));
    },

    isLoaded: (id) => sets.get(id)?.decoded !== undefined,

    getBuffer(context, id, zone, seconds) {
      const decoded = sets.get(id)?.decoded;
      if (!decoded) throw new Error(`sample set ${id} is not loaded`);
      const frameCount = getBufferFrameCount(zone, seconds);
      const cacheKey = `${id} ${zone.key} ${frameCount}`;
      let entry = cache.get(cacheKey);
      if (!entry) {
        trimCache(MAX_CACHED_FRAME_COUNT - frameCount);
        entry = { buffer: context.createBuffer(1, frameCount, SAMPLE_RATE_HZ), frameCount };
        unrollZone(decoded.getChannelData(0), zone, entry.buffer.getChannelData(0));
        cachedFrameCount += frameCount;
      }
      cache.delete(cacheKey);
      cache.set(cacheKey, entry);
      return entry.buffer;
    },
  };
}
