import type { ImportReport } from '../../importReport';

// In a label, "(s)" marks the plural ending.
const DROPPED_LABELS = {
  chordDiagram: 'chord diagram(s)',
  analysisSymbol: 'Roman numeral or function symbol(s)',
  figuredBass: 'figured bass symbol(s)',
  glissando: 'slide(s) or glissando(s)',
  bend: 'string bend(s)',
  hammerOn: 'hammer-on(s) or pull-off(s)',
  jazzArticulation: 'scoop(s), doit(s) or fall(s)',
  ornament: 'uncommon ornament(s)',
  ornamentAccidental: 'accidental(s) on ornaments',
  trillLine: 'trill line(s)',
  technique: 'playing technique mark(s)',
  articulation: 'uncommon articulation(s)',
  notehead: 'special notehead(s)',
  line: 'dashed line(s) or bracket(s)',
  pedal: 'sostenuto pedal mark(s)',
  harpPedals: 'harp pedal diagram(s)',
  image: 'picture(s)',
  tempoEquation: 'tempo mark(s) without a number, such as ♩ = ♪',
  swing: 'swing setting(s)',
  pizzicato: 'change(s) to a pizzicato sound',
  loudness: 'loudness setting(s) without a dynamic mark',
  hiddenPedal: 'pedal change(s) without a pedal mark',
  instrumentChange: 'change(s) of instrument sound',
  doubling: 'octave doubling(s) of a part',
  barlineFermata: 'fermata(s) on a barline',
  innerBarline: 'barline(s) inside a measure',
  ending: 'ending(s) without a number',
  customKey: 'custom key signature(s)',
  freeTime: 'free-time marking(s)',
  timeSignature: 'unsupported time signature(s)',
  localTimeSignature: 'time signature(s) of a single part or staff',
  unfinishedSlur: 'slur(s) without a note at both ends',
  unfinishedLine: 'hairpin(s), pedal line(s) or octave line(s) without both ends',
  graceNote: 'grace note(s) without a main note',
  extraVoiceNote: 'note(s) beyond four voices on a staff',
  tabNote: 'TAB note(s) missing from the staff',
  fret: 'fret number(s) that the tuning contradicts',
  lyric: 'syllable(s) beyond the last verse',
  credit: 'title page or copyright text(s)',

  marking: 'other marking(s)',
  archiveEntry: 'other score(s) in the ZIP archive',
};

const CHANGED_LABELS = {
  microtone: 'microtone(s), rounded to a semitone',
  respelledNote: 'triple sharp(s) or flat(s), respelled',
  respelledKey: 'key(s) beyond seven sharps or flats, respelled',
  tiedValue: 'unusual note value(s), written as tied notes',
  shortValue: 'note(s) shorter than a 128th, drawn as a 128th',
  unfinishedTie: 'tie(s) without a second note, drawn short',
  silentTie: 'tie(s) marked only for print, now also played',
  lateKey: 'key change(s) inside a measure, moved to the next barline',
  compositeTime: 'time signature(s) such as 3+2, written as one number',
  repeatCount: 'repeat count(s) out of range, played twice',
  endingNumber: 'ending(s) with conflicting numbers, played as printed',
  repeatAfterJump: 'repeat(s) marked to play again after D.C. or D.S., skipped there',
  singlePass: 'note(s) or mark(s) for one time through a repeat, played every time',
  jumpText: 'instruction(s) such as D.C. or Fine, shortened to the standard wording',
  character: 'letter(s) saved in the wrong text encoding, shown as \uFFFD',
  clef: 'unsupported clef(s), shown as a standard clef',
  extraStaff: 'part(s) with more than four staves, shown on four',
  slashNotation: 'passage(s) of slashes or repeat signs, written out',
  unpitchedNote: 'unpitched note(s) in a pitched part, played at the written position',
  pitchedDrumNote: 'pitched note(s) in a percussion part, played as a drum',
  tabPart: 'TAB part(s), linked to the staff above',
};

export type Loss = keyof typeof DROPPED_LABELS | keyof typeof CHANGED_LABELS;

/** Counts what an import drops or changes. */
export class LossCounter {
  private readonly counts = new Map<string, number>();

  add(loss: Loss, count = 1): void {
    if (count > 0) this.counts.set(loss, (this.counts.get(loss) ?? 0) + count);
  }

  createReport(substitutions: readonly string[]): ImportReport {
    return { dropped: this.describe(DROPPED_LABELS), changed: this.describe(CHANGED_LABELS), substitutions };
  }

  private describe(labels: Record<string, string>): string[] {
    return Object.entries(labels).flatMap(([loss, label]) => {
      const count = this.counts.get(loss);
      return count
        ? [`${count.toLocaleString('en-US')} ${label.replaceAll('(s)', count === 1 ? '' : 's')}`]
        : [];
    });
  }
}
