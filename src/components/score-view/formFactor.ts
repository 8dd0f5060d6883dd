import { listStaves } from '@/src/editing/selection';
import type { Score, ScoreViewOptions } from '@/src/score/types';

import type { Size } from './scoreFrame';

export type FormFactor = 'phone' | 'landscapePhone' | 'tablet';

const MIN_TABLET_WIDTH = 700;
const MAX_LANDSCAPE_PHONE_HEIGHT = 480;

/** Points for each staff space at 100% zoom. */
const STAFF_SPACES: Record<FormFactor, number> = { phone: 7.5, landscapePhone: 6.5, tablet: 10 };
/** An ensemble starts smaller, so that more of a system is in view. */
const ENSEMBLE_STAFF_COUNT = 4;
const ENSEMBLE_SCALE = 0.8;

export function getFormFactor({ width, height }: Size): FormFactor {
  if (height < MAX_LANDSCAPE_PHONE_HEIGHT && width > height) return 'landscapePhone';
  return width >= MIN_TABLET_WIDTH ? 'tablet' : 'phone';
}

export function getDefaultStaffSpace(formFactor: FormFactor, score: Score, view: ScoreViewOptions): number {
  const isEnsemble = listStaves(score, view.partId).length >= ENSEMBLE_STAFF_COUNT;
  return STAFF_SPACES[formFactor] * (isEnsemble ? ENSEMBLE_SCALE : 1);
}
