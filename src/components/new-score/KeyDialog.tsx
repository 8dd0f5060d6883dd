import { AppDialog } from '@/src/components/controls/AppDialog';
import { Button } from '@/src/components/controls/Button';
import { SegmentedControl } from '@/src/components/controls/SegmentedControl';
import { formatCount } from '@/src/data/quantityText';
import { formatKey } from '@/src/score/key';
import { MAX_KEY_FIFTHS } from '@/src/score/limits';
import type { KeySignature } from '@/src/score/types';

import { ChoiceGrid } from './ChoiceGrid';

const MODES = [
  { value: 'major', label: 'Major' },
  { value: 'minor', label: 'Minor' },
] as const;

const SHARP_FIFTHS = Array.from({ length: MAX_KEY_FIFTHS }, (_, index) => index + 1);
const KEY_FIFTHS = [0, ...SHARP_FIFTHS, ...SHARP_FIFTHS.map((fifths) => -fifths)];

function describeAccidentals(fifths: number): string {
  return fifths === 0 ? 'no ♯ or ♭' : formatCount(Math.abs(fifths), fifths > 0 ? 'sharp' : 'flat');
}

export interface KeyDialogProps {
  value: KeySignature;
  onChange: (key: KeySignature) => void;
  onDismiss: () => void;
}

export function KeyDialog({ value, onChange, onDismiss }: KeyDialogProps) {
  const choices = KEY_FIFTHS.map((fifths) => ({
    label: formatKey({ ...value, fifths }),
    detail: describeAccidentals(fifths),
    isSelected: fifths === value.fifths,
    onSelect: () => {
      onChange({ ...value, fifths });
      onDismiss();
    },
  }));
  return (
    <AppDialog title="Key" onDismiss={onDismiss} actions={<Button label="Done" onPress={onDismiss} />}>
      <SegmentedControl
        label="Mode"
        options={MODES}
        value={value.mode}
        onChange={(mode) => onChange({ ...value, mode })}
      />
      <ChoiceGrid label="Key" choices={choices} columnCount={3} isInDialog />
    </AppDialog>
  );
}
