import { createStore } from 'zustand';

import type { AdRequest, Ads } from '@/src/types/planServices';

import { devSettings } from '../devSettings';
import { waitForDelay } from './delay';

const DISPLAY_DURATION_MS = 2_000;

/** The request that `FakeAdView` is showing. */
export const visibleAdRequest = createStore<AdRequest | null>(() => null);

export const fakeAds: Ads = {
  async showInterstitial(request) {
    if (devSettings.getState().isAdFailing) return 'failed';
    visibleAdRequest.setState(request, true);
    request.onDisplay();
    await waitForDelay(DISPLAY_DURATION_MS);
    visibleAdRequest.setState(null, true);
    return 'shown';
  },
};
