import { areFractionsEqual, compareFractions, subtractFractions, ZERO } from '@/src/score/fraction';
import { getEventEnd, getEventLength, getMeasureLength } from '@/src/score/measure';
import { getSoundingKey } from '@/src/score/pitch';
import type {
  Fraction,
  GraceNote,
  Interval,
  Measure,
  MeasureStaff,
  ScoreEvent,
  Voice,
} from '@/src/score/types';
import { engraveMeasure, getChordKey, type EngravedChord } from './engravedChords';
import { convertToDivisions, getFileInterval, getWrittenVoices, type PartPlan } from './partPlan';
import { sortEndsFirst, type SpannerNumbers } from './spannerNumbers';
import { listTieEnds } from './tieEnds';
import { createClef, createStaffNode } from './writeAttributes';
import { createChordNodes, createVoiceNode } from './writeChord';
import { listTimedNodes, type TimedNode } from './writeDirections';
import { createTupletEnds } from './writeNotations';
import { createNode, type XmlNode } from './xmlNode';

interface MeasureRequest {
  readonly plan: PartPlan;
  readonly measureIndex: number;
  readonly spannerNumbers: SpannerNumbers;
}

/** A voice of the model's staff `staffIndex`, written on the file's staff `fileStaffIndex`. */
interface VoiceTarget {
  readonly voice: Voice;
  readonly staffIndex: number;
  readonly fileStaffIndex: number;
}

/** Marks a grace note as following its event. */
const TRAILING_GRACE_PERCENT = 20;

/** Writes the voices of one measure one after another, moving back and forth in time between them. */
export class MeasureWriter {
  private readonly nodes: XmlNode[] = [];
  private readonly measure: Measure;
  private readonly staves: readonly MeasureStaff[];
  private readonly intervals: readonly Interval[];
  private readonly engravedChords: ReadonlyMap<string, EngravedChord>;
  /** The sounding keys at which a tie ends, by `getChordKey`. */
  private readonly tiedKeys = new Map<string, number[]>();
  private position = ZERO;
  /** The sounding keys that the last grace note ties to the next chord. */
  private graceTiedKeys: readonly number[] = [];

  constructor(private readonly request: MeasureRequest) {
    const { plan, measureIndex } = request;
    this.measure = plan.score.measures[measureIndex];
    this.staves = this.measure.parts[plan.part.id].staves;
    this.intervals = this.staves.map((_, staffIndex) => getFileInterval(plan, this.measure, staffIndex));
    const carriedKeys: number[] = [];
    for (const { address, soundingKey } of listTieEnds(plan, measureIndex)) {
      const key = getChordKey(address.staffIndex, address.voiceNumber, address.offset);
      this.tiedKeys.set(key, [...(this.tiedKeys.get(key) ?? []), soundingKey]);
      if (address.offset.numerator === 0) carriedKeys.push(soundingKey);
    }
    this.engravedChords = engraveMeasure(plan, measureIndex, carriedKeys);
  }

  writeStaves(): XmlNode[] {
    const { part } = this.request.plan;
    this.request.spannerNumbers.startMeasure(this.staves);
    this.staves.forEach((_, staffIndex) => this.writeStaff(staffIndex, staffIndex));
    if (part.staffType === 'tabLinked') this.writeStaff(0, part.staffCount);
    return this.nodes;
  }

  private convertToDivisions(length: Fraction): number {
    return convertToDivisions(length, this.request.plan.divisions[this.request.measureIndex]);
  }

  private moveTo(offset: Fraction, { voice, fileStaffIndex }: VoiceTarget): void {
    const distance = this.convertToDivisions(subtractFractions(offset, this.position));
    this.position = offset;
    if (distance < 0) this.nodes.push(createNode('backup', [createNode('duration', -distance)]));
    if (distance <= 0) return;
    const owner = [
      createVoiceNode(fileStaffIndex, voice.number),
      createStaffNode(this.request.plan.part, fileStaffIndex),
    ];
    this.nodes.push(createNode('forward', [createNode('duration', distance), ...owner]));
  }

  private writeStaff(staffIndex: number, fileStaffIndex: number): void {
    const { plan, measureIndex } = this.request;
    for (const voice of getWrittenVoices(this.staves[staffIndex], plan.score.measures, measureIndex)) {
      const target = { voice, staffIndex, fileStaffIndex };
      if (voice.number === 1 && staffIndex === fileStaffIndex) this.writeFirstVoice(target);
      else for (const event of voice.events) this.writeEvent(event, target);
      this.moveTo(getMeasureLength(this.measure), target);
    }
  }

  /** The first voice of a staff also carries its clef changes and directions. */
  private writeFirstVoice(target: VoiceTarget): void {
    const { plan, spannerNumbers } = this.request;
    const { staffIndex, voice } = target;
    const timedNodes = listTimedNodes(plan, this.measure, staffIndex, spannerNumbers);
    const clefChanges = [...(this.staves[staffIndex].clefChanges ?? [])];
    const writeClefsUntil = (offset: Fraction) => {
      while (clefChanges.length > 0 && compareFractions(clefChanges[0].offset, offset) <= 0) {
        const [change] = clefChanges.splice(0, 1);
        this.moveTo(change.offset, target);
        this.nodes.push(createNode('attributes', [createClef(change.clef, plan.part, staffIndex)]));
      }
      this.moveTo(offset, target);
    };
    for (const event of voice.events) {
      writeClefsUntil(event.offset);
      const end = getEventEnd(event, this.measure);
      const count = timedNodes.findIndex(({ offset }) => compareFractions(offset, end) >= 0);
      this.writeTimedNodes(timedNodes.splice(0, count < 0 ? Infinity : count), staffIndex);
      this.writeEvent(event, target);
    }
    writeClefsUntil(getMeasureLength(this.measure));
    this.writeTimedNodes(timedNodes, staffIndex);
  }

  private writeTimedNodes(timedNodes: readonly TimedNode[], staffIndex: number): void {
    for (const { offset, create } of timedNodes) {
      const distance = this.convertToDivisions(subtractFractions(offset, this.position));
      const offsetNode = distance !== 0 && createNode('offset', distance, { sound: 'yes' });
      this.nodes.push(create([offsetNode, createStaffNode(this.request.plan.part, staffIndex)]));
    }
  }

  private writeEvent(event: ScoreEvent, target: VoiceTarget): void {
    const { graceNotes = [], trailingGraceNotes = [] } = event;
    this.moveTo(event.offset, target);
    graceNotes.forEach((graceNote, index) => this.writeChord(graceNote, index, event, target));
    this.writeChord(event, undefined, event, target);
    trailingGraceNotes.forEach((graceNote, index) =>
      this.writeChord(graceNote, graceNotes.length + index, event, target),
    );
    this.position = getEventEnd(event, this.measure);
  }

  private writeChord(
    chord: GraceNote,
    graceIndex: number | undefined,
    event: ScoreEvent,
    target: VoiceTarget,
  ): void {
    const { plan } = this.request;
    const { voice, staffIndex, fileStaffIndex } = target;
    const key = getChordKey(staffIndex, voice.number, event.offset, graceIndex);
    const isTab = fileStaffIndex !== staffIndex;
    const isGrace = graceIndex !== undefined;
    const nodes = createChordNodes({
      plan,
      chord,
      event,
      timing: isGrace
        ? { grace: createGrace(chord, graceIndex >= (event.graceNotes?.length ?? 0)) }
        : { duration: createNode('duration', this.convertToDivisions(getEventLength(event, this.measure))) },
      staffIndex: fileStaffIndex,
      voiceNumber: voice.number,
      isTab,
      intervals: this.intervals,
      engraved: this.engravedChords.get(key),
      tiedKeys: [...this.graceTiedKeys, ...(this.tiedKeys.get(key) ?? [])],
      tupletEnds:
        voice.tuplets && !isGrace
          ? createTupletEnds(voice.tuplets, event.offset, getEventEnd(event, this.measure))
          : [],
      slurEnds: isTab ? [] : this.createSlurEnds(event.offset, graceIndex, target),
    });
    this.nodes.push(...nodes);
    this.graceTiedKeys = isGrace ? chord.notes.filter((note) => note.tieNext).map(getSoundingKey) : [];
  }

  private createSlurEnds(
    offset: Fraction,
    graceIndex: number | undefined,
    { voice, staffIndex }: VoiceTarget,
  ): XmlNode[] {
    const markers = this.staves[staffIndex].spannerMarkers?.filter(
      (marker) =>
        marker.kind === 'slur' &&
        marker.voiceNumber === voice.number &&
        marker.graceIndex === graceIndex &&
        areFractionsEqual(marker.offset, offset),
    );
    return sortEndsFirst(markers ?? []).map((marker) => {
      const number = this.request.spannerNumbers.takeNumber(marker);
      return createNode('slur', [], {
        type: marker.edge === 'start' ? 'start' : 'stop',
        number,
        placement: marker.placement,
      });
    });
  }
}

function createGrace({ isSlashed }: GraceNote, isTrailing: boolean): XmlNode {
  return createNode('grace', [], {
    'steal-time-previous': isTrailing && TRAILING_GRACE_PERCENT,
    slash: isSlashed && 'yes',
  });
}
