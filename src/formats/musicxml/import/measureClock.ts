import { addFractions, convertToNumber, createFraction, ZERO } from '@/src/score/fraction';
import type { Fraction } from '@/src/score/types';
import { createDamageError } from '../../unreadableFileError';
import { QUARTERS_PER_WHOLE } from '../vocabulary';
import type { NoteItem } from './items';

/** Divisions and durations can be decimal numbers. */
const DECIMAL_SCALE = 1000;
/** Eight times the longest note value of MusicXML. Anything longer has wrong divisions. */
const MAX_DURATION_WHOLES = 64;
/** Keeps the products of fractions within the exact integers. */
const MAX_DIVISIONS_PER_WHOLE = 2 ** 40;
/** The most by which rounded durations can miss a position, in whole notes. */
const ROUNDING_TOLERANCE_WHOLES = 1 / 128;
const ROUNDING_TOLERANCE_RATIO = 0.15;
const FLOATING_POINT_TOLERANCE = 1e-9;
/** Holds every plain and triplet position down to a 128th note. */
const GRID_DENOMINATOR = 384;

/**
 * Follows the position in a part. Programs round the durations of tuplets to whole divisions, so it
 * keeps the position that the file counts beside the exact one that the note values give.
 */
export class MeasureClock {
  divisions = 1;
  position = ZERO;
  private countedWholes = 0;
  /** The positions reached in this measure since a duration was first rounded. */
  private visited: { readonly countedWholes: number; readonly position: Fraction }[] = [];
  private hasRoundedDuration = false;

  startMeasure(): void {
    this.position = ZERO;
    this.countedWholes = 0;
    if (this.hasRoundedDuration) this.visited = [];
    this.hasRoundedDuration = false;
  }

  convertToLength(duration: number): Fraction {
    const divisionsPerWhole = this.divisions * QUARTERS_PER_WHOLE;
    if (!(
      Math.abs(duration) <= divisionsPerWhole * MAX_DURATION_WHOLES &&
      divisionsPerWhole < MAX_DIVISIONS_PER_WHOLE
    )) {
      throw createDamageError(`duration ${duration} at ${this.divisions} divisions is out of range`);
    }
    if (Number.isInteger(duration) && Number.isInteger(divisionsPerWhole)) {
      return createFraction(duration, divisionsPerWhole);
    }
    return createFraction(Math.round(duration * DECIMAL_SCALE), Math.ceil(divisionsPerWhole * DECIMAL_SCALE));
  }

  /** Returns the length of the note value when `duration` is absent or only rounds it, otherwise that of `duration`. */
  getNoteLength({ duration, notated, ratio }: NoteItem): Fraction {
    const notatedLength = notated?.length;
    if (!notatedLength) return this.convertToLength(duration);
    const divisionsPerWhole = this.divisions * QUARTERS_PER_WHOLE;
    const notatedDuration = (notatedLength.numerator * divisionsPerWhole) / notatedLength.denominator;
    const error = Math.abs(duration - notatedDuration);
    if (error === 0 || duration === 0) return notatedLength;
    const tolerance = Math.min(
      notatedDuration * ROUNDING_TOLERANCE_RATIO,
      divisionsPerWhole * ROUNDING_TOLERANCE_WHOLES,
    );
    if (error > tolerance && !(ratio && error < 1)) return this.convertToLength(duration);
    this.hasRoundedDuration = true;
    return notatedLength;
  }

  advance(duration: number, length: Fraction): void {
    this.countedWholes += duration / this.divisions / QUARTERS_PER_WHOLE;
    this.position = addFractions(this.position, length);
    if (this.hasRoundedDuration)
      this.visited.push({ countedWholes: this.countedWholes, position: this.position });
  }

  /** Applies a backup or a forward. */
  move(duration: number): void {
    // Some programs return to the barline with an arbitrarily large backup.
    if (-duration > (this.countedWholes + 1) * this.divisions * QUARTERS_PER_WHOLE) {
      this.position = ZERO;
      this.countedWholes = 0;
      return;
    }
    const position = addFractions(this.position, this.convertToLength(duration));
    this.countedWholes = Math.max(0, this.countedWholes + duration / this.divisions / QUARTERS_PER_WHOLE);
    if (this.hasRoundedDuration) this.position = this.findExactPosition();
    else this.position = position.numerator < 0 ? ZERO : position;
  }

  private findExactPosition(): Fraction {
    const { countedWholes } = this;
    const isNear = (wholes: number, tolerance: number) => Math.abs(wholes - countedWholes) < tolerance;
    if (isNear(0, ROUNDING_TOLERANCE_WHOLES)) return ZERO;
    const match =
      this.visited.find((visit) => isNear(visit.countedWholes, FLOATING_POINT_TOLERANCE)) ??
      this.visited.find((visit) => isNear(convertToNumber(visit.position), ROUNDING_TOLERANCE_WHOLES / 2));
    return match?.position ?? createFraction(Math.round(countedWholes * GRID_DENOMINATOR), GRID_DENOMINATOR);
  }
}
