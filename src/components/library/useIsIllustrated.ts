import { useWindowDimensions } from 'react-native';

const MIN_ILLUSTRATED_HEIGHT_POINTS = 560;

/** Returns false on a phone in landscape, where a picture would push the main button under the tab bar. */
export function useIsIllustrated(): boolean {
  return useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT_POINTS;
}
