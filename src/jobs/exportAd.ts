import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/src/storage/storedValue';
import type { AdOutcome, AdRequest } from '@/src/types/planServices';
import type { Services } from '@/src/types/services';

export const AD_INTERVAL_MS = 5 * 60_000;
export const AD_LOAD_TIMEOUT_MS = 5_000;
export const AD_DISPLAY_TIMEOUT_MS = 60_000;

const STORAGE_KEY = 'lastAdUptimeMs';

export type ExportAdServices = Pick<Services, 'ads' | 'connectivity' | 'settingsStorage' | 'getUptimeMs'>;

export interface ExportAdOptions {
  isAdFree(): Promise<boolean>;
  readonly isPersonalized: boolean;
  readonly onDisplay?: () => void;
  /** Withdraws the request for an ad when its export is cancelled. */
  readonly signal?: AbortSignal;
}

/** Returns a lower bound of the time between two uptimes, since a reboot resets the uptime to zero. */
function getMinimumElapsedMs(earlierUptimeMs: number, uptimeMs: number): number {
  return uptimeMs >= earlierUptimeMs ? uptimeMs - earlierUptimeMs : uptimeMs;
}

/** Returns a function that shows an ad if one is due. That function always resolves. */
export function createExportAd(services: ExportAdServices) {
  const { ads, connectivity, settingsStorage } = services;
  let lastAdUptimeMs: number | undefined;
  let isRequestPending = false;

  async function recordAd(): Promise<void> {
    lastAdUptimeMs = await services.getUptimeMs();
    await writeStoredValue(settingsStorage, STORAGE_KEY, lastAdUptimeMs);
  }

  async function hasIntervalElapsed(): Promise<boolean> {
    lastAdUptimeMs ??= await readStoredValue(settingsStorage, STORAGE_KEY, z.number());
    if (lastAdUptimeMs === undefined) return true;
    return getMinimumElapsedMs(lastAdUptimeMs, await services.getUptimeMs()) >= AD_INTERVAL_MS;
  }

  async function showAdIfDue(options: ExportAdOptions, request: AdRequest): Promise<AdOutcome> {
    const isDue =
      !(await options.isAdFree()) && (await hasIntervalElapsed()) && (await connectivity.isOnline());
    if (!isDue || request.signal.aborted) return 'skipped';
    const outcome = await ads.showInterstitial(request);
    if (outcome === 'shown') await recordAd();
    return outcome;
  }

  return async function showExportAd(options: ExportAdOptions): Promise<AdOutcome> {
    if (isRequestPending) return 'skipped';
    isRequestPending = true;
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const outcome = await new Promise<AdOutcome>((resolve) => {
      const failAd = () => resolve('failed');
      const onDisplay = () => {
        if (controller.signal.aborted) return;
        clearTimeout(timer);
        timer = setTimeout(failAd, AD_DISPLAY_TIMEOUT_MS);
        // Also recorded here, because the app can be killed before the ad closes.
        recordAd().catch(failAd);
        options.onDisplay?.();
      };
      timer = setTimeout(failAd, AD_LOAD_TIMEOUT_MS);
      options.signal?.addEventListener('abort', () => resolve('skipped'));
      const request = { isPersonalized: options.isPersonalized, onDisplay, signal: controller.signal };
      showAdIfDue(options, request).then(resolve, failAd);
    });
    clearTimeout(timer);
    controller.abort();
    isRequestPending = false;
    return outcome;
  };
}
