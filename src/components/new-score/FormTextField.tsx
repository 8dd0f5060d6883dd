import { useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/src/components/controls/TextField';
import type { NewScoreFields } from '@/src/data/newScoreForm';

export interface FormTextFieldProps extends TextFieldProps {
  name: 'title' | 'composer' | 'tempoBpm' | 'measureCount';
}

export function FormTextField({ name, ...props }: FormTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<NewScoreFields, typeof name>({ name });
  return (
    <TextField
      returnKeyType="done"
      {...props}
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
