// Builds small MusicXML documents, and reads the result of importing them.
import { strToU8 } from 'fflate';
import { importScore, type ImportResult } from '@/src/formats/importScore';
import { formatFraction } from '@/src/score/fraction';
import { findInvariantViolations } from '@/src/score/invariants';
import { parsePitch } from '@/src/score/pitch';
import { completeTask } from '@/src/score/task';
import type { MeasureStaff, Score, ScoreEvent } from '@/src/score/types';
import { formatEvent } from '@/src/score/voiceText';

export interface PartXml {
  /** The children of `<score-part>`. */
  readonly header?: string;
  /** The children of each `<measure>`. */
  readonly measures: readonly string[];
}

/** Returns a `<note>` of `duration` divisions. `pitch` is "C#4", or "r" for a rest. A leading "+" joins a chord. */
export function createNote(pitch: string, duration: number, children = ''): string {
  const name = pitch.replace(/^\+/, '');
  const { step, alter, octave } = parsePitch(name === 'r' ? 'C4' : name);
  const sound =
    name === 'r'
      ? '<rest/>'
      : `<pitch><step>${step}</step><alter>${alter}</alter><octave>${octave}</octave></pitch>`;
  const timing = duration > 0 ? `${sound}<duration>${duration}</duration>` : `<grace/>${sound}`;
  return `<note>${name === pitch ? '' : '<chord/>'}${timing}${children}</note>`;
}

export function createBackup(duration: number): string {
  return `<backup><duration>${duration}</duration></backup>`;
}

export function createDirection(symbol: string, children = ''): string {
  return `<direction><direction-type>${symbol}</direction-type>${children}</direction>`;
}

/** Without `<attributes>`, a document is in 4/4 with one division to the quarter note. */
export function createDocument(parts: readonly PartXml[], header = ''): string {
  const scoreParts = parts.map(
    (part, index) => `<score-part id="P${index}">${part.header ?? '<part-name/>'}</score-part>`,
  );
  const bodies = parts.map(({ measures }, index) => {
    const measureTexts = measures.map(
      (text, measureIndex) => `<measure number="${measureIndex + 1}">${text}</measure>`,
    );
    return `<part id="P${index}">${measureTexts.join('')}</part>`;
  });
  const content = `${header}<part-list>${scoreParts.join('')}</part-list>${bodies.join('')}`;
  return `<?xml version="1.0" encoding="UTF-8"?><score-partwise version="4.0">${content}</score-partwise>`;
}

/** Imports `content`, and throws if the result breaks an invariant. */
export function importFile(content: string | Uint8Array, fileName = 'Test.musicxml'): ImportResult {
  const result = completeTask(
    importScore(typeof content === 'string' ? strToU8(content) : content, fileName),
  );
  const violations = findInvariantViolations(result.score);
  if (violations.length > 0) throw new Error(`the imported score is not valid: ${violations.join('; ')}`);
  return result;
}

export function importMeasures(...measures: string[]): ImportResult {
  return importFile(createDocument([{ measures }]));
}

/** Returns a staff of the first part. */
export function getFirstPartStaff(score: Score, measureIndex = 0, staffIndex = 0): MeasureStaff {
  return score.measures[measureIndex].parts[score.parts[0].id].staves[staffIndex];
}

/** Returns the events of the first voice of the first part. */
export function getFirstVoiceEvents(score: Score, measureIndex = 0): readonly ScoreEvent[] {
  return getFirstPartStaff(score, measureIndex).voices[0].events;
}

/** Returns one text for each voice, such as "1: 0/1 C4/2, 1/2 r/4". */
export function formatVoices({ voices }: MeasureStaff): string[] {
  const formatTimedEvent = (event: ScoreEvent) => `${formatFraction(event.offset)} ${formatEvent(event)}`;
  return voices.map(({ number, events }) => `${number}: ${events.map(formatTimedEvent).join(', ')}`);
}

/** Returns `score` with each id replaced by its rank, so that two imports of the same music are equal. */
export function renumberIds(score: Score): Score {
  const ranks = new Map<string, number>();
  const json = JSON.stringify(score).replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g, (id) => {
    if (!ranks.has(id)) ranks.set(id, ranks.size);
    return `id-${ranks.get(id)}`;
  });
  return JSON.parse(json) as Score;
}
