import { MAX_UPLOAD_MEGABYTES } from '@/src/jobs/drive/driveClient';
import type { DriveFailure } from '@/src/jobs/drive/driveRequest';
import type { IconName } from '@/src/theme/icons';

interface FailureDescription {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  /** Absent when another attempt cannot help. */
  readonly actionLabel?: string;
}

const SIGN_IN_LABEL = 'Sign in with Google';

export const DRIVE_FAILURE_DESCRIPTIONS: Record<DriveFailure, FailureDescription> = {
  notConfigured: {
    icon: 'cloud',
    title: 'Drive is not set up',
    message: 'This version of Stavelet cannot sign in to Google. You can still share and open score files.',
  },
  signedOut: {
    icon: 'cloud',
    title: 'Move scores between devices',
    message: 'Stavelet sees only the files that it saves to your Drive.',
    actionLabel: SIGN_IN_LABEL,
  },
  denied: {
    icon: 'account',
    title: 'Sign-in was cancelled',
    message: 'Nothing was transferred. Stavelet needs your permission to use Drive.',
    actionLabel: SIGN_IN_LABEL,
  },
  unauthorized: {
    icon: 'account',
    title: 'Your sign-in has expired',
    message: 'Nothing was transferred. Your scores are safe on this device.',
    actionLabel: SIGN_IN_LABEL,
  },
  offline: {
    icon: 'offline',
    title: 'You are offline',
    message: 'Drive needs a connection. Your scores are safe on this device.',
    actionLabel: 'Try again',
  },
  tooLarge: {
    icon: 'warning',
    title: 'This score is too large for Drive',
    message: `The limit is ${MAX_UPLOAD_MEGABYTES} MB. Export it as a score file and share that instead.`,
  },
  failed: {
    icon: 'warning',
    title: 'Transfer failed, try again',
    message: 'Drive did not answer, is busy or is full. Your scores are safe on this device.',
    actionLabel: 'Try again',
  },
};
