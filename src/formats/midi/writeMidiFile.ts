import type { MidiEvent } from 'midi-file';

import { getAudibleVolume, getChannels } from '@/src/playback/mix';
import type { PlannedNote } from '@/src/playback/planMeasure';
import { planTimeline } from '@/src/playback/timeline';
import { INSTRUMENTS } from '@/src/score/instruments';
import { runSubtask, type Task } from '@/src/score/task';
import type { Part, Score } from '@/src/score/types';

import { assignMidiAddresses, type MidiAddress } from './channels';
import { createConductorEvents, createTickConverter } from './conductorTrack';
import { encodeTracks } from './encodeTracks';
import { createNameEvent, createTrack, META, type TimedEvent } from './track';

const VOLUME_CONTROLLER = 7;
const PAN_CONTROLLER = 10;
const MAX_DATA_VALUE = 127;
const PLANNING_PROGRESS = 0.6;
const TRACKS_PROGRESS = 0.8;

function createSetupEvents(part: Part, { port, channel }: MidiAddress, pan: number): TimedEvent[] {
  const common = { deltaTime: 0, channel };
  // The volume controller is squared to give the gain.
  const volume = Math.round(Math.sqrt(part.volume) * MAX_DATA_VALUE);
  const events: MidiEvent[] = [
    { ...META, type: 'portPrefix', port },
    { ...common, type: 'programChange', programNumber: INSTRUMENTS[part.instrument].midiProgram },
    { ...common, type: 'controller', controllerType: VOLUME_CONTROLLER, value: volume },
    {
      ...common,
      type: 'controller',
      controllerType: PAN_CONTROLLER,
      value: Math.round(((pan + 1) / 2) * MAX_DATA_VALUE),
    },
  ];
  return events.map((event) => ({ tick: 0, event }));
}

/** A channel sounds each key once, so a key that is struck again ends first, and a unison is one note. */
function createNoteEvents(
  notes: readonly PlannedNote[],
  channel: number,
  getTick: (seconds: number) => number,
) {
  const events: TimedEvent[] = [];
  const lastByKey = new Map<number, { startTick: number; noteOff: TimedEvent }>();
  for (const { key, startSeconds, durationSeconds, velocity } of notes) {
    if (key < 0 || key > MAX_DATA_VALUE) continue;
    const startTick = getTick(startSeconds);
    const last = lastByKey.get(key);
    const endTick = Math.max(startTick + 1, getTick(startSeconds + durationSeconds), last?.noteOff.tick ?? 0);
    if (last?.startTick === startTick) {
      last.noteOff.tick = endTick;
      continue;
    }
    if (last) last.noteOff.tick = Math.min(last.noteOff.tick, startTick);
    const common = { deltaTime: 0, channel, noteNumber: key };
    const noteOff: TimedEvent = { tick: endTick, event: { ...common, type: 'noteOff', velocity: 0 } };
    events.push(
      { tick: startTick, event: { ...common, type: 'noteOn', velocity: Math.round(velocity) } },
      noteOff,
    );
    lastByKey.set(key, { startTick, noteOff });
  }
  return events;
}

/**
 * Returns a Standard MIDI file of type 1 with the notes of playback: a tempo track, then a track
 * for each part. A part that is muted, or left out by a solo, has only its name.
 */
export function* writeMidiFile(score: Score): Task<Uint8Array> {
  const timeline = yield* runSubtask(planTimeline(score), 0, PLANNING_PROGRESS);
  const { events: conductorEvents, tempoPoints, endTick } = createConductorEvents(timeline);
  const getTick = createTickConverter(tempoPoints);
  const addresses = assignMidiAddresses(
    score.parts.filter((part) => getAudibleVolume(part, score.parts) > 0),
  );
  const mixChannels = getChannels(score.parts);
  const tracks = [createTrack(conductorEvents, endTick)];
  for (const [partIndex, part] of score.parts.entries()) {
    const address = addresses.get(part.id);
    const notes = timeline.notes.filter((note) => note.partId === part.id);
    const events = address
      ? createSetupEvents(part, address, mixChannels[partIndex].pan).concat(
          createNoteEvents(notes, address.channel, getTick),
        )
      : [];
    tracks.push(createTrack([createNameEvent(part.name)].concat(events), endTick));
    yield PLANNING_PROGRESS + ((TRACKS_PROGRESS - PLANNING_PROGRESS) * (partIndex + 1)) / score.parts.length;
  }
  return yield* runSubtask(encodeTracks(tracks), TRACKS_PROGRESS, 1);
}
