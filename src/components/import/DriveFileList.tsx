import { useState } from 'react';

import { Button } from '@/src/components/controls/Button';
import { Icon } from '@/src/components/controls/Icon';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { formatEditTime } from '@/src/components/library/timeText';
import { useStores } from '@/src/hooks/useAppContext';
import type { DriveFile } from '@/src/jobs/drive/driveClient';

import { formatByteCount } from './quantityText';

/** The list is not virtualized, because it scrolls together with the rest of the sheet. */
const ROW_COUNT_STEP = 50;

export interface DriveFileListProps {
  files: readonly DriveFile[];
}

export function DriveFileList({ files }: DriveFileListProps) {
  const { importFile } = useStores().drive.getState();
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const [now] = useState(Date.now);
  return (
    <Section title="Scores on Drive">
      <RowGroup>
        {files.length === 0 && (
          <Row title="No scores on Drive yet" detail="Save one here, then import it on your other device." />
        )}
        {files.slice(0, rowCount).map((file) => (
          <Row
            key={file.id}
            icon="note"
            title={file.name}
            detail={`${formatEditTime(Date.parse(file.modifiedTime), now)} · ${formatByteCount(file.size)}`}
            onPress={() => void importFile(file)}
          >
            <Icon name="cloudDownload" size={20} color="textSecondary" />
          </Row>
        ))}
      </RowGroup>
      {files.length > rowCount && (
        <Button label="Show more" variant="text" onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)} />
      )}
    </Section>
  );
}
