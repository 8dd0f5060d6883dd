// Usage: npx tsx scripts/samples/main.ts SOUND_FONT_PATH. Needs fluidsynth and ffmpeg; see docs/audio.md.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_RATE_HZ, SAMPLE_SET_IDS, type SampleZone } from '@/src/playback/sampleSets';

import { recordPreview } from './preview';
import { type RecordedZone, recordSampleSet } from './sampleSet';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/samples');
const FLAC_OPTIONS = ['-sample_fmt', 's16', '-compression_level', '8'];
const MP3_OPTIONS = ['-b:a', '96k'];

function encodeFile(fileName: string, sections: readonly Float32Array[], codecOptions: string[]): void {
  const inputOptions = ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1', '-i', '-'];
  execFileSync(
    'ffmpeg',
    [
      '-v',
      'error',
      '-y',
      ...inputOptions,
      ...codecOptions,
      '-bitexact',
      path.join(OUTPUT_DIRECTORY, fileName),
    ],
    { input: Buffer.concat(sections.map((frames) => new Uint8Array(frames.buffer))) },
  );
}

function locateZones(zones: readonly RecordedZone[]): SampleZone[] {
  let endFrame = 0;
  return zones.map(({ frames, ...zone }) => {
    endFrame += frames.length;
    return { ...zone, startFrame: endFrame - frames.length, frameCount: frames.length };
  });
}

function generateSamples(soundFontPath: string): void {
  const manifest: Record<string, SampleZone[]> = {};
  for (const id of SAMPLE_SET_IDS) {
    const zones = recordSampleSet(soundFontPath, id);
    const sections = zones.map((zone) => zone.frames);
    encodeFile(`${id}.flac`, sections, FLAC_OPTIONS);
    if (id !== 'metronome') encodeFile(`previews/${id}.mp3`, [recordPreview(soundFontPath, id)], MP3_OPTIONS);
    manifest[id] = locateZones(zones);
    console.log(`${id}: ${zones.length} zones`);
  }
  // One zone a line, as Prettier formats it.
  const manifestText = JSON.stringify(manifest, null, 2).replace(/\{[^{}[\]]+\}/g, (zoneText) =>
    zoneText.replace(/\s+/g, ' '),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'manifest.json'), `${manifestText}\n`);
}

if (process.argv.length !== 3) throw new Error('Expected one argument: the path of the SoundFont');
generateSamples(process.argv[2]);
