export type DriveServices = Record<never, never>;
