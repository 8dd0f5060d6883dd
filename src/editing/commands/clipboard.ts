import { areFractionsEqual } from '@/src/score/fraction';
import { createId } from '@/src/score/id';
import { getStaff } from '@/src/score/measure';
import { getPart } from '@/src/score/parts';
import type { Fraction, Note, Part, Score, StaffAddress } from '@/src/score/types';
import { clearRangeMarks, findContainedSpannerIds } from '../clearRange';
import { EditRefusal, type Edit } from '../command';
import type { ScoreDraft } from '../draft';
import { editScore } from '../editScore';
import { setField } from '../fields';
import { mapEventNotes, refretNote } from '../notes';
import {
  getRangeTimeline,
  getTimelineLength,
  preparePassageEnd,
  readPassage,
  writePassage,
  writeVoicePassage,
  type StaffPassage,
  type Timeline,
} from '../passage';
import { convertToRange } from '../selectedEvents';
import { findStaffIndex, listStaves, type RangeSelection, type Selection } from '../selection';
import { hasNotes } from '../traversal';
import { findTupletsAt } from '../voiceSpans';
import { prepareEntryAddress } from './entry';

interface CopiedStaff extends StaffPassage {
  readonly source: StaffAddress;
  readonly isPercussion: boolean;
}

/** Copied music, at concert pitch and without barlines. */
export interface Clipboard {
  readonly length: Fraction;
  readonly staves: readonly CopiedStaff[];
}

/** Copies a range, or the selected note. Refuses a part of a tuplet. */
export function copySelection(score: Score, selection: Selection): Clipboard {
  const range = convertToRange(score, selection);
  const timeline = getRangeTimeline(score.measures, range);
  const spannerIds = findContainedSpannerIds(score.measures, range);
  const voiceNumber = selection.kind === 'range' ? undefined : selection.address.voiceNumber;
  const staves = range.staves.map((source): CopiedStaff => {
    const passage = readPassage(score.measures, timeline, source, voiceNumber);
    return {
      ...passage,
      spannerMarkers: passage.spannerMarkers.filter(
        (marker) => selection.kind === 'range' && spannerIds.has(marker.id),
      ),
      source,
      isPercussion: getPart(score, source.partId).staffType === 'percussion',
    };
  });
  return { length: getTimelineLength(timeline), staves };
}

/** Fits the strings and cross-staff notes of `copied` to the staff that receives it. */
function adaptToStaff(copied: CopiedStaff, target: StaffAddress, part: Part): CopiedStaff {
  const hasCopiedNotes = copied.voices.some(({ events }) => events.some(({ event }) => hasNotes(event)));
  if (hasCopiedNotes && copied.isPercussion !== (part.staffType === 'percussion')) {
    throw new EditRefusal('Drums and pitched notes cannot be pasted into each other');
  }
  const isSameStaff = findStaffIndex([copied.source], target) === 0;
  const adaptNote = (note: Note) =>
    refretNote(isSameStaff ? note : setField(note, 'displayStaffIndex', undefined), part.fretboard);
  const voices = copied.voices.map((voice) => ({
    ...voice,
    events: voice.events.map(({ offset, length, event }) => ({
      offset,
      length,
      event: mapEventNotes(event, adaptNote),
    })),
  }));
  return { ...copied, voices };
}

function moveToVoice(copied: CopiedStaff, voiceNumber: number): CopiedStaff {
  return {
    ...copied,
    voices: copied.voices.map((voice) => ({ ...voice, number: voiceNumber })),
    spannerMarkers: copied.spannerMarkers.map((marker) =>
      marker.kind === 'slur' ? { ...marker, voiceNumber } : marker,
    ),
  };
}

/** Gives each spanner a new id, and drops one whose ends would not land in one part. */
function renewSpanners(staves: readonly CopiedStaff[], targets: readonly StaffAddress[]): CopiedStaff[] {
  const partIdsById = new Map<string, string[]>();
  staves.forEach(({ spannerMarkers }, index) => {
    for (const { id } of spannerMarkers)
      partIdsById.set(id, [...(partIdsById.get(id) ?? []), targets[index].partId]);
  });
  const newIds = new Map<string, string>();
  partIdsById.forEach((partIds, id) => partIds[0] === partIds[1] && newIds.set(id, createId()));
  return staves.map((staff) => ({
    ...staff,
    spannerMarkers: staff.spannerMarkers.flatMap((marker) => {
      const id = newIds.get(marker.id);
      return id === undefined ? [] : [{ ...marker, id }];
    }),
  }));
}

function clearOtherVoices(
  draft: ScoreDraft,
  timeline: Timeline,
  target: StaffAddress,
  copied: CopiedStaff,
): void {
  const numbers = new Set(
    timeline.flatMap(({ measureIndex }) =>
      getStaff(draft.measures[measureIndex], target).voices.map((voice) => voice.number),
    ),
  );
  for (const voice of copied.voices) numbers.delete(voice.number);
  numbers.forEach((number) =>
    writeVoicePassage(draft, timeline, target, { number, events: [], tuplets: [] }),
  );
}

/**
 * Overwrites from the selection with `clipboard`, and selects the result. A single voice goes into
 * the cursor's voice and leaves the others. In the view of the part `viewPartId`, no other part changes.
 */
export function paste(
  score: Score,
  selection: Selection,
  clipboard: Clipboard,
  viewPartId: string | null = null,
): Edit {
  const visibleStaves = listStaves(score, viewPartId);
  const firstIndex = findStaffIndex(visibleStaves, selection.address);
  const targets = visibleStaves.slice(firstIndex, firstIndex + clipboard.staves.length);
  const isSingleVoice =
    selection.kind !== 'range' && clipboard.staves.length === 1 && clipboard.staves[0].voices.length === 1;
  const fitted = targets.map((target, index) => {
    const copied = adaptToStaff(clipboard.staves[index], target, getPart(score, target.partId));
    return isSingleVoice ? moveToVoice(copied, selection.address.voiceNumber) : copied;
  });
  const staves = renewSpanners(fitted, targets);
  const edit = editScore(score, selection, (draft) => {
    const address = prepareEntryAddress(draft, selection);
    const [tuplet] = findTupletsAt(draft.measures, address);
    if (tuplet && !areFractionsEqual(tuplet.offset, address.offset)) {
      throw new EditRefusal('Paste at the start of the tuplet');
    }
    const end = preparePassageEnd(draft, address, clipboard.length);
    const range: RangeSelection = { kind: 'range', address, end, staves: targets };
    const timeline = getRangeTimeline(draft.measures, range);
    // Chord symbols, and the marks that a second voice shares, are replaced only if the clipboard has their kind.
    const pastedKinds = new Set<string>(
      staves.flatMap(({ directions }) => directions.map(({ kind }) => kind)),
    );
    const isSecondVoice = isSingleVoice && address.voiceNumber > 1;
    clearRangeMarks(
      draft,
      range,
      (kind) => pastedKinds.has(kind) || (!isSecondVoice && kind !== 'chordSymbol'),
    );
    staves.forEach((copied, index) => {
      if (!isSingleVoice) clearOtherVoices(draft, timeline, targets[index], copied);
      writePassage(draft, timeline, targets[index], copied);
    });
    return range;
  });
  const isComplete = targets.length === clipboard.staves.length;
  return isComplete
    ? edit
    : { ...edit, message: `Only ${targets.length} of ${clipboard.staves.length} staves fit here` };
}
