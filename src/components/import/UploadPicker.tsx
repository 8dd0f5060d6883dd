import { Icon } from '@/src/components/controls/Icon';
import { PagedRowGroup } from '@/src/components/controls/PagedRowGroup';
import { Row } from '@/src/components/controls/Row';
import { StatusView } from '@/src/components/controls/StatusView';
import { useStoreValue } from '@/src/hooks/useAppContext';

export interface UploadPickerProps {
  onChoose: (scoreId: string) => void;
}

export function UploadPicker({ onChoose }: UploadPickerProps) {
  const summaries = useStoreValue('library', (state) => state.summaries);
  if (summaries.length === 0) {
    return <StatusView icon="library" title="No scores yet" message="Create or import a score first." />;
  }
  return (
    <PagedRowGroup
      items={summaries}
      renderRow={({ id, title, instrumentSummary }) => (
        <Row key={id} icon="note" title={title} detail={instrumentSummary} onPress={() => onChoose(id)}>
          <Icon name="cloudUpload" size={20} color="textSecondary" />
        </Row>
      )}
    />
  );
}
