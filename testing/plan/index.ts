import type { AdOutcome, AdRequest, Entitlement, PlanServices } from '@/src/types/planServices';

export const AD_FREE_ENTITLEMENT = { plan: 'adFree', purchaseToken: 'test-purchase-token' } as const;

function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
  };
}

export function createTestPlanServices() {
  let entitlement: Entitlement = { plan: 'free' };
  return {
    ads: {
      showInterstitial: jest.fn(async ({ onDisplay }: AdRequest): Promise<AdOutcome> => {
        onDisplay();
        return 'shown';
      }),
    },
    billing: {
      isConfigured: true as boolean,
      getEntitlement: jest.fn(async () => entitlement),
      buyPlan: jest.fn(async (): Promise<Entitlement | 'cancelled'> => (entitlement = AD_FREE_ENTITLEMENT)),
      restorePurchases: jest.fn(async () => entitlement),
    },
    crashReporter: { reportError: jest.fn<void, [Error]>() },
    secureStorage: createMemoryStorage(),
    settingsStorage: createMemoryStorage(),
    getUptimeMs: jest.fn(async () => performance.now()),
  } satisfies PlanServices;
}
