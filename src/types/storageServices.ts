export type StorageServices = Record<never, never>;
