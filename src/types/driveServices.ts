/** Access to the files that the app itself creates, and to nothing else in the user's Drive. */
export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.file';

export interface GoogleAuthorization {
  /** False in a build without an OAuth client id. */
  isConfigured(): boolean;
  /** Shows the account chooser and resolves to whether the user granted `DRIVE_SCOPE`. */
  signIn(): Promise<boolean>;
  signOut(): Promise<void>;
  /** Resolves to `null` when the user is signed out. */
  getAccessToken(): Promise<string | null>;
  /** Makes the next `getAccessToken` request a new token. */
  discardAccessToken(accessToken: string): Promise<void>;
}

export interface DriveServices {
  readonly googleAuthorization: GoogleAuthorization;
  /** The origin of the Drive API, without a trailing slash. */
  readonly driveBaseUrl: string;
}
