/** The app includes no ad network and no billing library; docs/releasing.md describes how to add them. */
import type { Ads, Billing } from '@/src/types/planServices';

export const unconfiguredAds: Ads = { showInterstitial: async () => 'skipped' };

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('billing.isConfigured is false: this build has no store connection'));
}

export const unconfiguredBilling: Billing = {
  isConfigured: false,
  getEntitlement: rejectRequest,
  buyPlan: rejectRequest,
  restorePurchases: rejectRequest,
};
