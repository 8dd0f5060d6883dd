import { router } from 'expo-router';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Button } from '@/src/components/controls/Button';
import { StatusView } from '@/src/components/controls/StatusView';
import { MUSIC_GLYPHS } from '@/src/engraving/fonts/musicGlyphs.generated';
import { FONT_UNITS_PER_EM, STAFF_SPACES_PER_EM } from '@/src/engraving/fonts/types';
import { colors } from '@/src/theme';

const STAFF_SPACE_POINTS = 15;
const WIDTH_POINTS = 220;
const HEIGHT_POINTS = 120;
const STAFF_LINE_YS = [25, 40, 55, 70, 85];
const CLEF_SCALE = (STAFF_SPACE_POINTS * STAFF_SPACES_PER_EM) / FONT_UNITS_PER_EM;

function EmptyStaff() {
  return (
    <View aria-hidden>
      <Svg width={WIDTH_POINTS} height={HEIGHT_POINTS}>
        <Defs>
          <LinearGradient id="staffFade" x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.textDisabled} />
            <Stop offset="1" stopColor={colors.screen} />
          </LinearGradient>
        </Defs>
        {STAFF_LINE_YS.map((y) => (
          <Rect key={y} y={y - 0.5} width={WIDTH_POINTS} height={1} fill="url(#staffFade)" />
        ))}
        <Path
          d={`M0 0${MUSIC_GLYPHS.gClef.outline}`}
          transform={`translate(${STAFF_SPACE_POINTS} ${STAFF_LINE_YS[3]}) scale(${CLEF_SCALE})`}
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}

export function EmptyLibrary() {
  return (
    <StatusView
      illustration={<EmptyStaff />}
      title="No scores yet"
      message="Write a melody, hear it played and print it. Everything works offline."
    >
      <Button label="Create" onPress={() => router.navigate('/new-score')} />
      <Button label="Import a file" variant="text" onPress={() => router.navigate('/import')} />
    </StatusView>
  );
}
