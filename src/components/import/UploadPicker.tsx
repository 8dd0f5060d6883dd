import { FlatList, StyleSheet } from 'react-native';

import { Icon } from '@/src/components/controls/Icon';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { StatusView } from '@/src/components/controls/StatusView';
import { useStoreValue } from '@/src/hooks/useAppContext';
import { spacing } from '@/src/theme';

export interface UploadPickerProps {
  onChoose: (scoreId: string) => void;
}

export function UploadPicker({ onChoose }: UploadPickerProps) {
  const summaries = useStoreValue('library', (state) => state.summaries);
  return (
    <FlatList
      nestedScrollEnabled
      data={summaries}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <StatusView icon="library" title="No scores yet" message="Create or import a score first." />
      }
      renderItem={({ item }) => (
        <RowGroup>
          <Row
            icon="note"
            title={item.title}
            detail={item.instrumentSummary}
            onPress={() => onChoose(item.id)}
          >
            <Icon name="cloudUpload" size={20} color="textSecondary" />
          </Row>
        </RowGroup>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.small, padding: spacing.screen, paddingTop: spacing.tiny },
});
