import { TextPromptDialog } from '@/src/components/controls/TextPromptDialog';
import type { Command } from '@/src/editing/command';
import { setScoreDetails } from '@/src/editing/commands/details';
import { selectMeasure } from '@/src/editing/commands/navigation';
import { transposeScore, transposeSelection } from '@/src/editing/commands/transpose';
import { createMeasureRange, getSelectedMeasures, listStaves } from '@/src/editing/selection';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { createIntegerTextSchema } from '@/src/score/fieldSchemas';
import { getMeasureNumber } from '@/src/score/measure';
import { getOpeningTempoBpm } from '@/src/score/tempo';

import { ScoreDetailsDialog } from './ScoreDetailsDialog';
import { SelectMeasuresDialog } from './SelectMeasuresDialog';
import { TransposeDialog } from './TransposeDialog';

export type CommandDialogName =
  'details' | 'goToMeasure' | 'selectMeasures' | 'transposeScore' | 'transposeSelection';

export interface CommandDialogProps {
  name: CommandDialogName;
  onClose: () => void;
}

/** Asks for the arguments of a command and runs it. */
export function CommandDialog({ name, onClose }: CommandDialogProps) {
  const { runCommand, select } = useStores().editor.getState();
  const score = useStoreValue('editor', (state) => state.score);
  const selection = useStoreValue('editor', (state) => state.selection);
  const viewPartId = useStoreValue('editor', (state) => state.view.partId);
  if (!score || !selection) return null;

  function createSubmitHandler<Value>(command: Command<[Value]>) {
    return (value: Value) => {
      onClose();
      runCommand(command, value);
    };
  }

  switch (name) {
    case 'details': {
      const details = { title: score.title, composer: score.composer, tempoBpm: getOpeningTempoBpm(score) };
      return (
        <ScoreDetailsDialog
          details={details}
          onSubmit={createSubmitHandler(setScoreDetails)}
          onCancel={onClose}
        />
      );
    }
    case 'goToMeasure': {
      const firstNumber = getMeasureNumber(score, 0);
      const lastNumber = getMeasureNumber(score, score.measures.length - 1);
      return (
        <TextPromptDialog
          title="Go to measure"
          label="Measure number"
          initialText=""
          placeholder={`${firstNumber} to ${lastNumber}`}
          keyboardType="number-pad"
          schema={createIntegerTextSchema(firstNumber, lastNumber)}
          submitLabel="Go"
          onSubmit={createSubmitHandler(selectMeasure)}
          onCancel={onClose}
        />
      );
    }
    case 'selectMeasures':
      return (
        <SelectMeasuresDialog
          score={score}
          initialRange={getSelectedMeasures(selection)}
          hasOtherParts={viewPartId === null && score.parts.length > 1}
          onSubmit={(range, areAllPartsSelected) => {
            onClose();
            select(
              createMeasureRange(
                score,
                range,
                listStaves(score, areAllPartsSelected ? null : selection.address.partId),
              ),
            );
          }}
          onCancel={onClose}
        />
      );
    case 'transposeScore':
      return (
        <TransposeDialog
          title="Transpose score"
          openingKey={score.measures[0].key}
          onSubmit={createSubmitHandler(transposeScore)}
          onCancel={onClose}
        />
      );
    case 'transposeSelection':
      return (
        <TransposeDialog
          title="Transpose selection"
          onSubmit={createSubmitHandler(transposeSelection)}
          onCancel={onClose}
        />
      );
  }
}
