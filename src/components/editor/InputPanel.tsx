import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InputSurface } from '@/src/components/note-input/InputSurface';
import { PitchPanel } from '@/src/components/note-input/PitchPanel';
import type { PanelName } from '@/src/components/note-input/ToolRow';
import { PalettePanel } from '@/src/components/palette/PalettePanel';
import { colors } from '@/src/theme';

export interface InputPanelProps {
  width: number;
  /** Absent beside the score, where the panel is as high as the score. */
  height?: number;
  openPanel: PanelName | null;
}

/** The input surface, and the Palette or the pitch controls over it. Covered, it keeps its scroll position. */
export function InputPanel({ width, height, openPanel }: InputPanelProps) {
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const panelHeight = height ?? measuredHeight;
  const isCovered = openPanel === 'palette' || openPanel === 'pitch';
  return (
    <View style={{ width, height }} onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}>
      <View aria-hidden={isCovered} style={[StyleSheet.absoluteFill, isCovered && styles.coveredSurface]}>
        {panelHeight > 0 && <InputSurface width={width} height={panelHeight} />}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {openPanel === 'palette' ? <PalettePanel /> : <PitchPanel height={panelHeight} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  coveredSurface: { opacity: 0, pointerEvents: 'none' },
  cover: { backgroundColor: colors.screen },
});
