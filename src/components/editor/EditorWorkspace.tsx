import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveFailureBanner } from '@/src/components/library/SaveFailureBanner';
import type { PanelName } from '@/src/components/note-input/ToolRow';
import { PalettePanel } from '@/src/components/palette/PalettePanel';
import { TextEntryBar } from '@/src/components/palette/TextEntryBar';
import { PracticeDialog } from '@/src/components/playback/PracticeDialog';
import { getFormFactor } from '@/src/components/score-view/formFactor';
import { createCursor } from '@/src/editing/selection';
import { useServices, useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { getVisibleParts } from '@/src/score/parts';
import type { EditorState } from '@/src/stores/editor/editorState';
import { colors, sizes, spacing } from '@/src/theme';

import { CommandDialog, type CommandDialogName } from './CommandDialog';
import { ControlRows } from './ControlRows';
import { DoubleTapGuard } from './DoubleTapGuard';
import { EditableScore } from './EditableScore';
import { EditorNotices } from './EditorNotices';
import { EditorPlaybackBar } from './EditorPlaybackBar';
import { InputPanel } from './InputPanel';
import { getBottomPanelHeight, getSidePanelWidth, TABLET_PALETTE_WIDTH } from './panelSizes';
import { ScoreMenu } from './ScoreMenu';
import { TopBar } from './TopBar';
import { useAndroidBackButton } from './useAndroidBackButton';
import { ViewMenu } from './ViewMenu';

export interface EditorWorkspaceProps {
  scoreId: string;
}

type DialogName = CommandDialogName | 'viewMenu' | 'scoreMenu' | 'practice';

/** A fretboard or drum pads need more height than a keyboard. */
function hasTallInputSurface({ score, view }: EditorState): boolean {
  return (
    score !== null &&
    getVisibleParts(score, view).some((part) => part.fretboard || part.staffType === 'percussion')
  );
}

/** Arranges the bars, the score and the controls. It subscribes to nothing that a key press changes. */
export function EditorWorkspace({ scoreId }: EditorWorkspaceProps) {
  const { editor } = useStores();
  const { audioSession } = useServices();
  const [openPanel, setOpenPanel] = useState<PanelName | null>(null);
  // `undefined` until the first dialog opens, and `null` after one closes.
  const [openDialog, setOpenDialog] = useState<DialogName | null>();
  const [isReading, setIsReading] = useState(false);
  const [zoomPercent, setZoomPercent] = useState(100);
  const isTyping = useStoreValue('editor', (state) => state.textEntry !== null);
  const isRangeSelected = useStoreValue('editor', (state) => state.selection?.kind === 'range');
  const isSurfaceTall = useStoreValue('editor', hasTallInputSurface);

  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const size = {
    width: windowSize.width - insets.left - insets.right,
    height: windowSize.height - insets.top - insets.bottom,
  };
  const formFactor = getFormFactor(windowSize);
  const isLandscapePhone = formFactor === 'landscapePhone';
  const isWide = formFactor !== 'phone';
  const hasControls = !isReading && !isTyping;
  const hasPaletteColumn = formFactor === 'tablet' && openPanel === 'palette';
  const hasSidePanel = isLandscapePhone && (isSurfaceTall || openPanel === 'palette');

  const deselectRange = () => {
    const { selection, select } = editor.getState();
    if (selection) select(createCursor(selection.address));
  };
  const getBackAction = () => {
    if (isTyping) return editor.getState().finishTextEntry;
    if (isReading) return () => setIsReading(false);
    if (openPanel) return () => setOpenPanel(null);
    return isRangeSelected ? deselectRange : undefined;
  };
  useAndroidBackButton(getBackAction());
  // A score on a music stand is not touched for minutes.
  useEffect(() => (isReading ? audioSession.keepScreenAwake() : undefined), [isReading, audioSession]);

  const closeDialog = () => setOpenDialog(null);
  const renderDialog = (name: DialogName) => {
    switch (name) {
      case 'viewMenu':
        return <ViewMenu zoomPercent={zoomPercent} onZoom={setZoomPercent} onDismiss={closeDialog} />;
      case 'scoreMenu':
        return (
          <ScoreMenu
            scoreId={scoreId}
            isReading={isReading}
            onSetReading={setIsReading}
            onOpenDialog={setOpenDialog}
            onDismiss={closeDialog}
          />
        );
      case 'practice':
        return <PracticeDialog onClose={closeDialog} />;
      default:
        return <CommandDialog name={name} onClose={closeDialog} />;
    }
  };

  const playbackBar = <EditorPlaybackBar scoreId={scoreId} />;
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <View style={[styles.screen, padding]}>
        {!(isLandscapePhone && isTyping) && (
          <View style={styles.row}>
            <TopBar
              scoreId={scoreId}
              isReading={isReading}
              onShowControls={() => setIsReading(false)}
              onOpenViewMenu={() => setOpenDialog('viewMenu')}
              onOpenScoreMenu={() => setOpenDialog('scoreMenu')}
            />
            {isWide && <View style={{ width: getSidePanelWidth(size.width) }}>{playbackBar}</View>}
          </View>
        )}
        <SaveFailureBanner style={styles.banner} />
        <View style={[styles.row, styles.fill]}>
          <View style={styles.fill}>
            <EditableScore zoomPercent={zoomPercent} onZoom={setZoomPercent} />
            <EditorNotices canShowHint={hasControls} />
          </View>
          {hasControls && hasSidePanel && (
            <InputPanel width={getSidePanelWidth(size.width)} openPanel={openPanel} />
          )}
          {hasControls && hasPaletteColumn && (
            <View style={styles.paletteColumn}>
              <PalettePanel />
            </View>
          )}
        </View>
        {!isWide && !isTyping && playbackBar}
        {isTyping && <TextEntryBar />}
        {hasControls && (
          <>
            <ControlRows
              isSingleRow={isWide}
              openPanel={openPanel}
              onSetPanel={setOpenPanel}
              onTranspose={() => setOpenDialog('transposeSelection')}
              onDeselect={deselectRange}
            />
            {!hasSidePanel && (
              <InputPanel
                width={size.width}
                height={getBottomPanelHeight(formFactor, size.height, isSurfaceTall)}
                openPanel={hasPaletteColumn ? null : openPanel}
              />
            )}
          </>
        )}
      </View>
      {openDialog && renderDialog(openDialog)}
      {openDialog !== undefined && <DoubleTapGuard key={openDialog ?? 'closed'} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  banner: { marginHorizontal: spacing.small, marginBottom: spacing.small },
  paletteColumn: {
    width: TABLET_PALETTE_WIDTH,
    borderTopWidth: sizes.hairline,
    borderColor: colors.hairline,
  },
});
