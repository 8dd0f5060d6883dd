import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { Score } from '@/src/score/types';
import { describeStorageFailure } from '@/src/storage/errors';

import { useStores } from './useAppContext';

/** Adds a score to the Library and opens it in the Editor, once however often it is called. */
export function useAddScore(navigationMethod: 'navigate' | 'replace') {
  const { library } = useStores();
  const navigation = useNavigation();
  // A ref as well as state, since a second tap can arrive before the next render.
  const isLockedRef = useRef(false);
  const [isAdding, setIsAdding] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const releaseLock = useCallback(() => {
    isLockedRef.current = false;
    setIsAdding(false);
  }, []);
  useFocusEffect(releaseLock);

  /** Resolves to whether `score` was stored. */
  async function addScore(score: Score): Promise<boolean> {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    setIsAdding(true);
    setErrorMessage(undefined);
    try {
      await library.getState().addScore(score);
    } catch (error) {
      setErrorMessage(describeStorageFailure(error));
      releaseLock();
      return false;
    }
    if (navigation.isFocused()) {
      router[navigationMethod]({ pathname: '/score/[scoreId]', params: { scoreId: score.id } });
    }
    return true;
  }

  return { addScore, isAdding, errorMessage };
}
