import { scoreColors, type ScoreColors } from '@/src/theme';

import { useStoreValue } from './useAppContext';

export function useScoreColors(): ScoreColors {
  return useStoreValue('settings', (state) => state.isNightScore) ? scoreColors.night : scoreColors.day;
}
