import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from './controls/Button';
import { StatusView } from './controls/StatusView';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <StatusView icon="warning" title="Something went wrong">
      <Button label="Try again" onPress={retry} />
    </StatusView>
  );
}
