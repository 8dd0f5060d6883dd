import { Icon } from '@/src/components/controls/Icon';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { useStores } from '@/src/hooks/useAppContext';

import { DriveSection, type DriveSectionProps } from './DriveSection';

export function ImportSources({ onChooseUpload }: DriveSectionProps) {
  const { pickFile } = useStores().importing.getState();
  return (
    <>
      <Section title="From a file">
        <RowGroup>
          <Row
            icon="directory"
            title="Choose a file"
            detail="MusicXML or a Stavelet score file"
            onPress={() => void pickFile()}
          >
            <Icon name="chevronRight" size={18} color="textSecondary" />
          </Row>
        </RowGroup>
      </Section>
      <DriveSection onChooseUpload={onChooseUpload} />
    </>
  );
}
