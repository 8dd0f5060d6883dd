import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionMenu } from '@/src/components/controls/ActionMenu';
import { AppText } from '@/src/components/controls/AppText';
import { Banner } from '@/src/components/controls/Banner';
import { Button } from '@/src/components/controls/Button';
import { Row } from '@/src/components/controls/Row';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { Section } from '@/src/components/controls/Section';
import { SegmentedControl } from '@/src/components/controls/SegmentedControl';
import { SwitchRow } from '@/src/components/controls/SwitchRow';
import { tabContentStyle, TabScreen } from '@/src/components/controls/TabScreen';
import { TextPromptDialog } from '@/src/components/controls/TextPromptDialog';
import { ValueRow } from '@/src/components/controls/ValueRow';
import { PLAN_NAMES } from '@/src/data/planText';
import { PAGE_SIZE_OPTIONS } from '@/src/data/pageSizes';
import { useStoreValue } from '@/src/hooks/useAppContext';
import { tempoSchema } from '@/src/score/fieldSchemas';

const SNAPSHOT_INTERVALS_MIN = [1, 2, 5, 10, 15, 30, 60];

export function SettingsScreen() {
  const settings = useStoreValue('settings', (state) => state);
  const plan = useStoreValue('entitlement', (state) => state.plan);
  const [dialogName, setDialogName] = useState<'tempo' | 'snapshotInterval' | null>(null);
  const { updateSettings } = settings;
  const closeDialog = () => setDialogName(null);

  return (
    <TabScreen title="Settings">
      <ScrollView contentContainerStyle={tabContentStyle}>
        {settings.hasSaveFailed && (
          <Banner isError message="Your settings could not be saved. They apply until you close Stavelet.">
            <Button label="Retry" variant="text" onPress={() => updateSettings({})} />
          </Banner>
        )}
        <Section title="Writing">
          <RowGroup>
            <ValueRow
              icon="metronome"
              title="Default tempo"
              detail="For new scores"
              value={`${settings.defaultTempo} BPM`}
              onPress={() => setDialogName('tempo')}
            />
            <ValueRow
              icon="history"
              title="Snapshot interval"
              detail="For Version History"
              value={`${settings.snapshotIntervalMin} min`}
              onPress={() => setDialogName('snapshotInterval')}
            />
          </RowGroup>
        </Section>
        <Section title="Screen and paper">
          <RowGroup>
            <SwitchRow
              icon="night"
              title="Night score"
              detail="Light notes on dark, on screen only"
              value={settings.isNightScore}
              onChange={(isNightScore) => updateSettings({ isNightScore })}
            />
            <Row icon="document" title="Page size">
              <View style={styles.pageSize}>
                <SegmentedControl
                  label="Page size"
                  options={PAGE_SIZE_OPTIONS}
                  value={settings.pageSize}
                  onChange={(pageSize) => updateSettings({ pageSize })}
                />
              </View>
            </Row>
          </RowGroup>
        </Section>
        <Section title="Plan and ads">
          <RowGroup>
            <ValueRow
              icon="plan"
              title="Plan"
              value={PLAN_NAMES[plan]}
              onPress={() => router.navigate('/plan')}
            />
            <SwitchRow
              icon="ad"
              title="Personalized ads"
              detail="Let ads be chosen for your interests"
              value={settings.adConsent}
              onChange={(adConsent) => updateSettings({ adConsent })}
            />
          </RowGroup>
        </Section>
        <Section title="About" footnote="Your scores stay on this device until you export them.">
          <RowGroup>
            <ValueRow icon="code" title="Open-source licences" onPress={() => router.navigate('/licenses')} />
            <Row icon="info" title="Version">
              <AppText variant="value" color="textSecondary">
                {Constants.expoConfig?.version}
              </AppText>
            </Row>
          </RowGroup>
        </Section>
      </ScrollView>
      {dialogName === 'tempo' && (
        <TextPromptDialog
          title="Default tempo"
          label="Beats per minute"
          keyboardType="number-pad"
          initialText={String(settings.defaultTempo)}
          schema={tempoSchema}
          submitLabel="Save"
          onSubmit={(defaultTempo) => {
            updateSettings({ defaultTempo });
            closeDialog();
          }}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'snapshotInterval' && (
        <ActionMenu
          title="Snapshot interval"
          onDismiss={closeDialog}
          actions={SNAPSHOT_INTERVALS_MIN.map((snapshotIntervalMin) => ({
            title: snapshotIntervalMin === 1 ? 'Every minute' : `Every ${snapshotIntervalMin} minutes`,
            isSelected: snapshotIntervalMin === settings.snapshotIntervalMin,
            onPress: () => updateSettings({ snapshotIntervalMin }),
          }))}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  pageSize: { minWidth: 136 },
});
