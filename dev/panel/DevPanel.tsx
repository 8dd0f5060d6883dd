import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { Button } from '@/src/components/controls/Button';
import { Chip } from '@/src/components/controls/Chip';
import { Section } from '@/src/components/controls/Section';
import { SwitchRow } from '@/src/components/controls/SwitchRow';
import { LEARN_TOPICS } from '@/src/data/learn/topics';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { describeStorageFailure } from '@/src/storage/errors';
import { spacing } from '@/src/theme';

import { devSettings, DRIVE_FAILURES, PURCHASE_OUTCOMES } from '../devSettings';
import { setAccountPlan } from '../plan/fakeBilling';

const SWITCHES = [
  { key: 'isOffline', title: 'Offline' },
  { key: 'isDiskFull', title: 'Disk full' },
  { key: 'isAdFailing', title: 'Ads fail' },
] as const;

const CHOICES = [
  { key: 'purchaseOutcome', title: 'Purchase outcome', values: PURCHASE_OUTCOMES },
  { key: 'driveFailure', title: 'Drive failure', values: DRIVE_FAILURES },
] as const;

export interface DevPanelProps {
  onDismiss: () => void;
}

export function DevPanel({ onDismiss }: DevPanelProps) {
  const { entitlement, library } = useStores();
  const settings = useStore(devSettings);
  const isAdFree = useStoreValue('entitlement', (state) => state.plan === 'adFree');
  const [exampleStatus, setExampleStatus] = useState<string>();

  async function setAdFree(shouldBeAdFree: boolean): Promise<void> {
    await setAccountPlan(shouldBeAdFree ? 'adFree' : 'free');
    await entitlement.getState().refreshEntitlement();
  }

  async function loadExamples(): Promise<void> {
    try {
      for (const topic of LEARN_TOPICS) await library.getState().addScore(topic.createExample());
      setExampleStatus(`Added ${LEARN_TOPICS.length} scores to the Library.`);
    } catch (error) {
      setExampleStatus(describeStorageFailure(error));
    }
  }

  return (
    <AppDialog title="Dev panel" onDismiss={onDismiss} actions={<Button label="Done" onPress={onDismiss} />}>
      <View style={styles.switches}>
        <SwitchRow
          title="Ad-free plan"
          detail="Needs the fake store to be reachable"
          value={isAdFree}
          onChange={setAdFree}
        />
        {SWITCHES.map(({ key, title }) => (
          <SwitchRow
            key={key}
            title={title}
            value={settings[key]}
            onChange={(value) => devSettings.setState({ [key]: value })}
          />
        ))}
      </View>
      {CHOICES.map(({ key, title, values }) => (
        <Section key={key} title={title}>
          <View role="radiogroup" aria-label={title} style={styles.chips}>
            {values.map((value) => (
              <Chip
                key={value}
                role="radio"
                label={value}
                isSelected={settings[key] === value}
                onPress={() => devSettings.setState({ [key]: value })}
              />
            ))}
          </View>
        </Section>
      ))}
      <Section title="Library" footnote={exampleStatus}>
        <Button label="Load example scores" variant="secondary" onPress={loadExamples} />
      </Section>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  switches: { marginHorizontal: -spacing.card },
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
});
