import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing, Entitlement } from '@/src/types/planServices';

import { devSettings } from '../devSettings';
import { waitForDelay } from './delay';

const ACCOUNT_PLAN_KEY = 'fakeBilling.accountPlan';
const STORE_DIALOG_DURATION_MS = 1_200;

/** Sets the plan that the fake store account owns. It persists across reloads, as a real account does. */
export function setAccountPlan(plan: Entitlement['plan']): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_PLAN_KEY, plan);
}

async function getEntitlement(): Promise<Entitlement> {
  const { isOffline, purchaseOutcome } = devSettings.getState();
  if (isOffline || purchaseOutcome === 'unavailable') throw new Error('The fake store is unreachable');
  const plan = await AsyncStorage.getItem(ACCOUNT_PLAN_KEY);
  return plan === 'adFree' ? { plan, purchaseToken: 'fake-purchase-token' } : { plan: 'free' };
}

async function restorePurchases(): Promise<Entitlement> {
  await waitForDelay(STORE_DIALOG_DURATION_MS);
  return getEntitlement();
}

export const fakeBilling: Billing = {
  isConfigured: true,
  getEntitlement,
  restorePurchases,
  async buyPlan() {
    const ownedEntitlement = await restorePurchases();
    if (ownedEntitlement.plan === 'adFree') return ownedEntitlement;
    if (devSettings.getState().purchaseOutcome === 'cancel') return 'cancelled';
    await setAccountPlan('adFree');
    return getEntitlement();
  },
};
