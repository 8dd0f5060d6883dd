import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Chip } from '@/src/components/controls/Chip';
import { Stepper } from '@/src/components/controls/Stepper';
import { setMeasureLength } from '@/src/editing/commands/measureLength';
import {
  createRepeatCountMark,
  MAX_REPEAT_COUNT,
  MIN_REPEAT_COUNT,
  REPEAT_END_MARK,
  setMeasureMark,
  setVolta,
} from '@/src/editing/commands/measureMarks';
import { setTimeSignature } from '@/src/editing/commands/signatures';
import { MAX_TUPLET_NUMBER, toggleTuplet } from '@/src/editing/commands/tuplets';
import { getSelectedMeasures } from '@/src/editing/selection';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { convertToNumber, createFraction } from '@/src/score/fraction';
import { MAX_TIME_NUMERATOR, TIME_DENOMINATORS } from '@/src/score/limits';
import { getMeasureLength } from '@/src/score/measure';
import { getIntervalFifths } from '@/src/score/transposition';
import type { MeasureRange } from '@/src/score/types';
import { colors, radii, spacing } from '@/src/theme';

import { ConfirmButton } from './ConfirmButton';

const VOLTA_PASSES = [1, 2, 3, 4, 5, 6];
/** A measure's length changes by eighths, or by the beat of a meter that counts shorter notes. */
const LENGTH_STEP_DENOMINATOR = 8;
const MAX_LENGTH_STEP_COUNT = 64;

function useSelectedMeasure(edge: keyof MeasureRange = 'firstMeasureIndex') {
  return useStoreValue('editor', ({ score, selection }) =>
    score && selection ? score.measures[getSelectedMeasures(selection)[edge]] : undefined,
  );
}

function ControlRow({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      {title !== undefined && (
        <AppText variant="control" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

function Separator({ text }: { text: string }) {
  return (
    <AppText variant="value" color="textSecondary" aria-hidden>
      {text}
    </AppText>
  );
}

export function CustomTupletControl() {
  const { editor } = useStores();
  const [actual, setActual] = useState(4);
  const [normal, setNormal] = useState(3);
  const applyTuplet = () =>
    editor.getState().runCommand(toggleTuplet, { actual, normal }, editor.getState().duration);
  return (
    <ControlRow>
      <Stepper
        label="tuplet notes"
        value={actual}
        minimum={2}
        maximum={MAX_TUPLET_NUMBER}
        onChange={setActual}
      />
      <Separator text=":" />
      <Stepper
        label="notes replaced"
        value={normal}
        minimum={1}
        maximum={MAX_TUPLET_NUMBER}
        onChange={setNormal}
      />
      <ConfirmButton
        label={`Apply ${actual}:${normal} tuplet`}
        text="Apply"
        style={styles.apply}
        isDisabled={actual === normal}
        onPress={applyTuplet}
      />
    </ControlRow>
  );
}

export function CustomTimeControl() {
  const { editor } = useStores();
  const [numerator, setNumerator] = useState(5);
  const [denominatorIndex, setDenominatorIndex] = useState(TIME_DENOMINATORS.indexOf(8));
  const denominator = TIME_DENOMINATORS[denominatorIndex];
  return (
    <ControlRow>
      <Stepper
        label="beats"
        value={numerator}
        minimum={1}
        maximum={MAX_TIME_NUMERATOR}
        onChange={setNumerator}
      />
      <Separator text="/" />
      <Stepper
        label="beat unit"
        value={denominatorIndex}
        minimum={0}
        maximum={TIME_DENOMINATORS.length - 1}
        formatValue={(index) => String(TIME_DENOMINATORS[index])}
        onChange={setDenominatorIndex}
      />
      <ConfirmButton
        label={`Apply ${numerator}/${denominator} time`}
        text="Apply"
        style={styles.apply}
        onPress={() => editor.getState().runCommand(setTimeSignature, { numerator, denominator })}
      />
    </ControlRow>
  );
}

export function RepeatControls() {
  const { editor } = useStores();
  const repeatCount = useSelectedMeasure('lastMeasureIndex')?.repeatCount;
  const passes = useSelectedMeasure()?.voltaPasses ?? [];
  const setPassCount = (passCount: number) => {
    const isRepeated = passCount >= MIN_REPEAT_COUNT;
    editor
      .getState()
      .runCommand(
        setMeasureMark,
        isRepeated ? createRepeatCountMark(passCount) : REPEAT_END_MARK,
        isRepeated,
      );
  };
  const togglePass = (pass: number) =>
    editor
      .getState()
      .runCommand(
        setVolta,
        passes.includes(pass) ? passes.filter((other) => other !== pass) : [...passes, pass],
      );
  return (
    <>
      <ControlRow title="Times to play">
        <Stepper
          label="times to play"
          value={repeatCount ?? 1}
          minimum={1}
          maximum={MAX_REPEAT_COUNT}
          formatValue={(count) => `${count}×`}
          onChange={setPassCount}
        />
      </ControlRow>
      <ControlRow title="Ending">
        <View style={styles.passes}>
          {VOLTA_PASSES.map((pass) => (
            <Chip
              key={pass}
              role="checkbox"
              label={`Ending plays on pass ${pass}`}
              text={String(pass)}
              isSelected={passes.includes(pass)}
              onPress={() => togglePass(pass)}
            />
          ))}
        </View>
      </ControlRow>
    </>
  );
}

export function MeasureLengthControl() {
  const { editor } = useStores();
  const measure = useSelectedMeasure();
  if (!measure) return null;
  const length = getMeasureLength(measure);
  const denominator = Math.max(
    LENGTH_STEP_DENOMINATOR,
    measure.timeSignature.denominator,
    length.denominator,
  );
  return (
    <ControlRow title="Length of this measure">
      <Stepper
        label="measure length"
        value={Math.round(convertToNumber(length) * denominator)}
        minimum={1}
        maximum={MAX_LENGTH_STEP_COUNT}
        formatValue={(count) => `${count}/${denominator}`}
        onChange={(count) =>
          editor.getState().runCommand(setMeasureLength, createFraction(count, denominator))
        }
      />
    </ControlRow>
  );
}

export function ConcertKeyNote() {
  const hasTransposingPart = useStoreValue(
    'editor',
    ({ score }) => score?.parts.some((part) => getIntervalFifths(part.transposition) !== 0) ?? false,
  );
  if (!hasTransposingPart) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      Choose the sounding key. Transposing parts follow it.
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tiny,
    padding: spacing.tiny,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  title: { padding: spacing.small },
  apply: { flexGrow: 1 },
  passes: { flexDirection: 'row', flexWrap: 'wrap' },
});
