import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/src/components/controls/AppText';
import { C_MAJOR, spellInKey } from '@/src/score/key';
import { MAX_FRET } from '@/src/score/limits';
import type { Fretboard } from '@/src/score/types';
import { colors, radii } from '@/src/theme';

import { ControlCell, MAX_CONTROL_TEXT_SCALE } from './ControlGrid';
import { InputTarget } from './InputTarget';
import { TouchSurface } from './TouchSurface';
import type { TouchTracker } from './touchTracker';
import { useSurfaceScroll } from './useSurfaceScroll';

const FRET_WIDTH = 48;
const STRING_NAME_WIDTH = 28;
const BUTTON_COLUMN_WIDTH = 44;
const INLAY_FRETS = [3, 5, 7, 9, 12, 15, 17, 19, 21, 24];

export interface FretboardSurfaceProps {
  tracker: TouchTracker;
  fretboard: Fretboard;
  width: number;
  height: number;
  onUseKeyboard: () => void;
}

function formatStringName(midiKey: number): string {
  const { step, alter } = spellInKey(midiKey, C_MAJOR);
  return step + ['♭', '', '♯'][alter + 1];
}

function FretNumber({ fret, isHighlighted }: { fret: number; isHighlighted: boolean }) {
  return (
    <View style={[styles.fretNumber, isHighlighted && styles.highlightedFretNumber]}>
      <AppText
        variant="metadata"
        color={isHighlighted ? 'onAccent' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
      >
        {fret}
      </AppText>
    </View>
  );
}

/** The neck from the nut or capo upwards, highest string on top as in TAB. Frets count from the capo. */
export function FretboardSurface({
  tracker,
  fretboard: { tuning, capo },
  width,
  height,
  onUseKeyboard,
}: FretboardSurfaceProps) {
  const stringHeight = height / tuning.length;
  const frets = Array.from({ length: MAX_FRET - capo + 1 }, (_, fret) => fret);
  const targets = tuning.flatMap((_, stringIndex) =>
    frets.map((fret) => ({
      input: { kind: 'fret', string: stringIndex + 1, fret } as const,
      left: fret * FRET_WIDTH,
      top: stringIndex * stringHeight,
      width: FRET_WIDTH,
    })),
  );
  const viewportWidth = width - STRING_NAME_WIDTH - BUTTON_COLUMN_WIDTH;
  const { scrollRef, scrollOffset, scrollToOffset, resetScroll } = useSurfaceScroll(
    tracker,
    targets,
    viewportWidth,
    FRET_WIDTH,
  );
  const scrollByPage = (direction: 1 | -1) => {
    const firstFret = Math.round(scrollOffset.get() / FRET_WIDTH);
    const pageFretCount = Math.floor(viewportWidth / FRET_WIDTH);
    scrollToOffset(Math.max(0, firstFret + direction * pageFretCount) * FRET_WIDTH, true);
  };
  const findInput = (x: number, y: number) =>
    targets.find(({ left, top }) => x >= left && x < left + FRET_WIDTH && y >= top && y < top + stringHeight)
      ?.input;
  return (
    <View
      role="group"
      aria-label={capo > 0 ? `Fretboard, capo ${capo}` : 'Fretboard'}
      style={[styles.neck, { width, height }]}
    >
      <View aria-hidden style={styles.stringNames}>
        {tuning.map((midiKey, stringIndex) => (
          <AppText key={stringIndex} variant="metadata" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
            {formatStringName(midiKey + capo)}
          </AppText>
        ))}
      </View>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => resetScroll(0)}
      >
        <TouchSurface tracker={tracker} findInput={findInput} style={[styles.frets, { height }]}>
          {frets.map((fret) => (
            <View
              key={fret}
              style={[styles.fret, fret === 0 && styles.nut, fret === 0 && capo > 0 && styles.capo]}
            >
              {fret > 0 && INLAY_FRETS.includes(fret + capo) && <View style={styles.inlay} />}
            </View>
          ))}
          {tuning.map((_, stringIndex) => (
            <View
              key={stringIndex}
              style={[
                styles.string,
                { top: (stringIndex + 0.5) * stringHeight - 1, height: 1 + stringIndex / 4 },
              ]}
            />
          ))}
          {targets.map(({ input, left, top }) => (
            <InputTarget
              key={`${input.string} ${input.fret}`}
              tracker={tracker}
              input={input}
              label={`String ${input.string}, fret ${input.fret}`}
              style={[styles.target, { left, top, height: stringHeight }]}
              renderContent={(isHighlighted) => (
                <FretNumber fret={input.fret} isHighlighted={isHighlighted} />
              )}
            />
          ))}
        </TouchSurface>
      </Animated.ScrollView>
      <View style={styles.buttons}>
        <ControlCell
          label="Higher frets"
          caption="High"
          icon="chevronRight"
          onPress={() => scrollByPage(1)}
        />
        <ControlCell label="Lower frets" caption="Low" icon="chevronLeft" onPress={() => scrollByPage(-1)} />
        <ControlCell label="Use keyboard" caption="Keys" icon="keyboard" onPress={onUseKeyboard} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  neck: { flexDirection: 'row', backgroundColor: colors.card },
  stringNames: { width: STRING_NAME_WIDTH, alignItems: 'center', justifyContent: 'space-around' },
  buttons: { width: BUTTON_COLUMN_WIDTH, backgroundColor: colors.screen },
  frets: { flexDirection: 'row' },
  fret: {
    width: FRET_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 2,
    borderColor: colors.fret,
  },
  nut: { borderRightWidth: 5, borderColor: colors.nut },
  capo: { borderColor: colors.accent },
  inlay: { width: 9, height: 9, marginLeft: 2, borderRadius: radii.pill, backgroundColor: colors.string },
  string: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.string },
  target: { position: 'absolute', width: FRET_WIDTH, alignItems: 'center', justifyContent: 'center' },
  fretNumber: {
    minWidth: 22,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  highlightedFretNumber: { minWidth: 26, height: 26, backgroundColor: colors.accent },
});
