import { ActionMenu } from '@/src/components/controls/ActionMenu';
import { ConfirmDialog } from '@/src/components/controls/ConfirmDialog';
import { TextPromptDialog } from '@/src/components/controls/TextPromptDialog';
import { MAX_PART_NAME_LENGTH, movePart, removePart, renamePart } from '@/src/editing/commands/parts';
import { useStores } from '@/src/hooks/useAppContext';
import { nameSchema } from '@/src/score/fieldSchemas';
import type { Part } from '@/src/score/types';

const partNameSchema = nameSchema.max(MAX_PART_NAME_LENGTH, `Use at most ${MAX_PART_NAME_LENGTH} characters`);

export type PartDialogKind = 'menu' | 'name' | 'shortName' | 'remove';

export interface PartDialogProps {
  kind: PartDialogKind;
  part: Part;
  parts: readonly Part[];
  onOpen: (kind: PartDialogKind) => void;
  onDismiss: () => void;
}

/** The options menu of a part, and the dialogs that it leads to. */
export function PartDialog({ kind, part, parts, onOpen, onDismiss }: PartDialogProps) {
  const { runCommand } = useStores().editor.getState();

  if (kind === 'remove') {
    return (
      <ConfirmDialog
        title={`Remove ${part.name}?`}
        message="Its music is removed from the score. Undo in the editor brings it back."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => {
          onDismiss();
          runCommand(removePart, part.id);
        }}
        onCancel={onDismiss}
      />
    );
  }

  if (kind === 'name' || kind === 'shortName') {
    return (
      <TextPromptDialog
        title={`Rename ${part.name}`}
        label={kind === 'name' ? 'Name' : 'Short name'}
        initialText={part[kind]}
        schema={partNameSchema}
        submitLabel="Save"
        onSubmit={(text) => {
          const [name, shortName] = kind === 'name' ? [text, part.shortName] : [part.name, text];
          if (runCommand(renamePart, part.id, name, shortName)) onDismiss();
        }}
        onCancel={onDismiss}
      />
    );
  }

  const partIndex = parts.indexOf(part);
  const isOnlyPart = parts.length === 1;
  return (
    <ActionMenu
      title={part.name}
      onDismiss={onDismiss}
      actions={[
        { icon: 'edit', title: 'Rename', onPress: () => onOpen('name') },
        {
          icon: 'text',
          title: 'Change short name',
          detail: `“${part.shortName}” labels the staff where space is tight`,
          onPress: () => onOpen('shortName'),
        },
        {
          icon: 'arrowUp',
          title: 'Move up',
          isDisabled: partIndex === 0,
          onPress: () => runCommand(movePart, part.id, partIndex - 1),
        },
        {
          icon: 'arrowDown',
          title: 'Move down',
          isDisabled: partIndex === parts.length - 1,
          onPress: () => runCommand(movePart, part.id, partIndex + 1),
        },
        {
          icon: 'delete',
          title: 'Remove',
          detail: isOnlyPart ? 'A score needs at least one instrument' : undefined,
          isDestructive: true,
          isDisabled: isOnlyPart,
          onPress: () => onOpen('remove'),
        },
      ]}
    />
  );
}
