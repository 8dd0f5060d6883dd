import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/src/components/controls/Button';
import { StatusView } from '@/src/components/controls/StatusView';
import { AppContext, type AppContextValue } from '@/src/hooks/useAppContext';
import { colors } from '@/src/theme';

export interface ScoreErrorBoundaryProps {
  /** Drawing is tried again when this changes, as after an undo. */
  resetKey: unknown;
  children: ReactNode;
}

/** Keeps the screen around the score usable, and its edits saved, when drawing fails. */
export class ScoreErrorBoundary extends Component<ScoreErrorBoundaryProps, { hasFailed: boolean }> {
  static override contextType = AppContext;
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error) {
    (this.context as AppContextValue).services.crashReporter.reportError(error);
  }

  override componentDidUpdate(previousProps: ScoreErrorBoundaryProps, previousState: { hasFailed: boolean }) {
    if (previousState.hasFailed && previousProps.resetKey !== this.props.resetKey) this.retryDrawing();
  }

  retryDrawing = () => this.setState({ hasFailed: false });

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        <StatusView
          icon="warning"
          title="The score could not be drawn"
          message="Your music has not been lost."
        >
          <Button label="Try again" onPress={this.retryDrawing} />
        </StatusView>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.screen },
  content: { flexGrow: 1 },
});
