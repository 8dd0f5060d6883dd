import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from '@/src/types/planServices';

import { createCrashPayload, PAYLOAD_VERSION } from './crashPayload';

/** A fatal error ends the app only after its report is sent, so the wait is short. */
export const DELIVERY_TIMEOUT_MS = 2_000;

export interface CrashReporterOptions {
  /** Without a key, Bugsnag is not started. */
  readonly apiKey: string | undefined;
  readonly notifyUrl: string;
}

/** Bugsnag has two hosts, and the prefix of a key tells which one serves its project. */
export function getNotifyUrl(apiKey: string | undefined): string {
  return apiKey?.startsWith('00000') ? 'https://notify.bugsnag.smartbear.com' : 'https://notify.bugsnag.com';
}

async function sendReport(event: Event, apiKey: string, notifyUrl: string): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DELIVERY_TIMEOUT_MS);
  try {
    await fetch(notifyUrl, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Bugsnag-Api-Key': apiKey,
        'Bugsnag-Payload-Version': PAYLOAD_VERSION,
        'Bugsnag-Sent-At': new Date().toISOString(),
      },
      body: JSON.stringify(createCrashPayload(event)),
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timer);
  }
}

export function startCrashReporter({ apiKey, notifyUrl }: CrashReporterOptions): CrashReporter {
  if (!apiKey) return { reportError: () => {} };
  const client = Bugsnag.createClient({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
    // Bugsnag's own delivery stores a failed report on disk and has no option to drop it. Each report
    // is therefore sent once here, and returning false keeps it out of that queue.
    onError: async (event) => {
      await sendReport(event, apiKey, notifyUrl).catch(() => {});
      return false;
    },
  });
  return { reportError: (error) => client.notify(error) };
}
