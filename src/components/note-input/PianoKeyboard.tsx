import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/src/components/controls/AppText';
import type { NoteInput } from '@/src/editing/noteInput';
import { colors, sizes } from '@/src/theme';

import { MAX_CONTROL_TEXT_SCALE } from './ControlGrid';
import { InputTarget } from './InputTarget';
import {
  BLACK_KEY_HEIGHT_RATIO,
  findKeyAt,
  getCenteredOffset,
  isBlackKey,
  layOutKeyboard,
  type KeyRange,
  type PianoKey,
} from './keyboardLayout';
import { RangeStrip } from './RangeStrip';
import { TouchSurface } from './TouchSurface';
import type { TouchTracker } from './touchTracker';
import { useSurfaceScroll } from './useSurfaceScroll';

const RANGE_STRIP_HEIGHT = 28;

export interface PianoKeyboardProps extends KeyRange {
  tracker: TouchTracker;
  /** The key in the middle of the view until the user scrolls. */
  centerKey: number;
  width: number;
  height: number;
  /** A switch beside the range strip. */
  accessory?: ReactNode;
}

function createKeyInput({ midiKey }: PianoKey): NoteInput {
  return { kind: 'key', midiKey };
}

function KeyView({ tracker, pianoKey }: { tracker: TouchTracker; pianoKey: PianoKey }) {
  const { pitch, left, width } = pianoKey;
  const isBlack = isBlackKey(pianoKey);
  const renderName = (isHighlighted: boolean) => (
    <AppText
      variant="metadata"
      color={isHighlighted ? 'onAccent' : 'whiteKeyLabel'}
      maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
    >
      {pitch.step === 'C' ? `C${pitch.octave}` : pitch.step}
    </AppText>
  );
  return (
    <InputTarget
      tracker={tracker}
      input={createKeyInput(pianoKey)}
      label={`${pitch.step}${isBlack ? ' sharp' : ''} ${pitch.octave}`}
      style={[isBlack ? styles.blackKey : styles.whiteKey, { left, width }]}
      highlightStyle={styles.highlightedKey}
      renderContent={isBlack ? undefined : renderName}
    />
  );
}

export function PianoKeyboard({
  tracker,
  lowestKey,
  highestKey,
  centerKey,
  width,
  height,
  accessory,
}: PianoKeyboardProps) {
  const layout = layOutKeyboard({ lowestKey, highestKey }, width);
  const targets = layout.keys.map((key) => ({ ...key, input: createKeyInput(key) }));
  const { scrollRef, scrollOffset, scrollToOffset, resetScroll } = useSurfaceScroll(
    tracker,
    targets,
    width,
    layout.whiteKeyWidth,
  );
  const headerHeight = accessory ? sizes.touchTarget : RANGE_STRIP_HEIGHT;
  const keyHeight = height - headerHeight;

  const scrollToCenterKey = () => resetScroll(getCenteredOffset(layout, centerKey, width));
  const recenterKeys = useEffectEvent(scrollToCenterKey);
  useEffect(() => recenterKeys(), [centerKey]);

  const findInput = (x: number, y: number) => {
    const key = findKeyAt(layout, x, y / keyHeight);
    return key && createKeyInput(key);
  };
  return (
    <View role="group" aria-label="Piano keyboard" style={{ width, height }}>
      <View style={[styles.header, { height: headerHeight }]}>
        <RangeStrip
          layout={layout}
          viewportWidth={width}
          scrollOffset={scrollOffset}
          onScrollTo={scrollToOffset}
        />
        {accessory}
      </View>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToCenterKey}
      >
        <TouchSurface
          tracker={tracker}
          findInput={findInput}
          style={{ width: layout.width, height: keyHeight }}
        >
          {layout.keys.map((key) => (
            <KeyView key={key.midiKey} tracker={tracker} pianoKey={key} />
          ))}
        </TouchSurface>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  whiteKey: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 10,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.screen,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: colors.whiteKey,
  },
  blackKey: {
    position: 'absolute',
    zIndex: 1,
    height: `${BLACK_KEY_HEIGHT_RATIO * 100}%`,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomWidth: 5,
    borderColor: colors.control,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: colors.blackKey,
  },
  highlightedKey: { backgroundColor: colors.accent },
});
