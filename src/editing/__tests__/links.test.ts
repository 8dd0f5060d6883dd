import { editMusic } from '@/testing/editing/testEditor';

import { deleteSelection } from '../commands/deletion';
import { resizeSpanner, toggleLine } from '../commands/lines';
import { deleteMeasures } from '../commands/measures';
import { SLUR_INSTEAD_MESSAGE, toggleSlur, toggleTie } from '../commands/ties';

describe('ties', () => {
  it('ties notes of equal sound', () => {
    expect(editMusic('F#4/2 Gb4').run(toggleTie).getMusic()).toBe('F#4~/2 Gb4/2');
  });

  it('unties on a second tap', () => {
    expect(editMusic('C4~/2 C4').run(toggleTie).getMusic()).toBe('C4/2 C4/2');
  });

  it('slurs unequal notes and reports it', () => {
    const editor = editMusic('C4/2 D4').run(toggleTie);
    expect(editor.listSpannerEnds()).toEqual(['slur start 0:0/1', 'slur end 0:1/2']);
    expect(editor.message).toBe(SLUR_INSTEAD_MESSAGE);
  });

  it('ties to a note that is entered afterwards', () => {
    expect(editMusic('').enter('C4/1').run(toggleTie).enter('C4/1').getMusic()).toBe('C4~/1 | C4/1');
  });

  it('turns a pending tie into a slur when the next note differs', () => {
    const editor = editMusic('').enter('C4/2').run(toggleTie).enter('D4/2');
    expect(editor.listSpannerEnds()).toEqual(['slur start 0:0/1', 'slur end 0:1/2']);
  });

  it('cancels a pending tie on a second tap', () => {
    expect(editMusic('').enter('C4/2').run(toggleTie).run(toggleTie).enter('C4/2').getMusic()).toBe(
      'C4/2 C4/2',
    );
  });

  it('ties one selected note of a chord', () => {
    expect(editMusic('C4+E4/2 C4+E4').tap(0, '0/1', { noteIndex: 1 }).run(toggleTie).getMusic()).toBe(
      'C4+E4~/2 C4+E4/2',
    );
  });

  it('ties the equal notes inside a range', () => {
    expect(editMusic('C4/4 C4 C4 C4').extendTo(0, '1/2').run(toggleTie).getMusic()).toBe(
      'C4~/4 C4~/4 C4/4 C4/4',
    );
  });
});

describe('slurs', () => {
  const slurFourNotes = () => editMusic('C4/4 D4 E4 F4').extendTo(0, '3/4').run(toggleSlur);

  it('joins the first and last note of a range', () => {
    expect(slurFourNotes().listSpannerEnds()).toEqual(['slur start 0:0/1', 'slur end 0:3/4']);
  });

  it('is removed by a second tap', () => {
    expect(slurFourNotes().run(toggleSlur).listSpannerEnds()).toEqual([]);
  });

  it('moves an end inward when its note is deleted', () => {
    expect(slurFourNotes().tap(0, '3/4').run(deleteSelection).listSpannerEnds()).toEqual([
      'slur start 0:0/1',
      'slur end 0:1/2',
    ]);
  });

  it('disappears when one note remains', () => {
    expect(editMusic('C4/2 D4').run(toggleSlur).run(deleteSelection).listSpannerEnds()).toEqual([]);
  });

  it('grows by one note', () => {
    const editor = editMusic('C4/2 D4|E4/1').run(toggleSlur).run(resizeSpanner, 1);
    expect(editor.listSpannerEnds()).toEqual(['slur start 0:0/1', 'slur end 1:0/1']);
  });
});

describe('lines', () => {
  it('runs from a single note to the end of its measure', () => {
    expect(editMusic('C4/2 D4').tap(0, '1/2').run(toggleLine, '8va').listSpannerEnds()).toEqual([
      '8va start 0:1/2',
      '8va end 0:1/1',
    ]);
  });

  it('replaces the opposite hairpin', () => {
    const editor = editMusic('C4/1').run(toggleLine, 'crescendo').run(toggleLine, 'diminuendo');
    expect(editor.listSpannerEnds()).toEqual(['diminuendo start 0:0/1', 'diminuendo end 0:1/1']);
  });

  it('puts a pedal line under the lowest staff', () => {
    const editor = editMusic('C4/1', {}, 'piano').run(toggleLine, 'pedal');
    expect(editor.listSpannerEnds({ staffIndex: 1 })).toEqual(['pedal start 0:0/1', 'pedal end 0:1/1']);
  });

  it('shrinks by one note', () => {
    const editor = editMusic('C4/2 D4').run(toggleLine, 'crescendo').run(resizeSpanner, -1);
    expect(editor.listSpannerEnds()).toEqual(['crescendo start 0:0/1', 'crescendo end 0:1/2']);
  });

  it('ends before a deleted measure that held its end', () => {
    const editor = editMusic('C4/1|D4/1|E4/1')
      .extendTo(1)
      .run(toggleLine, 'crescendo')
      .tap(1)
      .run(deleteMeasures);
    expect(editor.listSpannerEnds()).toEqual(['crescendo start 0:0/1', 'crescendo end 0:1/1']);
  });
});
