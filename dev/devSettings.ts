import { createStore } from 'zustand';

export const DRIVE_FAILURES = [
  'none',
  'denySignIn',
  'expiredToken',
  '401',
  '403',
  '429',
  '500',
  'timeout',
  'notConfigured',
] as const;

export const PURCHASE_OUTCOMES = ['succeed', 'cancel', 'unavailable'] as const;

/** What the fakes do. The dev panel and the browser tests change it. */
export interface DevSettings {
  readonly isOffline: boolean;
  readonly isDiskFull: boolean;
  readonly isAdFailing: boolean;
  readonly purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  readonly driveFailure: (typeof DRIVE_FAILURES)[number];
  /** The Google account that sign-in chooses. Each account has its own files on the fake Drive. */
  readonly driveAccount: string;
}

export const devSettings = createStore<DevSettings>(() => ({
  isOffline: false,
  isDiskFull: false,
  isAdFailing: false,
  purchaseOutcome: 'succeed',
  driveFailure: 'none',
  driveAccount: 'musician@stavelet.example',
}));
