import type { Event, Stackframe } from '@bugsnag/expo';

export const PAYLOAD_VERSION = '4';

const NOTIFIER = { name: 'Stavelet', version: '1', url: 'https://github.com/bugsnag/bugsnag-expo' };
const ERROR_CLASS_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const BUNDLE_NAME_PATTERN = /(index\.android\.bundle|main\.jsbundle)$/;

/** The stack parser also reads lines of a message as frames, so only frames in the app's bundle are kept. */
function selectBundleFrames(frames: readonly Stackframe[]): Stackframe[] {
  return frames.flatMap(({ file, method, lineNumber, columnNumber }) => {
    const bundleName = BUNDLE_NAME_PATTERN.exec(file)?.[0];
    return bundleName ? [{ file: bundleName, method, lineNumber, columnNumber }] : [];
  });
}

/**
 * Returns the body of a request to Bugsnag's Error Reporting API. It copies named fields only:
 * messages, breadcrumbs, metadata and context can quote a score, and the ids identify a device.
 */
export function createCrashPayload(event: Event) {
  const { version, releaseStage, type, versionCode, bundleVersion, inForeground } = event.app;
  const { manufacturer, model, osName, osVersion, totalMemory, time } = event.device;
  return {
    notifier: NOTIFIER,
    events: [
      {
        payloadVersion: PAYLOAD_VERSION,
        severity: event.severity,
        unhandled: event.unhandled,
        exceptions: event.errors.map((error) => ({
          type: error.type,
          errorClass: ERROR_CLASS_PATTERN.test(error.errorClass) ? error.errorClass : 'Error',
          stacktrace: selectBundleFrames(error.stacktrace),
        })),
        app: { version, releaseStage, type, versionCode, bundleVersion, inForeground },
        device: { manufacturer, model, osName, osVersion, totalMemory, time },
      },
    ],
  };
}
