import { DRUM_KIT } from '@/src/score/drums';
import { findPlainDuration, getDurationLength, PLAIN_DURATIONS } from '@/src/score/duration';
import { ARTICULATIONS, NOTEHEADS, ORNAMENTS, SYLLABICS } from '@/src/score/enums';
import { addFractions, compareFractions, scaleFraction, subtractFractions, ZERO } from '@/src/score/fraction';
import { getFretPositions } from '@/src/score/fretboard';
import { INSTRUMENTS } from '@/src/score/instruments';
import { spellInKey } from '@/src/score/key';
import { comparePitches, getSoundingKey } from '@/src/score/pitch';
import { MEASURE_REST } from '@/src/score/rhythm';
import type {
  Chord,
  Duration,
  Fraction,
  GraceNote,
  Lyric,
  Note,
  Part,
  ScoreEvent,
  Tuplet,
  TupletRatio,
  Voice,
} from '@/src/score/types';
import type { Choices } from './choices';

const COMMON_DURATIONS = PLAIN_DURATIONS.filter(
  ({ base, dots }) => dots < 2 && ['half', 'quarter', 'eighth'].includes(base),
);
const TUPLET_RATIOS: readonly TupletRatio[] = [
  { actual: 3, normal: 2 },
  { actual: 5, normal: 4 },
];
const MAX_TUPLET_DEPTH = 2;
/** The rest of a longer measure stays empty, which keeps the scores small. */
const MAX_ENTRY_COUNT = 5;

/** Builds the content of one voice of one measure. */
export class VoiceBuilder {
  private readonly events: ScoreEvent[] = [];
  private readonly tuplets: Tuplet[] = [];
  private offset = ZERO;

  constructor(
    private readonly choices: Choices,
    private readonly part: Part,
    private readonly staffIndex: number,
  ) {}

  /** Returns no voice when every entry turns out to be a gap. */
  build(number: number, measureLength: Fraction): Voice[] {
    const { choices, events, tuplets } = this;
    if (choices.isChosen(12)) return [{ number, events: [{ ...MEASURE_REST, hasFermata: true }] }];
    for (let count = 0; count < MAX_ENTRY_COUNT; count++) {
      const remaining = subtractFractions(measureLength, this.offset);
      const fitting = (choices.isChosen(8) ? PLAIN_DURATIONS : COMMON_DURATIONS).filter(
        (duration) => compareFractions(getDurationLength(duration), remaining) <= 0,
      );
      if (fitting.length === 0) break;
      const duration = choices.pickOne(fitting);
      if (choices.isChosen(8)) this.offset = addFractions(this.offset, getDurationLength(duration));
      else this.addEntry(duration, 0);
    }
    return events.length === 0 ? [] : [{ number, events, ...(tuplets.length > 0 && { tuplets }) }];
  }

  /** Fills `duration` with one event or with a tuplet. */
  private addEntry(duration: Duration, depth: number): void {
    const { choices, offset } = this;
    const length = getDurationLength(duration);
    const ratio =
      depth < MAX_TUPLET_DEPTH &&
      duration.dots === 0 &&
      choices.isChosen(7) &&
      choices.pickOne(TUPLET_RATIOS);
    const unit =
      ratio &&
      findPlainDuration(scaleFraction(getDurationLength({ base: duration.base, dots: 0 }), 1, ratio.normal));
    if (!ratio || !unit) {
      this.events.push(this.createEvent(duration));
      this.offset = addFractions(offset, length);
      return;
    }
    this.tuplets.push({ ...ratio, offset, length, ...(choices.isChosen(4) && { isHidden: true }) });
    const { actual, normal } = duration.tuplet ?? { actual: 1, normal: 1 };
    const tuplet = { actual: actual * ratio.actual, normal: normal * ratio.normal };
    for (let count = 0; count < ratio.actual; count++) this.addEntry({ ...unit, tuplet }, depth + 1);
  }

  private createEvent(duration: Duration): ScoreEvent {
    const { choices, offset } = this;
    if (choices.isChosen(6))
      return { offset, duration, notes: [], ...(choices.isChosen(6) && { isHidden: true }) };
    const createGraceNotes = () => choices.createList(1, 2, () => this.createGraceNote());
    return {
      ...this.createChord(duration),
      offset,
      ...(choices.isChosen(10) && { graceNotes: createGraceNotes() }),
      ...(choices.isChosen(20) && { trailingGraceNotes: createGraceNotes() }),
      ...(choices.isChosen(30) && { isHidden: true }),
      ...(choices.isChosen(30) && { isCue: true }),
    };
  }

  private createGraceNote(): GraceNote {
    const duration: Duration = { base: this.choices.pickOne(['eighth', '16th'] as const), dots: 0 };
    return { ...this.createChord(duration), ...(this.choices.isChosen(2) && { isSlashed: true }) };
  }

  private createChord(duration: Duration): Chord {
    const { choices } = this;
    const candidates = choices.createList(1, choices.isChosen(3) ? 3 : 1, () => this.createNote());
    const isDistinct = (note: Note, other: Note) =>
      getSoundingKey(note) !== getSoundingKey(other) &&
      (note.string === undefined || note.string !== other.string);
    const notes = candidates
      .filter((note, index) => candidates.slice(0, index).every((other) => isDistinct(note, other)))
      .sort((left, right) => comparePitches(left.pitch, right.pitch));
    if (!choices.isChosen(3)) return { duration, notes };
    return {
      duration,
      notes,
      ...(choices.isChosen(2) && { articulations: choices.pickSome(ARTICULATIONS) }),
      ...(choices.isChosen(5) && { ornaments: choices.pickSome(ORNAMENTS) }),
      ...(choices.isChosen(5) && { hasFermata: true }),
      ...(choices.isChosen(6) && { tremolo: { kind: 'single', strokeCount: choices.pickInteger(1, 3) } }),
      ...(choices.isChosen(6) && { arpeggio: choices.pickOne(['plain', 'up', 'down'] as const) }),
      ...(choices.isChosen(2) && {
        lyrics: choices.pickSome([1, 2, 3]).map((verse) => this.createLyric(verse)),
      }),
    };
  }

  private createLyric(verse: number): Lyric {
    const { choices } = this;
    return {
      verse,
      text: choices.pickText(),
      syllabic: choices.pickOne(SYLLABICS),
      ...(choices.isChosen(4) && { hasExtender: true }),
    };
  }

  private createNote(): Note {
    const { choices, part, staffIndex } = this;
    if (part.staffType === 'percussion') return choices.pickOne(Object.values(DRUM_KIT)).note;
    const { lowestKey, highestKey } = INSTRUMENTS[part.instrument].range;
    // A narrow range makes equal neighbours, and so ties, frequent.
    const middleKey = Math.floor((lowestKey + highestKey) / 2);
    const midiKey = choices.isChosen(3)
      ? choices.pickInteger(lowestKey, highestKey)
      : middleKey + choices.pickInteger(0, 2);
    const pitch = spellInKey(midiKey, { fifths: choices.pickOne([0, -3, 3]), mode: 'major' });
    if (!choices.isChosen(4)) return { pitch };
    const positions = part.fretboard ? getFretPositions(part.fretboard, midiKey) : [];
    return {
      pitch,
      ...(positions.length > 0 && choices.pickOne(positions)),
      ...(choices.isChosen(4) && { notehead: choices.pickOne(NOTEHEADS) }),
      ...(choices.isChosen(4) && { fingering: String(choices.pickInteger(1, 5)) }),
      ...(choices.isChosen(4) && {
        courtesyAccidental: choices.pickOne(['plain', 'parenthesized'] as const),
      }),
      ...(part.staffCount > 1 &&
        choices.isChosen(2) && { displayStaffIndex: (staffIndex + 1) % part.staffCount }),
    };
  }
}
