import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { NotationIcon } from '@/src/components/controls/NotationIcon';
import type { MusicGlyphName } from '@/src/engraving/fonts/musicGlyphs.generated';
import { DRUM_KIT, type Drum } from '@/src/score/drums';
import type { Notehead } from '@/src/score/types';
import { colors, radii } from '@/src/theme';

import { MAX_CONTROL_TEXT_SCALE } from './ControlGrid';
import { InputTarget } from './InputTarget';
import { TouchSurface } from './TouchSurface';
import type { TouchTracker } from './touchTracker';

const DRUMS: readonly Drum[] = Object.values(DRUM_KIT);
const MIN_TWO_ROW_WIDTH = 640;

const NOTEHEAD_GLYPHS: Record<Notehead, MusicGlyphName> = {
  x: 'noteheadXBlack',
  circleX: 'noteheadCircleX',
  diamond: 'noteheadDiamondBlack',
  triangle: 'noteheadTriangleUpBlack',
  slash: 'noteheadSlashHorizontalEnds',
};

export interface DrumPadsProps {
  tracker: TouchTracker;
  width: number;
  height: number;
}

function arrangeDrums(width: number): Drum[][] {
  const rowCount = width >= MIN_TWO_ROW_WIDTH ? 2 : 4;
  const columnCount = Math.ceil(DRUMS.length / rowCount);
  return Array.from({ length: rowCount }, (_, row) =>
    DRUMS.slice(row * columnCount, (row + 1) * columnCount),
  );
}

function PadFace({ drum, isHighlighted }: { drum: Drum; isHighlighted: boolean }) {
  const { notehead } = drum.note;
  const color = isHighlighted ? 'accent' : 'text';
  return (
    <View style={[styles.face, isHighlighted && styles.highlightedFace]}>
      <NotationIcon
        glyph={notehead ? NOTEHEAD_GLYPHS[notehead] : 'noteheadBlack'}
        staffSpace={8}
        color={color}
      />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.name}
      >
        {drum.name}
      </AppText>
    </View>
  );
}

function createDrumInput(drum: Drum) {
  return { kind: 'drum', drumKey: drum.note.drumKey } as const;
}

export function DrumPads({ tracker, width, height }: DrumPadsProps) {
  const rows = arrangeDrums(width);
  const findInput = (x: number, y: number) => {
    const row = rows.at(Math.floor((y / height) * rows.length));
    const drum = row?.at(Math.floor((x / width) * row.length));
    return drum && createDrumInput(drum);
  };
  return (
    <View role="group" aria-label="Drum pads">
      <TouchSurface tracker={tracker} findInput={findInput} style={{ width, height }}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((drum) => (
              <InputTarget
                key={drum.name}
                tracker={tracker}
                input={createDrumInput(drum)}
                label={drum.name}
                style={styles.pad}
                renderContent={(isHighlighted) => <PadFace drum={drum} isHighlighted={isHighlighted} />}
              />
            ))}
          </View>
        ))}
      </TouchSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pad: { flex: 1, padding: 2.5 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  highlightedFace: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  name: { fontWeight: '600' },
});
