import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/src/components/controls/TextField';

export interface DialogTextFieldProps<Fields extends FieldValues, Values> extends TextFieldProps {
  /** A prop, because a dialog renders in a portal, outside any `FormProvider`. */
  control: Control<Fields, unknown, Values>;
  name: FieldPathByValue<Fields, string>;
}

export function DialogTextField<Fields extends FieldValues, Values>({
  control,
  name,
  ...props
}: DialogTextFieldProps<Fields, Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      returnKeyType="done"
      onChangeText={field.onChange}
    />
  );
}
