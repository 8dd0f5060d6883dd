import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/controls/Button';
import { Sheet } from '@/src/components/controls/Sheet';
import { StatusView } from '@/src/components/controls/StatusView';
import { PlayStopButton } from '@/src/components/playback/PlayStopButton';
import { describePart } from '@/src/data/partDescription';
import { addPart, movePart } from '@/src/editing/commands/parts';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { getAudibleVolume } from '@/src/playback/mix';
import { MAX_PART_COUNT } from '@/src/score/limits';
import { spacing } from '@/src/theme';

import { InstrumentPicker } from './InstrumentPicker';
import { PartCard } from './PartCard';
import { PartDialog, type PartDialogKind } from './PartDialog';
import { ReorderableList } from './ReorderableList';

export interface InstrumentsSheetProps {
  scoreId: string;
}

export function InstrumentsSheet({ scoreId }: InstrumentsSheetProps) {
  const { editor, playback } = useStores();
  const score = useStoreValue('editor', (state) => (state.score?.id === scoreId ? state.score : null));
  const playbackStatus = useStoreValue('playback', (state) => state.status);
  const [isAdding, setIsAdding] = useState(false);
  const [dialog, setDialog] = useState<{ kind: PartDialogKind; partId: string } | null>(null);

  if (!score) {
    return (
      <Sheet title="Instruments">
        <StatusView icon="mixer" title="This score is not open" message="Open it to change its instruments.">
          <Button
            label="Open score"
            onPress={() => router.dismissTo({ pathname: '/score/[scoreId]', params: { scoreId } })}
          />
        </StatusView>
      </Sheet>
    );
  }

  const { parts, measures } = score;
  const dialogPart = parts.find((part) => part.id === dialog?.partId);
  const footer = (
    <View style={styles.footer}>
      <PlayStopButton
        subject="mix"
        isPlaying={playbackStatus === 'playing'}
        isLoading={playbackStatus === 'loading'}
        onPlay={() => playback.getState().play(score)}
        onStop={() => playback.getState().stop()}
      />
      <Button
        label="Add instrument"
        icon="add"
        variant="secondary"
        isDisabled={parts.length >= MAX_PART_COUNT}
        onPress={() => setIsAdding(true)}
        style={styles.addButton}
      />
    </View>
  );

  return (
    <Sheet title="Instruments" footer={footer}>
      <ReorderableList
        items={parts}
        onMove={(part, index) => editor.getState().runCommand(movePart, part.id, index)}
        renderItem={(part, dragHandle) => (
          <PartCard
            part={part}
            description={describePart(part, measures[0].parts[part.id])}
            isAudible={getAudibleVolume(part, parts) > 0}
            dragHandle={dragHandle}
            onOpenMenu={() => setDialog({ kind: 'menu', partId: part.id })}
          />
        )}
      />
      {isAdding && (
        <InstrumentPicker
          onSelect={(options) => editor.getState().runCommand(addPart, options)}
          onDismiss={() => setIsAdding(false)}
        />
      )}
      {dialog && dialogPart && (
        <PartDialog
          kind={dialog.kind}
          part={dialogPart}
          parts={parts}
          onOpen={(kind) => setDialog({ kind, partId: dialogPart.id })}
          onDismiss={() => setDialog(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  addButton: { flex: 1 },
});
