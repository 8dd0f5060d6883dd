import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/src/components/controls/Button';
import { Card } from '@/src/components/controls/Card';
import { Icon } from '@/src/components/controls/Icon';
import { ProgressView } from '@/src/components/controls/ProgressView';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';

import { DriveFailureView } from './DriveFailureView';
import { DriveFileList } from './DriveFileList';

export interface DriveSectionProps {
  onChooseUpload: () => void;
}

export function DriveSection({ onChooseUpload }: DriveSectionProps) {
  const { loadFiles, signIn, signOut } = useStores().drive.getState();
  const listing = useStoreValue('drive', (state) => state.listing);

  useEffect(() => void loadFiles(), [loadFiles]);

  if (listing.status !== 'ready') {
    return (
      <Section title="Google Drive">
        <Card>
          {listing.status === 'loading' ? (
            <ProgressView label="Connecting to Drive" />
          ) : (
            <DriveFailureView failure={listing.failure} onRetry={() => void signIn()} />
          )}
        </Card>
      </Section>
    );
  }
  return (
    <>
      <Section title="Google Drive">
        <RowGroup>
          <Row icon="account" title="Signed in" detail={listing.emailAddress}>
            <Button label="Sign out" variant="text" onPress={() => void signOut()} style={styles.signOut} />
          </Row>
          <Row icon="cloudUpload" title="Save a score to Drive" onPress={onChooseUpload}>
            <Icon name="chevronRight" size={18} color="textSecondary" />
          </Row>
          <Row icon="retry" title="Refresh" onPress={() => void loadFiles()} />
        </RowGroup>
      </Section>
      <DriveFileList files={listing.files} />
    </>
  );
}

const styles = StyleSheet.create({
  signOut: { paddingHorizontal: 0 },
});
