import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Icon } from '@/src/components/controls/Icon';
import { IconButton } from '@/src/components/controls/IconButton';
import { PercentSlider } from '@/src/components/controls/PercentSlider';
import { RowGroup } from '@/src/components/controls/RowGroup';
import { setPartMuted, setPartSolo, setPartVolume } from '@/src/editing/commands/parts';
import { useStores } from '@/src/hooks/useAppContext';
import type { Part } from '@/src/score/types';
import { sizes, spacing } from '@/src/theme';

import { FretboardRows } from './FretboardRows';
import { MixToggle } from './MixToggle';

export interface PartCardProps {
  part: Part;
  description: string;
  /** False when the part is muted, at zero volume or left out by a solo. */
  isAudible: boolean;
  dragHandle: ReactNode;
  onOpenMenu: () => void;
}

export function PartCard({ part, description, isAudible, dragHandle, onOpenMenu }: PartCardProps) {
  const { runCommand, runGestureCommand, endGesture } = useStores().editor.getState();
  return (
    <RowGroup>
      <View style={styles.mix}>
        <View style={[styles.row, styles.header]}>
          {dragHandle}
          <View style={styles.texts}>
            <AppText variant="heading">{part.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </View>
          <MixToggle
            text="Mute"
            partName={part.name}
            value={part.isMuted}
            onChange={(isMuted) => runCommand(setPartMuted, part.id, isMuted)}
          />
          <MixToggle
            text="Solo"
            partName={part.name}
            value={part.isSolo}
            onChange={(isSolo) => runCommand(setPartSolo, part.id, isSolo)}
          />
        </View>
        <View style={styles.row}>
          <View style={styles.speaker}>
            <Icon name={isAudible ? 'volume' : 'muted'} size={20} color="textSecondary" />
          </View>
          <PercentSlider
            label={`${part.name} volume`}
            value={Math.round(part.volume * 100)}
            minimum={0}
            maximum={100}
            onChange={(percent) =>
              runGestureCommand(`volume:${part.id}`, setPartVolume, part.id, percent / 100)
            }
            onChangeEnd={endGesture}
          />
          <IconButton
            icon="more"
            color="textSecondary"
            label={`Options for ${part.name}`}
            onPress={onOpenMenu}
          />
        </View>
      </View>
      {part.fretboard && <FretboardRows part={part} fretboard={part.fretboard} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  mix: { paddingTop: spacing.small, paddingBottom: spacing.tiny, paddingRight: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingRight: spacing.gap },
  texts: { flex: 1, gap: 2 },
  speaker: { width: sizes.touchTarget, alignItems: 'center' },
});
