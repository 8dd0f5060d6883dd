import { Button } from '@/src/components/controls/Button';
import { OutcomeView } from '@/src/components/controls/OutcomeView';
import { ProgressView } from '@/src/components/controls/ProgressView';
import { useStores } from '@/src/hooks/useAppContext';
import type { ImportStep } from '@/src/stores/importStore';

export interface ImportStepViewProps {
  step: ImportStep;
}

/** The steps between choosing a file and the result. */
export function ImportStepView({ step }: ImportStepViewProps) {
  const { pickFile, resolveDuplicate, retrySaving, reset } = useStores().importing.getState();
  switch (step.status) {
    case 'reading':
      return (
        <ProgressView label={`Reading ${step.fileName}`} progress={step.progress}>
          <Button label="Cancel" variant="secondary" onPress={reset} />
        </ProgressView>
      );
    case 'duplicate':
      return (
        <OutcomeView
          icon="copy"
          title="You already have this score"
          message={`“${step.title}” is in your Library. If you replace it, Version History keeps what you have now.`}
        >
          <Button label="Keep both" onPress={() => void resolveDuplicate('keepBoth')} />
          <Button label="Replace" variant="secondary" onPress={() => void resolveDuplicate('replace')} />
          <Button label="Cancel" variant="text" onPress={reset} />
        </OutcomeView>
      );
    case 'unreadable':
      return (
        <OutcomeView icon="warning" title="This file could not be read" message={step.message}>
          <Button label="Choose another file" onPress={() => void pickFile()} />
          <Button label="Back" variant="text" onPress={reset} />
        </OutcomeView>
      );
    case 'unsaved':
      return (
        <OutcomeView icon="warning" title="The score was not added" message={step.message}>
          <Button label="Try again" onPress={() => void retrySaving()} />
          <Button label="Cancel" variant="text" onPress={reset} />
        </OutcomeView>
      );
    default:
      return (
        <ProgressView
          label="Adding to your Library"
          progress={step.status === 'saving' ? step.progress : undefined}
        />
      );
  }
}
