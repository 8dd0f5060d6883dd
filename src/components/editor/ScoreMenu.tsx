import { router } from 'expo-router';

import { ActionMenu, type MenuAction } from '@/src/components/controls/ActionMenu';
import { selectAll } from '@/src/editing/commands/navigation';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';

import type { CommandDialogName } from './CommandDialog';

export interface ScoreMenuProps {
  scoreId: string;
  isReading: boolean;
  onSetReading: (isReading: boolean) => void;
  onOpenDialog: (name: CommandDialogName | 'practice') => void;
  onDismiss: () => void;
}

export function ScoreMenu({ scoreId, isReading, onSetReading, onOpenDialog, onDismiss }: ScoreMenuProps) {
  const { runCommand, paste } = useStores().editor.getState();
  const partId = useStoreValue('editor', (state) => state.view.partId);
  const hasClipboard = useStoreValue('editor', (state) => state.clipboard !== null);
  const generalActions: MenuAction[] = [
    { title: 'Instruments', icon: 'mixer', onPress: () => router.navigate(`/score/${scoreId}/instruments`) },
    {
      title: 'Version history',
      icon: 'history',
      onPress: () => router.navigate(`/score/${scoreId}/history`),
    },
    {
      title: 'Practice',
      detail: 'Count-in and speed training',
      icon: 'speed',
      onPress: () => onOpenDialog('practice'),
    },
    { title: 'Go to measure', icon: 'goTo', onPress: () => onOpenDialog('goToMeasure') },
    { title: 'Select measures', icon: 'select', onPress: () => onOpenDialog('selectMeasures') },
  ];
  const editActions: MenuAction[] = [
    { title: 'Select all', icon: 'select', onPress: () => runCommand(selectAll, partId) },
    { title: 'Paste', icon: 'paste', isDisabled: !hasClipboard, onPress: paste },
    { title: 'Title, composer and tempo', icon: 'edit', onPress: () => onOpenDialog('details') },
    { title: 'Transpose score', icon: 'transpose', onPress: () => onOpenDialog('transposeScore') },
  ];
  const readingAction: MenuAction = {
    title: isReading ? 'Show controls' : 'Hide controls for reading',
    icon: isReading ? 'collapse' : 'expand',
    onPress: () => onSetReading(!isReading),
  };
  const actions = [...generalActions, ...(isReading ? [] : editActions), readingAction];
  return <ActionMenu title="Score" actions={actions} onDismiss={onDismiss} />;
}
