import fc from 'fast-check';

import { describeSelection } from '@/src/editing/announcement';
import { createStartCursor } from '@/src/editing/selection';
import { getValidSelection } from '@/src/editing/validSelection';
import { decodeScoreFile, encodeScoreFile } from '@/src/formats/native/scoreFile';
import { buildScore } from '@/src/score/buildScore';
import { createFraction } from '@/src/score/fraction';
import { findInvariantViolations } from '@/src/score/invariants';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import { completeTask } from '@/src/score/task';
import type { Score } from '@/src/score/types';
import { arbitraryScore } from '@/testing/arbitraryScore';
import { arbitraryEdit, createRandomCommand, type RandomEdit } from '@/testing/editing/arbitraryEdit';
import { openTestEditor } from '@/testing/editing/openTestEditor';

const STARTING_SCORES = [
  buildScore([{ instrument: 'flute', staves: ['|'] }]),
  buildScore([{ instrument: 'piano', staves: ['G4/4|3:2[ C4/8 D4 E4 ] F4~/2.|F4/1|', '|C3/2 r & G2/4'] }], {
    pickupLength: createFraction(1, 4),
  }),
  buildScore(
    [
      { instrument: 'guitar', hasLinkedTab: true, staves: ['C4/4. D4~|D4/2.||'] },
      { instrument: 'drums', staves: ['kick/8 snare'] },
      { instrument: 'hornF', staves: [''] },
    ],
    { timeSignature: { numerator: 6, denominator: 8 } },
  ),
];

const arbitraryStart = fc.oneof(fc.constantFrom(...STARTING_SCORES), arbitraryScore);
const arbitraryEdits = fc.array(arbitraryEdit, { maxLength: 60, size: 'max' });

let context: Awaited<ReturnType<typeof openTestEditor>>;

beforeAll(async () => {
  context = await openTestEditor(STARTING_SCORES[0]);
});

function startFrom(score: Score): Score {
  context.editor.replaceScore({ ...score, id: STARTING_SCORES[0].id });
  context.editor.select(createStartCursor(score, FULL_SCORE_VIEW));
  return context.getEditState().score;
}

function runEdit(edit: RandomEdit) {
  context.editor.runCommand(createRandomCommand(edit));
  return context.getEditState();
}

it('holds the invariants after every edit', () => {
  fc.assert(
    fc.property(arbitraryStart, arbitraryEdits, (start, edits) => {
      startFrom(start);
      for (const edit of edits) expect(findInvariantViolations(runEdit(edit).score)).toEqual([]);
    }),
  );
});

it('makes only scores that a score file returns unchanged', () => {
  fc.assert(
    fc.property(arbitraryStart, arbitraryEdits, (start, edits) => {
      startFrom(start);
      edits.forEach(runEdit);
      const { score } = context.getEditState();
      expect(completeTask(decodeScoreFile(completeTask(encodeScoreFile(score))))).toStrictEqual(score);
    }),
  );
});

it('keeps the selection valid', () => {
  fc.assert(
    fc.property(arbitraryStart, arbitraryEdits, (start, edits) => {
      startFrom(start);
      for (const { score, selection } of edits.map(runEdit)) {
        expect(getValidSelection(score, context.getState().view, selection)).toEqual(selection);
        expect(describeSelection(score, selection, false)).not.toMatch(/undefined|NaN/);
      }
    }),
  );
});

it('restores each earlier score exactly on undo and each later one on redo', () => {
  fc.assert(
    fc.property(arbitraryStart, arbitraryEdits, (start, edits) => {
      // Text, so that a command that mutated an earlier score would show.
      const history = [JSON.stringify(startFrom(start))];
      for (const edit of edits) {
        const { score } = context.getEditState();
        if (runEdit(edit).score !== score) history.push(JSON.stringify(context.getEditState().score));
      }
      for (const expected of history.slice(0, -1).reverse()) {
        context.editor.undo();
        expect(JSON.stringify(context.getEditState().score)).toBe(expected);
      }
      for (const expected of history.slice(1)) {
        context.editor.redo();
        expect(JSON.stringify(context.getEditState().score)).toBe(expected);
      }
    }),
  );
});
