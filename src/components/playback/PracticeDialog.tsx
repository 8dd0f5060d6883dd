import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { Button } from '@/src/components/controls/Button';
import { Chip } from '@/src/components/controls/Chip';
import { SwitchRow } from '@/src/components/controls/SwitchRow';
import { useStoreValue } from '@/src/hooks/useAppContext';
import { FULL_SPEED_PERCENT, SPEED_RAMP_STEP_PERCENT } from '@/src/stores/playbackStore';
import { spacing } from '@/src/theme';

const SPEED_PRESET_PERCENTS = [50, 75, FULL_SPEED_PERCENT];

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
      <View role="radiogroup" aria-label="Speed" style={styles.presets}>
        {SPEED_PRESET_PERCENTS.map((percent) => (
          <Chip
            key={percent}
            role="radio"
            label={`${percent}%`}
            isSelected={percent === speedPercent}
            onPress={() => setPracticeSettings({ speedPercent: percent })}
          />
        ))}
      </View>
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
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  rows: { marginHorizontal: -spacing.card },
});
