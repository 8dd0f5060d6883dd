import { AppText } from './AppText';

export interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps) {
  if (message === undefined) return null;
  return (
    <AppText variant="detail" color="danger" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}
