import { router } from 'expo-router';

import { ActionMenu } from '@/src/components/controls/ActionMenu';
import { AppDialog } from '@/src/components/controls/AppDialog';
import { Button } from '@/src/components/controls/Button';
import { ProgressView } from '@/src/components/controls/ProgressView';
import { TextPromptDialog } from '@/src/components/controls/TextPromptDialog';
import { useStores } from '@/src/hooks/useAppContext';
import type { StorageAction } from '@/src/hooks/useStorageAction';
import { titleSchema } from '@/src/score/fieldSchemas';
import type { ScoreSummary } from '@/src/storage/scoreSummary';

import { DeleteScoreDialog } from './DeleteScoreDialog';
import { ScoreRecovery } from './ScoreRecovery';

export interface ScoreDialogState {
  readonly kind: 'menu' | 'rename' | 'delete' | 'duplicating' | 'deleting' | 'recover';
  readonly summary: ScoreSummary;
}

export interface ScoreDialogProps {
  dialog: ScoreDialogState;
  action: StorageAction;
  onChangeDialog: (dialog: ScoreDialogState | null) => void;
}

/** The menu of a Library card, and the dialogs that follow from it. */
export function ScoreDialog({ dialog: { kind, summary }, action, onChangeDialog }: ScoreDialogProps) {
  const { library } = useStores();
  const closeDialog = () => onChangeDialog(null);
  const showDialog = (nextKind: ScoreDialogState['kind']) => onChangeDialog({ kind: nextKind, summary });
  const runWithProgress = (
    progressKind: 'duplicating' | 'deleting',
    run: (scoreId: string) => Promise<unknown>,
  ) =>
    action.runAction(() => {
      showDialog(progressKind);
      return run(summary.id).finally(closeDialog);
    });

  switch (kind) {
    case 'menu':
      return (
        <ActionMenu
          title={summary.title}
          onDismiss={closeDialog}
          actions={[
            { title: 'Rename', icon: 'edit', onPress: () => showDialog('rename') },
            {
              title: 'Duplicate',
              icon: 'copy',
              onPress: () => runWithProgress('duplicating', library.getState().duplicateScore),
            },
            {
              title: 'Version history',
              icon: 'history',
              onPress: () =>
                router.navigate({ pathname: '/score/[scoreId]/history', params: { scoreId: summary.id } }),
            },
            { title: 'Delete', icon: 'delete', isDestructive: true, onPress: () => showDialog('delete') },
          ]}
        />
      );
    case 'rename':
      return (
        <TextPromptDialog
          title="Rename score"
          label="Title"
          initialText={summary.title}
          schema={titleSchema}
          submitLabel="Rename"
          onSubmit={(title) =>
            action.runAction(() => library.getState().renameScore(summary.id, title).then(closeDialog))
          }
          onCancel={closeDialog}
        />
      );
    case 'duplicating':
    case 'deleting':
      return (
        <AppDialog title={summary.title} onDismiss={() => {}}>
          <ProgressView label={kind === 'duplicating' ? 'Making a copy' : 'Deleting'} />
        </AppDialog>
      );
    case 'delete':
      return (
        <DeleteScoreDialog
          title={summary.title}
          onDelete={() => runWithProgress('deleting', library.getState().deleteScore)}
          onCancel={closeDialog}
        />
      );
    case 'recover':
      return (
        <AppDialog title={`“${summary.title}” is damaged`} onDismiss={closeDialog}>
          <ScoreRecovery scoreId={summary.id} onRecovered={closeDialog} />
          <Button label="Not now" variant="secondary" onPress={closeDialog} />
        </AppDialog>
      );
  }
}
