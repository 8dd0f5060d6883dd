import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { Button } from '@/src/components/controls/Button';
import { Section } from '@/src/components/controls/Section';
import { SegmentedControl } from '@/src/components/controls/SegmentedControl';
import { SwitchRow } from '@/src/components/controls/SwitchRow';
import { useStoreValue } from '@/src/hooks/useAppContext';
import { FULL_SPEED_PERCENT, SPEED_RAMP_STEP_PERCENT } from '@/src/stores/playbackStore';
import { spacing } from '@/src/theme';

const SPEED_PRESETS = [50, 75, FULL_SPEED_PERCENT].map((value) => ({ value, label: `${value}%` }));

export interface PracticeDialogProps {
  onClose: () => void;
}

export function PracticeDialog({ onClose }: PracticeDialogProps) {
  const { speedPercent, isCountInOn, isSpeedRampOn, setPracticeSettings } = useStoreValue(
    'playback',
    (state) => state,
  );
  return (
    <AppDialog title="Practice" onDismiss={onClose} actions={<Button label="Done" onPress={onClose} />}>
      <Section title="Speed">
        <SegmentedControl
          label="Speed"
          options={SPEED_PRESETS}
          value={speedPercent}
          onChange={(percent) => setPracticeSettings({ speedPercent: percent })}
        />
      </Section>
      <View style={styles.rows}>
        <SwitchRow
          title="Count-in"
          detail="One measure of clicks before the music"
          value={isCountInOn}
          onChange={(isOn) => setPracticeSettings({ isCountInOn: isOn })}
        />
        <SwitchRow
          title="Speed up each loop"
          detail={`${SPEED_RAMP_STEP_PERCENT}% faster on each pass, up to ${FULL_SPEED_PERCENT}%`}
          value={isSpeedRampOn}
          onChange={(isOn) => setPracticeSettings({ isSpeedRampOn: isOn })}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.card },
});
