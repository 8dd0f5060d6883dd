import { formatCount } from '@/src/data/quantityText';
import type { ScoreDifference } from '@/src/storage/scoreDifference';
import type { Version, VersionKind } from '@/src/storage/versionRows';

const KIND_TITLES: Record<VersionKind, string> = {
  created: 'Created',
  imported: 'Imported',
  duplicated: 'Copied',
  interval: 'While editing',
  closed: 'End of editing',
  background: 'Switched apps',
  manual: 'Saved by you',
  beforeRestore: 'Before restore',
  restored: 'Restored',
  beforeImport: 'Before import',
};

export function getVersionTitle({ label, kind }: Version): string {
  return label ?? KIND_TITLES[kind];
}

export function hasDifference(difference: ScoreDifference): boolean {
  const { changedMeasureIds, addedMeasureCount, isHeaderChanged } = difference;
  return changedMeasureIds.size > 0 || addedMeasureCount > 0 || isHeaderChanged;
}

export function describeDifference(difference: ScoreDifference | null): string {
  if (!difference) return 'The current score is damaged, so it cannot be compared.';
  if (!hasDifference(difference)) return 'Same as the current score.';
  const { changedMeasureIds, addedMeasureCount, isHeaderChanged } = difference;
  const changedCount = changedMeasureIds.size;
  return [
    changedCount > 0 &&
      `${formatCount(changedCount, 'marked measure')} ${changedCount === 1 ? 'differs' : 'differ'} from the current score.`,
    addedMeasureCount > 0 && `The current score has ${formatCount(addedMeasureCount, 'new measure')}.`,
    isHeaderChanged && 'The title, composer or instruments differ.',
  ]
    .filter(Boolean)
    .join(' ');
}
