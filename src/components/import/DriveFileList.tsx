import { Icon } from '@/src/components/controls/Icon';
import { PagedRowGroup } from '@/src/components/controls/PagedRowGroup';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { formatByteCount } from '@/src/data/quantityText';
import { formatEditTime } from '@/src/data/timeText';
import { useStores } from '@/src/hooks/useAppContext';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import type { DriveFile } from '@/src/jobs/drive/driveClient';

export interface DriveFileListProps {
  files: readonly DriveFile[];
}

export function DriveFileList({ files }: DriveFileListProps) {
  const { importFile } = useStores().drive.getState();
  const now = useCurrentTime();
  const renderRow = (file: DriveFile) => (
    <Row
      key={file.id}
      icon="note"
      title={file.name}
      detail={`${formatEditTime(Date.parse(file.modifiedTime), now)} · ${formatByteCount(file.size)}`}
      onPress={() => void importFile(file)}
    >
      <Icon name="cloudDownload" size={20} color="textSecondary" />
    </Row>
  );
  return (
    <Section title="Scores on Drive">
      {files.length === 0 ? (
        <RowGroup>
          <Row title="No scores on Drive yet" detail="Save one here, then import it on your other device." />
        </RowGroup>
      ) : (
        <PagedRowGroup items={files} renderRow={renderRow} />
      )}
    </Section>
  );
}
