import type { MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import type { Score } from '@/src/score/types';

import * as examples from './examples';

export interface LearnTopic {
  /** The last segment of the topic's route. */
  readonly id: string;
  readonly title: string;
  readonly summary: string;
  /** A notation glyph, or a few letters. */
  readonly icon: { readonly glyph: MusicGlyphName } | { readonly text: string };
  readonly paragraphs: readonly string[];
  /** What to notice in the example. */
  readonly caption: string;
  /** They name the Editor's controls, so they change when a control is renamed. */
  readonly steps: readonly string[];
  createExample(): Score;
}

export const LEARN_TOPICS: readonly LearnTopic[] = [
  {
    id: 'first-melody',
    title: 'Your first melody',
    summary: 'From an empty staff to a tune',
    icon: { glyph: 'gClef' },
    paragraphs: [
      'Music is written on a staff of five lines and read from left to right. The higher a note sits, the higher it sounds. The treble clef curls around the line of the G above middle C, and every other note is counted from there.',
      'Barlines divide the music into measures. In 4/4 time, each measure holds four beats.',
    ],
    caption: 'This tune needs only five white keys, from middle C up to G.',
    steps: [
      'In the Library, tap +, type a title and tap Create.',
      'Choose a note length in the row of notes above the keyboard.',
      'Tap a key. The note appears and the cursor moves on.',
      'To fix a note, tap it and then tap the right key. Undo takes back any change.',
      'Tap Play. There is nothing to save: Stavelet does that as you write.',
    ],
    createExample: examples.createMelodyExample,
  },
  {
    id: 'note-values',
    title: 'Note values and rests',
    summary: 'How long a sound or a silence lasts',
    icon: { glyph: 'note8thUp' },
    paragraphs: [
      'The shape of a note tells you its length. In 4/4, a whole note lasts four beats, a half note two and a quarter note one. Each flag or beam halves the length again, so two eighth notes share a beat.',
      'A dot adds half of the note’s own length: a dotted half note lasts three beats. Every note value has a rest, a silence of the same length.',
    ],
    caption:
      'Whole, half, quarter and eighth notes, then quarter rests and a dotted half note. Every measure adds up to four beats.',
    steps: [
      'Choose the length first, then tap a key. The length stays chosen for the next note.',
      'Tap Dot before the key for a dotted note, or twice for a double dot.',
      'Tap Rest instead of a key to write a silence.',
      'To change the length of a note you have written, tap the note and then its new length.',
    ],
    createExample: examples.createNoteValuesExample,
  },
  {
    id: 'keys',
    title: 'Keys and accidentals',
    summary: 'Sharps, flats and key signatures',
    icon: { glyph: 'accidentalSharp' },
    paragraphs: [
      'A sharp raises a note by a semitone, the step to the very next key on a piano. A flat lowers it by the same step, and a natural cancels either.',
      'The key signature, just after the clef, lists the sharps or flats that apply throughout and in every octave. A sign in front of a note is an accidental. It holds for that line or space until the next barline.',
    ],
    caption:
      'E minor has one sharp, so every F is played as F♯. The C♯ and D♯ are outside the key and need accidentals.',
    steps: [
      'Choose the key when you create a score, or later under Key in the Palette.',
      'Tap the key that you want to hear, black or white. Stavelet adds an accidental only where one is needed.',
      'To write D♯ as E♭, tap the note, then Pitch, then Respell.',
    ],
    createExample: examples.createKeyExample,
  },
  {
    id: 'ties-slurs-tuplets',
    title: 'Ties, slurs and tuplets',
    summary: 'Joining notes and dividing beats',
    icon: { glyph: 'tuplet3' },
    paragraphs: [
      'A tie joins two notes of the same pitch into one longer sound, often across a barline. A slur looks much the same but spans different pitches. It means: play these smoothly, in one breath or one bow.',
      'A tuplet fits an unusual number of notes into a beat. The most common is the triplet, three notes in the time of two.',
    ],
    caption: 'A tie carries the C into measure 2, where a triplet follows. Measure 3 is slurred.',
    steps: [
      'Tap a note, then Tie, to join it to the next one. A note that is too long for its measure is tied for you.',
      'For a slur, touch and hold a measure, drag the handles to the first and last note, and choose Slur under Lines in the Palette.',
      'For a triplet, choose the length of its notes, tap Triplet under Tuplets in the Palette, then close the Palette and enter three notes.',
    ],
    createExample: examples.createTiesExample,
  },
  {
    id: 'repeats',
    title: 'Repeats and endings',
    summary: 'Write it once, play it twice',
    icon: { glyph: 'repeatRight' },
    paragraphs: [
      'A thick barline with two dots sends you back: to the repeat sign that faces it or, if there is none, to the beginning.',
      'Numbered brackets, called endings or voltas, let a passage finish differently each time. Play the first ending, go back, and on the second time through skip to the second ending.',
    ],
    caption: 'Play it and watch the order of the measures: 1, 2, 3, then 1, 2, 4.',
    steps: [
      'Tap the last measure to be repeated, open Repeats in the Palette and tap End.',
      'To repeat from somewhere other than the beginning, tap that measure and then Start.',
      'Tap a measure and then an Ending to put a bracket over it.',
      'Raise Times to play for more than two passes.',
    ],
    createExample: examples.createRepeatsExample,
  },
  {
    id: 'lyrics-chords',
    title: 'Lyrics and chord symbols',
    summary: 'Turn a melody into a lead sheet',
    icon: { text: 'G7' },
    paragraphs: [
      'Lyrics go under the staff, one syllable to a note, with hyphens between the syllables of a word.',
      'Chord symbols go above it and tell a guitarist or pianist what to play. A letter alone is a major chord, m makes it minor and 7 adds a seventh. Melody, words and chords together are a lead sheet.',
    ],
    caption: 'Three chords are enough for this song: C, F and G7.',
    steps: [
      'Tap the first note, then choose Lyrics under Text in the Palette.',
      'Type straight through. A space moves to the next note, a hyphen splits a word, and an underscore holds a syllable.',
      'Choose Verse 2 for another line of words.',
      'Choose Chord symbol and type it as you would write it, such as Bbm7/F. A space moves on one beat.',
    ],
    createExample: examples.createLyricsExample,
  },
  {
    id: 'chords-voices',
    title: 'Chords and voices',
    summary: 'More than one note at a time',
    icon: { glyph: 'fClef' },
    paragraphs: [
      'Notes that start and end together form a chord and share one stem. Piano music spreads them over two staves: usually treble clef for the right hand and bass clef for the left.',
      'When two lines on one staff have different rhythms, each gets its own voice. The stems of the upper voice point up, and those of the lower voice point down.',
    ],
    caption: 'In measure 3, the upper staff has quarter notes in voice 1 over half notes in voice 2.',
    steps: [
      'Press several keys together to write a chord, or turn on Chord and tap them one by one.',
      'For a second line, tap where it starts, tap Voice and choose 2.',
      'Tap the lower staff to write for the left hand.',
    ],
    createExample: examples.createVoicesExample,
  },
  {
    id: 'tab-drums',
    title: 'TAB and drums',
    summary: 'Frets, strings and the drum kit',
    icon: { glyph: '6stringTabClef' },
    paragraphs: [
      'Tablature, or TAB, is a picture of the guitar. Its six lines are the strings, with the thickest at the bottom. A number is the fret to press, and 0 is the open string.',
      'On a drum staff, each position stands for a drum: the kick is low, the snare is in the middle, and cymbals are crosses at the top.',
    ],
    caption:
      'The guitar’s staff and its TAB show the same notes. The drummer’s hands have stems up, and the foot has stems down.',
    steps: [
      'Tap a guitar staff and the keyboard becomes a fretboard. Tap a fret on a string to write it on both staves.',
      'Set Linked TAB, Tuning and Capo under Instruments in the score’s menu.',
      'Tap a drum staff for pads. Press two pads together to put both drums on one stem.',
    ],
    createExample: examples.createBandExample,
  },
  {
    id: 'transposing',
    title: 'Transposing instruments',
    summary: 'Written pitch and concert pitch',
    icon: { glyph: 'accidentalFlat' },
    paragraphs: [
      'Some instruments sound a different note from the one they read. When a clarinet in B♭ reads C, you hear B♭, so its part is written a whole step higher. A horn in F is written a fifth higher.',
      'The note you hear is called concert pitch, and the note on the player’s page is written pitch. Stavelet works out one from the other, key signature included.',
    ],
    caption: 'Three key signatures and three different first notes, yet all three players sound the same F.',
    steps: [
      'Enter the notes that you want to hear. To copy from a printed part instead, choose Written above the keyboard.',
      'Tap the title to see one player’s part, or to turn on Concert pitch.',
      'Export a part as a PDF, and it is ready for its player to read.',
    ],
    createExample: examples.createTranspositionExample,
  },
];
