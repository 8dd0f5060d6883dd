import { deleteMeasures } from '@/src/editing/commands/measures';
import { addPart, removePart, setPartVolume } from '@/src/editing/commands/parts';
import { createCursor } from '@/src/editing/selection';
import { buildScore } from '@/src/score/buildScore';
import { openTestEditor } from '@/testing/editing/openTestEditor';
import { createKeyInput, formatPaddedMusic, getAddress } from '@/testing/editing/testEditor';

import { MAX_UNDO_STEP_COUNT } from '../commandActions';

const C4 = createKeyInput('C4');
const E4 = createKeyInput('E4');

function openMusic(music: string) {
  return openTestEditor(buildScore([{ instrument: 'flute', staves: [music] }]));
}

describe('opening and closing', () => {
  it('reports a score that does not exist', async () => {
    const { editor, getState } = await openMusic('');
    await editor.openScore('missing');
    expect(getState()).toMatchObject({ status: 'notFound', score: null });
  });

  it('stores the edits on close', async () => {
    const { editor, stores, getEditState } = await openMusic('');
    const { id } = getEditState().score;
    editor.enterNotes([C4]);
    await editor.closeScore();
    expect(formatPaddedMusic(await stores.library.getState().readScore(id))).toBe('C4/4 r/4 r/2');
  });

  it('clears the undo steps on close', async () => {
    const { editor, getEditState, getState } = await openMusic('');
    editor.enterNotes([C4]);
    await editor.openScore(getEditState().score.id);
    expect(getState()).toMatchObject({ status: 'ready', undoSteps: [] });
  });

  it('stays closed when the score arrives after closing', async () => {
    const { editor, getEditState, getState } = await openMusic('');
    await Promise.all([editor.openScore(getEditState().score.id), editor.closeScore()]);
    expect(getState().status).toBe('closed');
  });

  it('hands playback each new score, and null on close', async () => {
    const { editor, stores, getEditState } = await openMusic('');
    const setScore = jest.fn();
    stores.playback.setState({ setScore });
    editor.enterNotes([C4]);
    const { score } = getEditState();
    await editor.closeScore();
    expect(setScore.mock.calls).toEqual([[score], [null]]);
  });

  it('shows a restored version and drops the undo steps', async () => {
    const { editor, stores, getEditState, getMusic, getState } = await openMusic('');
    const { id } = getEditState().score;
    const [version] = await stores.history.getState().listVersions(id);
    editor.enterNotes([C4]);
    await stores.history.getState().restoreVersion(id, version.id);
    expect([getMusic(), getState().undoSteps]).toEqual(['r/1', []]);
  });

  it('reports a score that is deleted while open', async () => {
    const { stores, getEditState, getState } = await openMusic('');
    await stores.library.getState().deleteScore(getEditState().score.id);
    expect(getState().status).toBe('notFound');
  });
});

describe('undo', () => {
  it('keeps the last 200 steps', async () => {
    const { editor, getMusic } = await openMusic('');
    for (let count = 0; count <= MAX_UNDO_STEP_COUNT; count++) editor.enterNotes([C4]);
    for (let count = 0; count <= MAX_UNDO_STEP_COUNT; count++) editor.undo();
    expect(getMusic()).toBe('C4/4 r/4 r/2');
  });

  it('continues entry where the undone note was', async () => {
    const { editor, getMusic } = await openMusic('');
    editor.enterNotes([C4]);
    editor.enterNotes([C4]);
    editor.undo();
    editor.enterNotes([E4]);
    expect(getMusic()).toBe('C4/4 E4/4 r/2');
  });

  it('drops the redo steps on a new edit', async () => {
    const { editor, getState } = await openMusic('');
    editor.enterNotes([C4]);
    editor.undo();
    editor.enterRest();
    expect(getState().redoSteps).toEqual([]);
  });

  it('counts each slider drag as one step', async () => {
    const { editor, getEditState } = await openMusic('');
    const partId = getEditState().score.parts[0].id;
    for (const volumes of [
      [0.7, 0.6],
      [0.5, 0.4],
    ]) {
      for (const volume of volumes) editor.runGestureCommand('volume', setPartVolume, partId, volume);
      editor.endGesture();
    }
    editor.undo();
    expect(getEditState().score.parts[0].volume).toBe(0.6);
  });

  it('counts the fingers of one chord as one step', async () => {
    const { editor, getMusic, getState } = await openMusic('');
    editor.enterNotes([C4, E4]);
    expect([getMusic(), getState().undoSteps.length]).toEqual(['C4+E4/4 r/4 r/2', 1]);
  });

  it('shows a refusal and adds no step', async () => {
    const { editor, getState } = await openMusic('');
    editor.runCommand(deleteMeasures);
    expect(getState()).toMatchObject({
      undoSteps: [],
      message: { text: 'A score needs at least one measure' },
    });
  });
});

describe('durations', () => {
  it('sets only the next note after entry', async () => {
    const { editor, getMusic } = await openMusic('');
    editor.enterNotes([C4]);
    editor.chooseDuration('half');
    editor.cycleDots();
    editor.enterNotes([E4]);
    expect(getMusic()).toBe('C4/4 E4/2.');
  });

  it('changes a tapped note', async () => {
    const { editor, getMusic } = await openMusic('C4/1');
    editor.chooseDuration('half');
    expect(getMusic()).toBe('C4/2 r/2');
  });

  it('keeps the following notes through a full cycle of dots', async () => {
    const { editor, getMusic } = await openMusic('C4/4 D4/8 E4 F4/2');
    for (let count = 0; count < 3; count++) editor.cycleDots();
    expect(getMusic()).toBe('C4/4 D4/8 E4/8 F4/2');
  });

  it('leaves no piece behind when a note that was lengthened past the barline is shortened', async () => {
    const { editor, getEditState, getMusic } = await openMusic('C4/2. D4/4|E4/1');
    editor.select(createCursor(getAddress(getEditState().score, 0, '3/4')));
    editor.chooseDuration('half');
    editor.chooseDuration('eighth');
    expect(getMusic()).toBe('C4/2. D4/8 r/8 | E4/1');
  });

  it('replaces a tapped note at its own duration', async () => {
    const { editor, getEditState, getMusic } = await openMusic('C4/4 D4/2.');
    editor.select(createCursor(getAddress(getEditState().score, 0, '1/4')));
    editor.enterNotes([E4]);
    expect(getMusic()).toBe('C4/4 E4/2.');
  });
});

describe('text entry', () => {
  it('resumes note entry after lyrics for the notes just entered', async () => {
    const { editor, getMusic } = await openMusic('');
    for (const key of [C4, C4]) editor.enterNotes([key]);
    editor.startTextEntry({ kind: 'lyric', verse: 1 });
    editor.changeTextEntry({ text: 'la la' });
    editor.finishTextEntry();
    editor.enterNotes([E4]);
    expect(getMusic()).toBe('C4/4 C4/4 E4/4 r/4');
  });

  it.each([
    ['la ', 'la. ', 'la  '],
    ['A-', 'A—', 'A--'],
  ])('undoes the keyboard\'s replacement of a doubled key after "%s"', async (typed, replaced, expected) => {
    const { editor, getState } = await openMusic('C4/4 D4 E4 F4');
    editor.startTextEntry({ kind: 'lyric', verse: 1 });
    for (const text of [typed, replaced]) editor.changeTextEntry({ text });
    expect(getState().textEntry?.text).toBe(expected);
  });
});

describe('view', () => {
  async function openCelloView() {
    const context = await openMusic('');
    context.editor.runCommand(addPart, { instrument: 'cello' });
    const celloId = context.getEditState().score.parts[1].id;
    context.editor.setView({ partId: celloId });
    return { ...context, celloId };
  }

  it('moves the cursor into the viewed part', async () => {
    const { getEditState, celloId } = await openCelloView();
    expect(getEditState().selection.address.partId).toBe(celloId);
  });

  it('returns to the full score when the viewed part is removed', async () => {
    const { editor, getState, celloId } = await openCelloView();
    editor.runCommand(removePart, celloId);
    expect(getState().view.partId).toBeNull();
  });
});

describe('clipboard', () => {
  it('moves a note by cut and paste', async () => {
    const { editor, getEditState, getMusic } = await openMusic('C4/1|');
    editor.cut();
    editor.select(createCursor(getAddress(getEditState().score, 1)));
    editor.paste();
    expect(getMusic()).toBe('r/1 | C4/1');
  });

  it('cuts nothing that it could not copy', async () => {
    const { editor, getState } = await openMusic('3:2[ C4/2 D4 E4 ]');
    editor.cut();
    expect(getState()).toMatchObject({ undoSteps: [], clipboard: null });
  });
});
