import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand';

import { createExportAd, type ExportAdServices } from '@/src/jobs/exportAd';
import { readStoredValue, writeStoredValue } from '@/src/storage/storedValue';
import type { AdOutcome, Entitlement } from '@/src/types/planServices';
import type { Services } from '@/src/types/services';

import type { SettingsStore } from './settingsStore';

const STORAGE_KEY = 'entitlement';

/** The stored record also holds the purchase token, which this schema leaves out of the app's state. */
const verifiedPlanSchema = z.object({
  plan: z.enum(['free', 'adFree']),
  expiresAt: z.number().optional(),
  lastVerified: z.number(),
});

export type BillingAction = 'purchase' | 'restore';
export type BillingOutcome = 'purchased' | 'restored' | 'cancelled' | 'nothingToRestore' | 'unavailable';

export interface EntitlementState {
  readonly plan: Entitlement['plan'];
  /** Epoch milliseconds. */
  readonly expiresAt: number | undefined;
  /** Epoch milliseconds of the store's latest answer. */
  readonly lastVerified: number | undefined;
  readonly pendingAction: BillingAction | null;
  /** The outcome of the latest purchase or restore. */
  readonly outcome: BillingOutcome | null;
  /** Asks the store for the current plan. When it is unreachable, the last verified plan stands. */
  refreshEntitlement(): Promise<void>;
  buyPlan(): Promise<void>;
  restorePurchases(): Promise<void>;
  clearOutcome(): void;
  /**
   * Applies the ad rule before a PDF, PNG or audio export, and resolves when the export can start.
   * It never rejects, and times out if the ad hangs. `onDisplay` is called if an ad appears.
   */
  showExportAd(onDisplay?: () => void, signal?: AbortSignal): Promise<AdOutcome>;
}

export type EntitlementStore = ReturnType<typeof createEntitlementStore>;

interface EntitlementDependencies {
  readonly services: ExportAdServices & Pick<Services, 'billing' | 'secureStorage'>;
  readonly settings: SettingsStore;
}

export function createEntitlementStore({ services, settings }: EntitlementDependencies) {
  const { billing, secureStorage } = services;
  const showExportAd = createExportAd(services);
  const writeMutex = new Mutex();
  let verificationCount = 0;

  const store = createStore<EntitlementState>((set, get) => ({
    plan: 'free',
    expiresAt: undefined,
    lastVerified: undefined,
    pendingAction: null,
    outcome: null,
    async refreshEntitlement() {
      const initialVerificationCount = verificationCount;
      const entitlement = await billing.getEntitlement().catch(() => undefined);
      // An answer that was requested before a purchase must not undo that purchase.
      if (entitlement && verificationCount === initialVerificationCount) await saveEntitlement(entitlement);
    },
    buyPlan: () =>
      runAction('purchase', async () => {
        const result = await billing.buyPlan();
        if (result === 'cancelled' || result.plan === 'free') return 'cancelled';
        await saveEntitlement(result);
        return 'purchased';
      }),
    restorePurchases: () =>
      runAction('restore', async () => {
        const entitlement = await billing.restorePurchases();
        await saveEntitlement(entitlement);
        return entitlement.plan === 'adFree' ? 'restored' : 'nothingToRestore';
      }),
    clearOutcome: () => set({ outcome: null }),
    showExportAd: (onDisplay, signal) =>
      showExportAd({
        isAdFree: () => initialLoad.then(() => get().plan === 'adFree'),
        isPersonalized: settings.getState().adConsent,
        onDisplay,
        signal,
      }),
  }));

  async function loadEntitlement(): Promise<void> {
    const verifiedPlan = await readStoredValue(secureStorage, STORAGE_KEY, verifiedPlanSchema);
    if (verifiedPlan) store.setState(verifiedPlan);
  }

  async function saveEntitlement(entitlement: Entitlement): Promise<void> {
    verificationCount += 1;
    const record = { ...entitlement, lastVerified: Date.now() };
    await initialLoad;
    store.setState({ expiresAt: undefined, ...verifiedPlanSchema.parse(record) });
    // After a failed write, the next launch asks the store again.
    await writeMutex.runExclusive(() => writeStoredValue(secureStorage, STORAGE_KEY, record));
  }

  async function runAction(
    action: BillingAction,
    requestOutcome: () => Promise<BillingOutcome>,
  ): Promise<void> {
    if (store.getState().pendingAction) return;
    store.setState({ pendingAction: action, outcome: null });
    const outcome = await requestOutcome().catch(() => 'unavailable' as const);
    store.setState({ pendingAction: null, outcome });
  }

  const initialLoad = loadEntitlement();
  void store.getState().refreshEntitlement();
  return store;
}
