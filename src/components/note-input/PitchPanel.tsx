import { StyleSheet, View } from 'react-native';

import type { Command } from '@/src/editing/command';
import { selectNextChordNote } from '@/src/editing/commands/navigation';
import {
  movePitch,
  moveToString,
  respellNotes,
  setAccidental,
  type PitchUnit,
} from '@/src/editing/commands/pitch';
import { findSelectedNote } from '@/src/editing/selectedEvents';
import type { MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import { useAudition } from '@/src/hooks/useAudition';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useEditValue } from '@/src/hooks/useEditValue';
import { getPart } from '@/src/score/parts';
import { sizes } from '@/src/theme';
import type { IconName } from '@/src/theme/icons';

import { ControlCell, ControlRow } from './ControlGrid';

const MOVES: readonly { unit: PitchUnit; name: string; upIcon: IconName; downIcon: IconName }[] = [
  { unit: 'semitone', name: 'Semitone', upIcon: 'chevronUp', downIcon: 'chevronDown' },
  { unit: 'step', name: 'Step', upIcon: 'arrowUp', downIcon: 'arrowDown' },
  { unit: 'octave', name: 'Octave', upIcon: 'doubleChevronUp', downIcon: 'doubleChevronDown' },
];

const ACCIDENTALS: readonly { alter: number; label: string; glyph: MusicGlyphName }[] = [
  { alter: -2, label: 'Double flat', glyph: 'accidentalDoubleFlat' },
  { alter: -1, label: 'Flat', glyph: 'accidentalFlat' },
  { alter: 0, label: 'Natural', glyph: 'accidentalNatural' },
  { alter: 1, label: 'Sharp', glyph: 'accidentalSharp' },
  { alter: 2, label: 'Double sharp', glyph: 'accidentalDoubleSharp' },
];

const ROW_COUNT = 3;

export interface PitchPanelProps {
  height: number;
}

/** Corrects the pitch and spelling of the selected notes, and sounds the result. */
export function PitchPanel({ height }: PitchPanelProps) {
  const { runCommand } = useStores().editor.getState();
  const auditionSelection = useAudition();
  const isConcertPitch = useStoreValue('editor', (state) => state.view.isConcertPitch);
  const hasStrings = useEditValue(
    ({ score, selection }) => getPart(score, selection.address.partId).staffType === 'tabLinked',
  );
  const isChord = useEditValue(
    ({ score, selection }) => (findSelectedNote(score, selection)?.event.notes.length ?? 0) > 1,
  );

  function runAndAudition<Arguments extends unknown[]>(
    command: Command<Arguments>,
    ...commandArguments: Arguments
  ) {
    if (runCommand(command, ...commandArguments)) auditionSelection();
  }

  const renderMoves = (direction: 1 | -1) => {
    const directionName = direction > 0 ? 'up' : 'down';
    return (
      <ControlRow label={`Move ${directionName}`}>
        {MOVES.map(({ unit, name, upIcon, downIcon }) => (
          <ControlCell
            key={unit}
            label={`${name} ${directionName}`}
            caption={name}
            icon={direction > 0 ? upIcon : downIcon}
            onPress={() => runAndAudition(movePitch, unit, direction)}
          />
        ))}
        {hasStrings && (
          <ControlCell
            label={`String ${directionName}`}
            hint="Plays the same pitch on another string"
            caption="String"
            icon={direction > 0 ? 'arrowUp' : 'arrowDown'}
            onPress={() => runCommand(moveToString, direction > 0 ? -1 : 1)}
          />
        )}
      </ControlRow>
    );
  };

  const isStacked = height >= ROW_COUNT * sizes.touchTarget;
  return (
    <View style={[styles.panel, !isStacked && styles.sideBySide]}>
      <View style={isStacked ? styles.stackedMoves : styles.panel}>
        {renderMoves(1)}
        {renderMoves(-1)}
      </View>
      <ControlRow label="Spelling">
        {ACCIDENTALS.map(({ alter, label, glyph }) => (
          <ControlCell
            key={alter}
            label={label}
            glyphs={[glyph]}
            staffSpace={9}
            onPress={() => runAndAudition(setAccidental, alter, isConcertPitch)}
          />
        ))}
        <ControlCell
          label="Respell"
          hint="Switches between spellings such as F sharp and G flat"
          caption="Respell"
          icon="retry"
          onPress={() => runCommand(respellNotes, isConcertPitch)}
        />
        <ControlCell
          label="Next note in chord"
          caption="In chord"
          icon="chord"
          isDisabled={!isChord}
          onPress={() => runAndAudition(selectNextChordNote)}
        />
      </ControlRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  stackedMoves: { flex: ROW_COUNT - 1 },
});
