import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { ZodType } from 'zod';

import { AppDialog } from './AppDialog';
import { Button } from './Button';
import { TextField } from './TextField';

export interface TextPromptDialogProps<Value> extends Pick<TextInputProps, 'keyboardType' | 'placeholder'> {
  title: string;
  label: string;
  initialText: string;
  /** Parses the text. Its first error message is shown at the field. */
  schema: ZodType<Value, string>;
  submitLabel: string;
  onSubmit: (value: Value) => void;
  onCancel: () => void;
}

export function TextPromptDialog<Value>({
  title,
  initialText,
  schema,
  submitLabel,
  onSubmit,
  onCancel,
  ...fieldProps
}: TextPromptDialogProps<Value>) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const submitText = () => {
    const result = schema.safeParse(text);
    if (result.success) onSubmit(result.data);
    else setError(result.error.issues[0].message);
  };
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button label={submitLabel} onPress={submitText} />
        </>
      }
    >
      {/* Uncontrolled: a portal renders its content late, which would move the caret while typing. */}
      <TextField
        {...fieldProps}
        defaultValue={initialText}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </AppDialog>
  );
}
