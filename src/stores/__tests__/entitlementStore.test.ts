import { AD_DISPLAY_TIMEOUT_MS, AD_INTERVAL_MS, AD_LOAD_TIMEOUT_MS } from '@/src/jobs/exportAd';
import type { Entitlement } from '@/src/types/planServices';
import { AD_FREE_ENTITLEMENT, createTestPlanServices } from '@/testing/plan';

import { createEntitlementStore } from '../entitlementStore';
import { createSettingsStore } from '../settingsStore';

const ONE_DAY_MS = 86_400_000;

const createServices = () => ({
  ...createTestPlanServices(),
  connectivity: { isOnline: jest.fn(async () => true) },
});
const createPendingPromise = () => new Promise<never>(() => {});

let services: ReturnType<typeof createServices>;

async function launchApp() {
  const settings = createSettingsStore({ services });
  const store = createEntitlementStore({ services, settings });
  await jest.advanceTimersByTimeAsync(0);
  return { settings, store, ...store.getState() };
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createServices();
});

describe('the ad rule', () => {
  it('shows a free user an ad and tells the caller', async () => {
    const onDisplay = jest.fn();

    expect(await (await launchApp()).showExportAd(onDisplay)).toBe('shown');
    expect(onDisplay).toHaveBeenCalledTimes(1);
  });

  it.each([
    [AD_INTERVAL_MS - 1, 'skipped'],
    [AD_INTERVAL_MS, 'shown'],
  ])('resolves a request %i ms after an ad as %s', async (elapsedMs, expectedOutcome) => {
    const { showExportAd } = await launchApp();
    await showExportAd();

    jest.advanceTimersByTime(elapsedMs);

    expect(await showExportAd()).toBe(expectedOutcome);
  });

  it.each([0, ONE_DAY_MS, -ONE_DAY_MS])(
    'keeps the interval over a restart and a clock change of %i ms',
    async (shiftMs) => {
      await (await launchApp()).showExportAd();

      jest.setSystemTime(Date.now() + shiftMs);

      expect(await (await launchApp()).showExportAd()).toBe('skipped');
    },
  );

  it.each([
    [60_000, 'skipped'],
    [AD_INTERVAL_MS, 'shown'],
  ])('resolves a request %i ms after a reboot as %s', async (uptimeMs, expectedOutcome) => {
    services.getUptimeMs.mockResolvedValue(ONE_DAY_MS);
    await (await launchApp()).showExportAd();

    services.getUptimeMs.mockResolvedValue(uptimeMs);

    expect(await (await launchApp()).showExportAd()).toBe(expectedOutcome);
  });

  it('shows one ad for two simultaneous exports', async () => {
    const { showExportAd } = await launchApp();

    expect(await Promise.all([showExportAd(), showExportAd()])).toEqual(['shown', 'skipped']);
  });

  it('requests no ad offline', async () => {
    services.connectivity.isOnline.mockResolvedValue(false);

    await (await launchApp()).showExportAd();

    expect(services.ads.showInterstitial).not.toHaveBeenCalled();
  });

  it('requests no ad for an ad-free user whose stored plan is still loading', async () => {
    await (await launchApp()).buyPlan();
    services.billing.getEntitlement.mockImplementation(createPendingPromise);

    await createEntitlementStore({ services, settings: createSettingsStore({ services }) })
      .getState()
      .showExportAd();

    expect(services.ads.showInterstitial).not.toHaveBeenCalled();
  });

  it.each([true, false])('passes adConsent %s to the ad service', async (adConsent) => {
    const { settings, showExportAd } = await launchApp();
    settings.getState().updateSettings({ adConsent });

    await showExportAd();

    expect(services.ads.showInterstitial.mock.calls[0][0].isPersonalized).toBe(adConsent);
  });

  it('resolves when the ad service throws', async () => {
    services.ads.showInterstitial.mockRejectedValue(new Error('no fill'));

    expect(await (await launchApp()).showExportAd()).toBe('failed');
  });

  it('does not start the interval after a failed ad', async () => {
    services.ads.showInterstitial.mockResolvedValueOnce('failed');
    const { showExportAd } = await launchApp();
    await showExportAd();

    expect(await showExportAd()).toBe('shown');
  });

  it('aborts an ad that does not load', async () => {
    services.ads.showInterstitial.mockImplementation(createPendingPromise);
    const outcome = (await launchApp()).showExportAd();

    await jest.advanceTimersByTimeAsync(AD_LOAD_TIMEOUT_MS);

    expect(await outcome).toBe('failed');
    expect(services.ads.showInterstitial.mock.calls[0][0].signal.aborted).toBe(true);
  });

  it('waits for a visible ad until the display timeout', async () => {
    services.ads.showInterstitial.mockImplementation(({ onDisplay }) => {
      onDisplay();
      return createPendingPromise();
    });
    const onOutcome = jest.fn();
    void (await launchApp()).showExportAd().then(onOutcome);

    await jest.advanceTimersByTimeAsync(AD_DISPLAY_TIMEOUT_MS - 1);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onOutcome).toHaveBeenCalledWith('failed');
  });
});

describe('the plan', () => {
  it('keeps the purchase token in secure storage only', async () => {
    const { store, buyPlan } = await launchApp();

    await buyPlan();

    const { purchaseToken } = AD_FREE_ENTITLEMENT;
    expect([...services.secureStorage.items.values()].join()).toContain(purchaseToken);
    expect(JSON.stringify([store.getState(), [...services.settingsStorage.items]])).not.toContain(
      purchaseToken,
    );
  });

  it('keeps the last verified plan when the store is unreachable', async () => {
    await (await launchApp()).buyPlan();

    services.billing.getEntitlement.mockRejectedValue(new Error('unreachable'));

    expect((await launchApp()).plan).toBe('adFree');
  });

  it('returns to the free plan and deletes the token when the store reports a lapse', async () => {
    await (await launchApp()).buyPlan();

    services.billing.getEntitlement.mockResolvedValue({ plan: 'free' });

    expect((await launchApp()).plan).toBe('free');
    expect([...services.secureStorage.items.values()].join()).not.toContain(
      AD_FREE_ENTITLEMENT.purchaseToken,
    );
  });

  it('ignores a slow answer that was requested before a purchase', async () => {
    let resolveEntitlement = (_entitlement: Entitlement) => {};
    services.billing.getEntitlement.mockReturnValue(new Promise((resolve) => (resolveEntitlement = resolve)));
    const { store, buyPlan } = await launchApp();
    await buyPlan();

    resolveEntitlement({ plan: 'free' });
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().plan).toBe('adFree');
  });

  it('starts one purchase for two calls', async () => {
    const { buyPlan } = await launchApp();

    await Promise.all([buyPlan(), buyPlan()]);

    expect(services.billing.buyPlan).toHaveBeenCalledTimes(1);
  });
});
