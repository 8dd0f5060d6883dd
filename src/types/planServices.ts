export type AdOutcome = 'shown' | 'failed' | 'skipped';

export interface AdRequest {
  /** Whether the user has consented to personalized ads. */
  readonly isPersonalized: boolean;
  /** Called when the ad appears on screen. */
  readonly onDisplay: () => void;
  /** Aborted when the app stops waiting. The ad must not appear afterwards. */
  readonly signal: AbortSignal;
}

export interface Ads {
  /** Resolves when the ad is closed, or when there is none to show. */
  showInterstitial(request: AdRequest): Promise<AdOutcome>;
}

export type Entitlement =
  | { readonly plan: 'free' }
  | {
      readonly plan: 'adFree';
      readonly purchaseToken: string;
      /** Epoch milliseconds. Absent for a purchase that does not expire. */
      readonly expiresAt?: number;
    };

/** The app store's billing. Each method rejects when the store is unreachable. */
export interface Billing {
  /** False in a build that has no connection to a store. */
  readonly isConfigured: boolean;
  getEntitlement(): Promise<Entitlement>;
  buyPlan(): Promise<Entitlement | 'cancelled'>;
  restorePurchases(): Promise<Entitlement>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface CrashReporter {
  /** Reports an error that the app caught. Its message is not sent. */
  reportError(error: Error): void;
}

export interface PlanServices {
  readonly ads: Ads;
  readonly billing: Billing;
  readonly crashReporter: CrashReporter;
  readonly secureStorage: KeyValueStorage;
  readonly settingsStorage: KeyValueStorage;
  /** Milliseconds since the device booted. Setting the clock or restarting the app does not change it. */
  getUptimeMs(): Promise<number>;
}
