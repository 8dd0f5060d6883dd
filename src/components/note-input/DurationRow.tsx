import { describeDuration } from '@/src/editing/announcement';
import type { MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import type { DurationBase } from '@/src/score/types';

import { ControlCell, ControlRow } from './ControlGrid';

const DURATION_GLYPHS: readonly { base: DurationBase; note: MusicGlyphName }[] = [
  { base: 'whole', note: 'noteWhole' },
  { base: 'half', note: 'noteHalfUp' },
  { base: 'quarter', note: 'noteQuarterUp' },
  { base: 'eighth', note: 'note8thUp' },
  { base: '16th', note: 'note16thUp' },
  { base: '32nd', note: 'note32ndUp' },
  { base: '64th', note: 'note64thUp' },
];
const NOTE_STAFF_SPACE = 6.5;

function getNoteLabel(base: DurationBase): string {
  const name = describeDuration({ base, dots: 0 });
  return `${name[0].toUpperCase()}${name.slice(1)} note`;
}

export function DurationRow() {
  const { chooseDuration, cycleDots, enterRest } = useStores().editor.getState();
  const duration = useStoreValue('editor', (state) => state.duration);
  return (
    <ControlRow label="Durations">
      {DURATION_GLYPHS.map(({ base, note }) => (
        <ControlCell
          key={base}
          role="radio"
          label={getNoteLabel(base)}
          glyphs={[note]}
          staffSpace={NOTE_STAFF_SPACE}
          isSelected={duration.base === base}
          onPress={() => chooseDuration(base)}
        />
      ))}
      <ControlCell
        label={duration.dots === 2 ? 'Double dot' : 'Dot'}
        hint="Steps through one dot, two dots and none"
        caption="Dot"
        glyphs={duration.dots === 2 ? ['augmentationDot', 'augmentationDot'] : ['augmentationDot']}
        staffSpace={12}
        isSelected={duration.dots > 0}
        onPress={cycleDots}
      />
      <ControlCell
        label="Rest"
        hint={`Enters a ${describeDuration(duration)} rest`}
        caption="Rest"
        glyphs={['restQuarter']}
        staffSpace={6.5}
        onPress={enterRest}
      />
    </ControlRow>
  );
}
