import { type MidiEvent, parseMidi } from 'midi-file';

import { completeTask } from '@/src/score/task';

import { encodeTracks } from '../encodeTracks';

it('joins the batches of long tracks into tracks that parse back whole', () => {
  const tracks = [300, 5].map((length) =>
    Array.from({ length }, (_, index): MidiEvent => ({
      type: 'noteOn',
      deltaTime: index * 10,
      channel: 0,
      noteNumber: 60,
      velocity: 80,
    })),
  );

  expect(parseMidi(completeTask(encodeTracks(tracks))).tracks).toEqual(tracks);
});
