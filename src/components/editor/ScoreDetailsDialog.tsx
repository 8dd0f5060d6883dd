import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { Button } from '@/src/components/controls/Button';
import type { ScoreDetails } from '@/src/editing/commands/details';
import { composerSchema, tempoSchema, titleSchema } from '@/src/score/fieldSchemas';

import { DialogTextField } from './DialogTextField';

const detailsSchema = z.object({ title: titleSchema, composer: composerSchema, tempoBpm: tempoSchema });

const FIELDS = [
  { name: 'title', label: 'Title', keyboardType: 'default' },
  { name: 'composer', label: 'Composer', keyboardType: 'default' },
  { name: 'tempoBpm', label: 'Tempo (BPM)', keyboardType: 'number-pad' },
] as const;

export interface ScoreDetailsDialogProps {
  details: ScoreDetails;
  onSubmit: (details: ScoreDetails) => void;
  onCancel: () => void;
}

export function ScoreDetailsDialog({ details, onSubmit, onCancel }: ScoreDetailsDialogProps) {
  const defaultValues = { ...details, tempoBpm: String(details.tempoBpm) };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues,
  });
  const { isDirty } = formState;
  const submitDetails = () => void handleSubmit((values) => onSubmit(values))();
  return (
    <AppDialog
      title="Title, composer and tempo"
      // A stray tap outside the dialog must not discard typed text.
      onDismiss={() => !isDirty && onCancel()}
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button label="Save" onPress={submitDetails} />
        </>
      }
    >
      {FIELDS.map((field) => (
        <DialogTextField key={field.name} {...field} control={control} onSubmitEditing={submitDetails} />
      ))}
    </AppDialog>
  );
}
