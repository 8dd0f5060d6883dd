import type { NoteOn } from '@/dev/audio/loggingSamplePlayer';
import { METRONOME_PART_ID } from '@/src/playback/mix';
import { buildScore } from '@/src/score/buildScore';
import { QUARTER } from '@/src/score/duration';
import { convertToNumber, ZERO } from '@/src/score/fraction';
import { parsePitch } from '@/src/score/pitch';
import type { ScorePosition } from '@/src/score/types';
import { createTestAudioServices } from '@/testing/audio';
import {
  buildMelody,
  changeEvent,
  changeMeasure,
  changePart,
  getBeatPosition,
} from '@/testing/audio/scoreEdits';

import { createPlaybackStore } from '../playbackStore';

/** Each measure lasts 4 s and holds one note: keys 60, 62, 64 and 65. */
const scale = buildMelody('C4/1 | D4/1 | E4/1 | F4/1');
const melodyPartId = scale.parts[0].id;
const duet = buildScore([
  { instrument: 'flute', staves: ['C5/1 | D5/1'] },
  { instrument: 'cello', staves: ['C3/1 | D3/1'] },
]);
const MIDDLE_MEASURES = { firstMeasureIndex: 1, lastMeasureIndex: 2 };

let services: ReturnType<typeof createTestAudioServices>;
let store: ReturnType<typeof createPlaybackStore>;

const getPlayback = () => store.getState();
const getNoteOns = (partId?: string) => services.samplePlayer.getNoteOns(partId);
const getKeys = (partId?: string) => getNoteOns(partId).map((noteOn) => noteOn.key);
const advanceSeconds = (seconds: number) => jest.advanceTimersByTime(seconds * 1000);

function getOnsets(noteOns: readonly NoteOn[]): number[] {
  return noteOns.map(({ startSeconds }) => Number((startSeconds - noteOns[0].startSeconds).toFixed(3)));
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  services = createTestAudioServices();
  store = createPlaybackStore({ services });
});

afterEach(() => getPlayback().stop());

describe('play', () => {
  it('plays to the end and stops', async () => {
    await getPlayback().play(scale);
    advanceSeconds(17);

    expect([getKeys(), getPlayback().status]).toEqual([[60, 62, 64, 65], 'stopped']);
  });

  it('schedules only the opening before the first note sounds', async () => {
    await getPlayback().play(scale);
    advanceSeconds(0.1);

    expect(getKeys()).toEqual([60]);
  });

  it('starts at the cursor, with the rest of a note that is held there', async () => {
    await getPlayback().play(scale, getBeatPosition([2, 3]));
    advanceSeconds(6);

    expect([getKeys(), getOnsets(getNoteOns())]).toEqual([
      [64, 65],
      [0, 1],
    ]);
  });

  it('strikes a note that is tied into the first measure', async () => {
    await getPlayback().play(buildMelody('C4~/1 | C4/1'), getBeatPosition([1, 0]));
    advanceSeconds(1);

    expect(getKeys()).toEqual([60]);
  });

  it('starts at the beginning when the cursor follows the last note', async () => {
    await getPlayback().play(buildMelody('C4 D4 | '), getBeatPosition([0, 2]));
    advanceSeconds(2);

    expect(getKeys()).toEqual([60, 62]);
  });

  it('does not start when it is stopped while sounds load', async () => {
    const playing = getPlayback().play(scale);
    getPlayback().stop();
    await playing;
    advanceSeconds(1);

    expect([getKeys(), getPlayback().status]).toEqual([[], 'stopped']);
  });

  it('fails when the sounds cannot be loaded', async () => {
    services.samplePlayer.loadOnly.mockRejectedValue(new Error('decoding failed'));
    await getPlayback().play(scale);

    expect(getPlayback().status).toBe('failed');
  });

  it('stops on an interruption', async () => {
    await getPlayback().play(scale);
    services.audioSession.subscribeToInterruptions.mock.calls[0][0]();

    expect(getPlayback().status).toBe('stopped');
    expect(services.samplePlayer.silence).toHaveBeenCalled();
  });

  it('keeps the screen awake until the music ends', async () => {
    await getPlayback().play(scale);
    const allowScreenSleep = services.audioSession.keepScreenAwake.mock.results[0].value;
    advanceSeconds(15);
    expect(allowScreenSleep).not.toHaveBeenCalled();

    advanceSeconds(2);
    expect(allowScreenSleep).toHaveBeenCalledTimes(1);
  });

  it('schedules nothing while the output is being switched', async () => {
    await getPlayback().play(scale);
    services.samplePlayer.isRunning.mockReturnValue(false);
    advanceSeconds(1);

    expect([getKeys(), getPlayback().status]).toEqual([[], 'playing']);
  });

  it('goes on from where it was after the JavaScript thread stalls', async () => {
    await getPlayback().play(scale);
    advanceSeconds(1);
    jest.setSystemTime(Date.now() + 60_000);
    advanceSeconds(4);

    expect(getKeys()).toEqual([60, 62]);
  });
});

describe('mix', () => {
  it.each([
    ['a muted part', { isMuted: true }, [48, 50]],
    ['the parts outside a solo', { isSolo: true }, [72, 74]],
  ])('logs no note for %s', async (_name, changes, expectedKeys) => {
    await getPlayback().play(changePart(duet, 0, changes));
    advanceSeconds(5);

    expect(getKeys()).toEqual(expectedKeys);
  });
});

describe('practice', () => {
  it('changes speed while playing without changing pitch', async () => {
    await getPlayback().play(scale);
    advanceSeconds(1);
    getPlayback().setPracticeSettings({ speedPercent: 200 });
    advanceSeconds(10);

    expect([getKeys(), getOnsets(getNoteOns().slice(1))]).toEqual([
      [60, 62, 64, 65],
      [0, 2, 4],
    ]);
  });

  it('loops its measures and ignores their repeat signs', async () => {
    getPlayback().setPracticeSettings({ loopRange: MIDDLE_MEASURES });
    await getPlayback().play(changeMeasure(scale, 1, { repeatCount: 2 }));
    advanceSeconds(17);

    expect(getKeys()).toEqual([62, 64, 62, 64, 62]);
  });

  it('plays on to the end when the loop is turned off', async () => {
    getPlayback().setPracticeSettings({ loopRange: MIDDLE_MEASURES });
    await getPlayback().play(scale);
    advanceSeconds(9);
    getPlayback().setPracticeSettings({ loopRange: null });
    advanceSeconds(20);

    expect(getKeys()).toEqual([62, 64, 62, 64, 65]);
  });

  it('clicks on every beat at the chosen speed', async () => {
    getPlayback().setPracticeSettings({ isMetronomeOn: true, speedPercent: 50 });
    await getPlayback().play(scale);
    advanceSeconds(8);

    expect(getOnsets(getNoteOns(METRONOME_PART_ID))).toEqual([0, 2, 4, 6, 8]);
  });

  it('counts in one measure without the metronome', async () => {
    getPlayback().setPracticeSettings({ isCountInOn: true });
    await getPlayback().play(scale);
    advanceSeconds(6);

    expect([getKeys(), getOnsets(getNoteOns())]).toEqual([
      [76, 77, 77, 77, 60],
      [0, 1, 2, 3, 4],
    ]);
  });

  it('returns to the first tempo of a loop that changes tempo', async () => {
    const metronome = { beatUnit: QUARTER, bpm: 120 };
    getPlayback().setPracticeSettings({ loopRange: MIDDLE_MEASURES });
    await getPlayback().play(
      changeMeasure(scale, 2, { directions: [{ kind: 'tempo', offset: ZERO, metronome }] }),
    );
    advanceSeconds(12);

    expect(getOnsets(getNoteOns())).toEqual([0, 4, 6, 10, 12]);
  });

  it('raises the speed by 5% on each pass up to 100%', async () => {
    const loopRange = { firstMeasureIndex: 0, lastMeasureIndex: 0 };
    getPlayback().setPracticeSettings({ loopRange, speedPercent: 90, isSpeedRampOn: true });
    await getPlayback().play(scale);
    advanceSeconds(17);

    expect(getOnsets(getNoteOns())).toEqual([0, 4.444, 8.655, 12.655, 16.655]);
  });
});

describe('editing while playing', () => {
  it('plays an edit the next time its measure comes', async () => {
    getPlayback().setPracticeSettings({ loopRange: MIDDLE_MEASURES });
    await getPlayback().play(scale);
    advanceSeconds(1);
    getPlayback().setScore(changeEvent(scale, [1, 0], { notes: [{ pitch: parsePitch('A4') }] }));
    advanceSeconds(8);

    expect(getKeys(melodyPartId)).toEqual([62, 64, 69]);
  });

  it('keeps its pass of a repeat', async () => {
    const repeated = changeMeasure(scale, 1, { repeatCount: 2 });
    await getPlayback().play(repeated);
    advanceSeconds(9);
    getPlayback().setScore({ ...repeated, title: 'Renamed' });
    advanceSeconds(20);

    expect(getKeys()).toEqual([60, 62, 60, 62, 64, 65]);
  });

  it('goes on with the next measure when the playing one is deleted', async () => {
    await getPlayback().play(scale);
    advanceSeconds(5);
    getPlayback().setScore({ ...scale, measures: scale.measures.filter((_, index) => index !== 1) });
    advanceSeconds(20);

    expect(getKeys()).toEqual([60, 62, 64, 65]);
  });

  it('turns the loop off and ends when the looped measures are deleted', async () => {
    getPlayback().setPracticeSettings({ loopRange: MIDDLE_MEASURES });
    await getPlayback().play(scale);
    advanceSeconds(5);
    getPlayback().setScore({ ...scale, measures: scale.measures.slice(0, 1) });
    advanceSeconds(5);

    expect(getPlayback()).toMatchObject({ loopRange: null, status: 'stopped' });
  });

  it('plays the other parts on when a part is deleted', async () => {
    await getPlayback().play(duet);
    advanceSeconds(0.5);
    getPlayback().setScore({ ...duet, parts: duet.parts.slice(1) });
    advanceSeconds(5);

    expect(getKeys()).toEqual([72, 48, 50]);
  });
});

describe('playhead', () => {
  let positions: (ScorePosition | null)[];

  beforeEach(() => {
    positions = [];
    getPlayback().subscribeToPlayhead((position) => positions.push(position));
  });

  it('follows the music without changing the state', async () => {
    await getPlayback().play(scale);
    const state = getPlayback();
    advanceSeconds(6);
    const { measureIndex, offset } = positions.at(-1)!;

    expect(measureIndex + convertToNumber(offset)).toBeCloseTo(1.5, 1);
    expect(getPlayback()).toBe(state);
  });

  it('is null after stopping', async () => {
    await getPlayback().play(scale);
    advanceSeconds(1);
    getPlayback().stop();

    expect(positions.at(-1)).toBeNull();
  });

  it('does not follow a previewed score', async () => {
    await getPlayback().previewScore(scale);
    advanceSeconds(1);

    expect(positions).toEqual([]);
  });
});

describe('other sounds', () => {
  it('previews a score without the practice settings', async () => {
    getPlayback().setPracticeSettings({ loopRange: MIDDLE_MEASURES, isMetronomeOn: true });
    await getPlayback().previewScore(scale);
    advanceSeconds(17);

    expect(getKeys()).toEqual([60, 62, 64, 65]);
  });

  it('auditions a chord at once', async () => {
    await getPlayback().auditionNotes('piano', [60, 64]);

    expect(getNoteOns()).toMatchObject([60, 64].map((key) => ({ key, startSeconds: 0 })));
  });

  it('preloads the instruments of an open score and releases them when it closes', () => {
    getPlayback().setScore(duet);
    getPlayback().setScore(null);

    expect(services.samplePlayer.loadOnly.mock.calls).toEqual([[['flute', 'cello', 'metronome']], [[]]]);
  });

  it('stops one instrument preview when another starts', () => {
    getPlayback().previewInstrument('oboe');
    getPlayback().previewInstrument('tuba');

    expect(services.audioFilePlayer.playInstrumentPreview.mock.results[0].value).toHaveBeenCalled();
    expect(getPlayback().previewedInstrument).toBe('tuba');
  });

  it('clears playingFileUri when the file ends', () => {
    getPlayback().playFile('file:///export.mp3');
    services.audioFilePlayer.playFile.mock.calls[0][1]();

    expect(getPlayback().playingFileUri).toBeNull();
  });
});
