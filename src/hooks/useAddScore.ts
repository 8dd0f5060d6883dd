import { router, useNavigation } from 'expo-router';

import type { Score } from '@/src/score/types';

import { useStores } from './useAppContext';
import { useStorageAction } from './useStorageAction';

/** Adds a score to the Library and opens it in the Editor. A double tap adds one score. */
export function useAddScore(navigationMethod: 'navigate' | 'replace', onAdded?: () => void) {
  const { library } = useStores();
  const navigation = useNavigation();
  const { runAction, isRunning, failureMessage } = useStorageAction();

  function addScore(score: Score): void {
    // The second tap can land after the write, while this screen is still sliding away.
    if (!navigation.isFocused()) return;
    runAction(async () => {
      await library.getState().addScore(score);
      onAdded?.();
      if (navigation.isFocused()) router[navigationMethod](`/score/${score.id}`);
    });
  }

  return { addScore, isAdding: isRunning, failureMessage };
}
