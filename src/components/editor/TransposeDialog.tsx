import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { AppText } from '@/src/components/controls/AppText';
import { Button } from '@/src/components/controls/Button';
import { SegmentedControl } from '@/src/components/controls/SegmentedControl';
import { Tile } from '@/src/components/controls/Tile';
import { formatKey } from '@/src/score/key';
import { fitIntervalToKey, getIntervalFifths, invertInterval, OCTAVE } from '@/src/score/transposition';
import type { Interval, KeySignature } from '@/src/score/types';
import { colors, spacing } from '@/src/theme';

const INTERVALS = {
  'Minor 2nd': { diatonic: 1, chromatic: 1 },
  'Major 2nd': { diatonic: 1, chromatic: 2 },
  'Minor 3rd': { diatonic: 2, chromatic: 3 },
  'Major 3rd': { diatonic: 2, chromatic: 4 },
  '4th': { diatonic: 3, chromatic: 5 },
  Tritone: { diatonic: 3, chromatic: 6 },
  '5th': { diatonic: 4, chromatic: 7 },
  'Minor 6th': { diatonic: 5, chromatic: 8 },
  'Major 6th': { diatonic: 5, chromatic: 9 },
  'Minor 7th': { diatonic: 6, chromatic: 10 },
  'Major 7th': { diatonic: 6, chromatic: 11 },
  Octave: OCTAVE,
} satisfies Record<string, Interval>;

type IntervalName = keyof typeof INTERVALS;

const DIRECTIONS = [
  { value: 'up', label: 'Up' },
  { value: 'down', label: 'Down' },
] as const;

export interface TransposeDialogProps {
  title: string;
  /** The opening key, when key signatures are transposed too. */
  openingKey?: KeySignature;
  onSubmit: (interval: Interval) => void;
  onCancel: () => void;
}

function describeKeyChange(key: KeySignature, interval: Interval): string {
  const fifths = key.fifths + getIntervalFifths(fitIntervalToKey(interval, key.fifths));
  return fifths === key.fifths
    ? `The key stays ${formatKey(key)}.`
    : `${formatKey(key)} becomes ${formatKey({ ...key, fifths })}.`;
}

export function TransposeDialog({ title, openingKey, onSubmit, onCancel }: TransposeDialogProps) {
  const [direction, setDirection] = useState<'up' | 'down'>('up');
  const [intervalName, setIntervalName] = useState<IntervalName>('Major 2nd');
  const interval = direction === 'up' ? INTERVALS[intervalName] : invertInterval(INTERVALS[intervalName]);
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button label="Transpose" onPress={() => onSubmit(interval)} />
        </>
      }
    >
      <SegmentedControl label="Direction" options={DIRECTIONS} value={direction} onChange={setDirection} />
      <View role="radiogroup" aria-label="Interval" style={styles.intervals}>
        {(Object.keys(INTERVALS) as IntervalName[]).map((name) => (
          <Tile
            key={name}
            role="radio"
            label={name}
            caption={name}
            isSelected={name === intervalName}
            onPress={() => setIntervalName(name)}
            style={[styles.interval, name !== intervalName && styles.unselectedInterval]}
          />
        ))}
      </View>
      <AppText variant="detail" color="textSecondary" aria-live="polite">
        {openingKey ? describeKeyChange(openingKey, interval) : 'The key signature stays as it is.'}
      </AppText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  intervals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  interval: { flexBasis: '30%', flexGrow: 1, paddingHorizontal: 0 },
  unselectedInterval: { backgroundColor: colors.control },
});
