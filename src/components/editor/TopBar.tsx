import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Button } from '@/src/components/controls/Button';
import { Icon } from '@/src/components/controls/Icon';
import { IconButton } from '@/src/components/controls/IconButton';
import { Touchable } from '@/src/components/controls/Touchable';
import { MAX_CONTROL_TEXT_SCALE } from '@/src/components/note-input/ControlGrid';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useEditValue } from '@/src/hooks/useEditValue';
import { getPart } from '@/src/score/parts';
import type { SaveStatus } from '@/src/storage/autosave';
import { sizes, spacing } from '@/src/theme';

const SAVE_LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  saving: 'Saving',
  storageFull: 'Not saved',
  failed: 'Not saved',
};

export interface TopBarProps {
  scoreId: string;
  isReading: boolean;
  onShowControls: () => void;
  onOpenViewMenu: () => void;
  onOpenScoreMenu: () => void;
}

function ViewSwitcher({ onPress }: { onPress: () => void }) {
  const title = useEditValue(({ score }) => score.title);
  const viewName = useStoreValue('editor', ({ score, view }) => {
    const name = score && view.partId !== null ? getPart(score, view.partId).name : 'Full score';
    return view.isConcertPitch ? `${name}, concert` : name;
  });
  const saveLabel = SAVE_LABELS[useStoreValue('saving', (state) => state.status)];
  return (
    <Touchable
      label="Change view"
      hint={`${title}, ${viewName}, ${saveLabel}`}
      onPress={onPress}
      style={styles.switcher}
    >
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
      >
        {title}
      </AppText>
      <View style={styles.subtitle}>
        <AppText
          variant="caption"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
          style={styles.viewName}
        >
          {viewName}
        </AppText>
        <Icon name="chevronDown" size={14} color="accent" />
        <AppText
          variant="caption"
          color={saveLabel === 'Not saved' ? 'danger' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        >
          {saveLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

export function TopBar({ scoreId, isReading, onShowControls, onOpenViewMenu, onOpenScoreMenu }: TopBarProps) {
  const closeScreen = useCloseScreen();
  const { undo, redo } = useStores().editor.getState();
  const canUndo = useStoreValue('editor', (state) => state.undoSteps.length > 0);
  const canRedo = useStoreValue('editor', (state) => state.redoSteps.length > 0);
  return (
    <View style={styles.bar}>
      <IconButton icon="chevronLeft" label="Close score" onPress={closeScreen} />
      <ViewSwitcher onPress={onOpenViewMenu} />
      {isReading ? (
        <Button
          label="Edit"
          hint="Shows the editing controls"
          icon="edit"
          variant="text"
          onPress={onShowControls}
        />
      ) : (
        <>
          <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undo} />
          <IconButton icon="redo" label="Redo" isDisabled={!canRedo} onPress={redo} />
        </>
      )}
      <IconButton icon="share" label="Export" onPress={() => router.navigate(`/score/${scoreId}/export`)} />
      <IconButton icon="more" label="Score menu" onPress={onOpenScoreMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexShrink: 1, minHeight: sizes.button, flexDirection: 'row', alignItems: 'center' },
  switcher: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  viewName: { flexShrink: 1, fontWeight: '600' },
});
