import { createArpeggio } from '../figures/arpeggio';
import { isArpeggiated } from '../measure/arpeggios';
import type { PartCanvas } from './partCanvas';
import { createShape } from './shape';
import type { PlacedChord } from './types';

const OVERHANG_SPACES = 0.7;

function getLineX({ columnX, layout }: PlacedChord): number {
  return columnX + layout.arpeggioX;
}

/** Returns the extent of a line beside `chord`, on the staff of the chord. */
function getLineYs({ layout: { notes } }: PlacedChord): [top: number, bottom: number] {
  return [notes[notes.length - 1].y - OVERHANG_SPACES, notes[0].y + OVERHANG_SPACES];
}

/** Draws one line for `chord` and those of `chords` that are rolled with it, when `chord` is the first. */
export function drawArpeggio(part: PartCanvas, chord: PlacedChord, chords: readonly PlacedChord[]): void {
  const { layout, canvas, address } = chord;
  const { arpeggio } = layout.source;
  if (!arpeggio || layout.rest) return;
  const x = getLineX(chord);
  const joined = chords.filter(
    (other) =>
      isArpeggiated(other.layout) &&
      getLineX(other) === x &&
      (other.canvas === canvas || other.layout.source.arpeggio === arpeggio),
  );
  if (joined[0] !== chord) return;
  const ys = joined.flatMap((other) =>
    getLineYs(other).map((y) => y + part.getStaffOffset(other.layout.staffIndex, layout.staffIndex)),
  );
  const top = Math.min(...ys);
  const figure = createArpeggio(Math.max(...ys) - top, arpeggio);
  const left = x + figure.left;
  const right = x + figure.right;
  if (joined.every((other) => other.canvas === canvas)) {
    canvas.add('articulation', figure, x, top, address);
    return;
  }
  // Reserving the whole line would push apart the staves that it joins.
  canvas.shapes.push(createShape('articulation', figure, x, top, address));
  for (const other of joined) other.canvas.reserve(left, right, ...getLineYs(other));
  part.addCrossing(
    joined.map((other) => other.layout),
    left,
    right,
  );
}
