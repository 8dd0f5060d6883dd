import { router } from 'expo-router';

import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { formatDay } from '@/src/data/timeText';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import type { Version } from '@/src/storage/versionRows';

import { VersionRow } from './VersionRow';

export interface VersionListProps {
  scoreId: string;
  versions: readonly Version[];
  /** Null when the score has changed since its latest version. */
  currentVersionId: string | null;
  onName: (version: Version) => void;
}

function groupByDay(versions: readonly Version[], now: number) {
  const groups: { day: string; versions: Version[] }[] = [];
  for (const version of versions) {
    const day = formatDay(version.createdAt, now);
    if (groups.at(-1)?.day !== day) groups.push({ day, versions: [] });
    groups[groups.length - 1].versions.push(version);
  }
  return groups;
}

export function VersionList({ scoreId, versions, currentVersionId, onName }: VersionListProps) {
  const now = useCurrentTime();
  const openPreview = (versionId: string) =>
    router.navigate({ pathname: '/score/[scoreId]/versions/[versionId]', params: { scoreId, versionId } });
  return groupByDay(versions, now).map((group) => (
    <Section key={group.versions[0].id} title={group.day}>
      <RowGroup>
        {group.versions.map((version) => (
          <VersionRow
            key={version.id}
            version={version}
            isCurrent={version.id === currentVersionId}
            onPreview={() => openPreview(version.id)}
            onName={() => onName(version)}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
