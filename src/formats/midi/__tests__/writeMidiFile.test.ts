import { strFromU8, strToU8 } from 'fflate';
import { type MidiEvent, parseMidi } from 'midi-file';

import { buildScore } from '@/src/score/buildScore';
import { INSTRUMENT_IDS } from '@/src/score/enums';
import { createFraction } from '@/src/score/fraction';
import { completeTask } from '@/src/score/task';
import type { InstrumentId, Score } from '@/src/score/types';
import { addSpanner, buildMelody, changeEvent, changeMeasure, changePart } from '@/testing/audio/scoreEdits';

import { writeMidiFile } from '../writeMidiFile';

const band = buildScore([
  { instrument: 'clarinetBb', staves: ['C5'] },
  { instrument: 'drums', staves: ['snare'] },
]);

function readTracks(score: Score): MidiEvent[][] {
  return parseMidi(completeTask(writeMidiFile(score))).tracks;
}

function findEvents<Type extends MidiEvent['type']>(track: readonly MidiEvent[], type: Type) {
  let tick = 0;
  return track
    .map((event) => ({ ...event, tick: (tick += event.deltaTime) }))
    .filter((event) => event.type === type) as (Extract<MidiEvent, { type: Type }> & { tick: number })[];
}

it('writes a track for each part, with drums on channel 10', () => {
  const [, ...partTracks] = readTracks(band);

  expect(partTracks.map((track) => findEvents(track, 'noteOn'))).toMatchObject([
    [{ channel: 0, noteNumber: 72 }],
    [{ channel: 9, noteNumber: 38 }],
  ]);
});

it('selects the General MIDI program', () => {
  expect(findEvents(readTracks(band)[1], 'programChange')).toMatchObject([{ programNumber: 71 }]);
});

it('expands repeats and puts tuplets on exact ticks', () => {
  const score = changeMeasure(buildMelody('3:2[ C5/8 D5 E5 ]'), 0, { repeatCount: 2 });

  expect(findEvents(readTracks(score)[1], 'noteOn').map(({ tick }) => tick)).toEqual([
    0, 320, 640, 3840, 4160, 4480,
  ]);
});

it('writes a fermata as a slower tempo', () => {
  const [conductor] = readTracks(changeEvent(buildMelody('C5 D5 E5'), [0, 1], { hasFermata: true }));

  expect(
    findEvents(conductor, 'setTempo').map(({ tick, microsecondsPerBeat }) => [tick, microsecondsPerBeat]),
  ).toEqual([
    [0, 1e6],
    [960, 2e6],
    [1920, 1e6],
  ]);
});

it('gives a pickup its own meter', () => {
  const [conductor] = readTracks(buildMelody('G4/8 | C5', 'flute', { pickupLength: createFraction(1, 8) }));

  expect(findEvents(conductor, 'timeSignature')).toMatchObject([
    { tick: 0, numerator: 1, denominator: 8 },
    { tick: 480, numerator: 4, denominator: 4 },
  ]);
});

it('writes no notes for a muted part', () => {
  expect(findEvents(readTracks(changePart(band, 0, { isMuted: true }))[1], 'noteOn')).toEqual([]);
});

it('ends a pedalled key before it is struck again', () => {
  const [, track] = readTracks(addSpanner(buildMelody('C5 C5', 'piano'), 'pedal', [0, 0], [0, 4]));

  expect(track.map(({ type }) => type).filter((type) => type.startsWith('note'))).toEqual([
    'noteOn',
    'noteOff',
    'noteOn',
    'noteOff',
  ]);
});

it('sets no volume for a silent part, whose channel another part can have', () => {
  expect(findEvents(readTracks(changePart(band, 0, { volume: 0 }))[1], 'controller')).toEqual([]);
});

describe('with more parts than channels', () => {
  function readAddresses(instruments: readonly InstrumentId[]) {
    const score = buildScore(instruments.map((instrument) => ({ instrument, staves: [''] })));
    return readTracks(score)
      .slice(1)
      .map((track) => ({
        port: findEvents(track, 'portPrefix')[0].port,
        channel: findEvents(track, 'programChange')[0].channel,
      }));
  }

  it('gives every instrument a port and channel of its own', () => {
    const addresses = readAddresses(INSTRUMENT_IDS).map(({ port, channel }) => `${port} ${channel}`);

    expect(new Set(addresses).size).toBe(INSTRUMENT_IDS.length);
  });

  it('puts only the surplus part on the channel of the same program, for players that ignore ports', () => {
    expect(readAddresses([...Array<'violin'>(15).fill('violin'), 'flute']).slice(-3)).toEqual([
      { port: 0, channel: 14 },
      { port: 1, channel: 14 },
      { port: 0, channel: 15 },
    ]);
  });
});

it('writes names in UTF-8', () => {
  const [{ text }] = findEvents(readTracks(band)[1], 'trackName');

  expect(strFromU8(strToU8(text, true))).toBe('Clarinet in B♭');
});
