/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset through require, and the rule does not know FLAC. */
import { Asset } from 'expo-asset';

import type { SampleSetId } from '@/src/playback/sampleSets';
import type { InstrumentId } from '@/src/score/types';

const SAMPLE_ASSETS: Record<SampleSetId, number> = {
  voice: require('@/assets/samples/voice.flac'),
  piano: require('@/assets/samples/piano.flac'),
  organ: require('@/assets/samples/organ.flac'),
  harpsichord: require('@/assets/samples/harpsichord.flac'),
  harp: require('@/assets/samples/harp.flac'),
  guitar: require('@/assets/samples/guitar.flac'),
  drums: require('@/assets/samples/drums.flac'),
  flute: require('@/assets/samples/flute.flac'),
  oboe: require('@/assets/samples/oboe.flac'),
  clarinetBb: require('@/assets/samples/clarinetBb.flac'),
  clarinetA: require('@/assets/samples/clarinetA.flac'),
  bassoon: require('@/assets/samples/bassoon.flac'),
  hornF: require('@/assets/samples/hornF.flac'),
  trumpetBb: require('@/assets/samples/trumpetBb.flac'),
  trombone: require('@/assets/samples/trombone.flac'),
  tuba: require('@/assets/samples/tuba.flac'),
  violin: require('@/assets/samples/violin.flac'),
  viola: require('@/assets/samples/viola.flac'),
  cello: require('@/assets/samples/cello.flac'),
  doubleBass: require('@/assets/samples/doubleBass.flac'),
  metronome: require('@/assets/samples/metronome.flac'),
};

export const PREVIEW_ASSETS: Record<InstrumentId, number> = {
  voice: require('@/assets/samples/previews/voice.mp3'),
  piano: require('@/assets/samples/previews/piano.mp3'),
  organ: require('@/assets/samples/previews/organ.mp3'),
  harpsichord: require('@/assets/samples/previews/harpsichord.mp3'),
  harp: require('@/assets/samples/previews/harp.mp3'),
  guitar: require('@/assets/samples/previews/guitar.mp3'),
  drums: require('@/assets/samples/previews/drums.mp3'),
  flute: require('@/assets/samples/previews/flute.mp3'),
  oboe: require('@/assets/samples/previews/oboe.mp3'),
  clarinetBb: require('@/assets/samples/previews/clarinetBb.mp3'),
  clarinetA: require('@/assets/samples/previews/clarinetA.mp3'),
  bassoon: require('@/assets/samples/previews/bassoon.mp3'),
  hornF: require('@/assets/samples/previews/hornF.mp3'),
  trumpetBb: require('@/assets/samples/previews/trumpetBb.mp3'),
  trombone: require('@/assets/samples/previews/trombone.mp3'),
  tuba: require('@/assets/samples/previews/tuba.mp3'),
  violin: require('@/assets/samples/previews/violin.mp3'),
  viola: require('@/assets/samples/previews/viola.mp3'),
  cello: require('@/assets/samples/previews/cello.mp3'),
  doubleBass: require('@/assets/samples/previews/doubleBass.mp3'),
};

/** Returns the URI of a sample set's FLAC file. Android copies it out of the app package first. */
export async function getSampleSetUri(id: SampleSetId): Promise<string> {
  const { localUri } = await Asset.fromModule(SAMPLE_ASSETS[id]).downloadAsync();
  if (!localUri) throw new Error(`sample set ${id} has no localUri`);
  return localUri;
}
