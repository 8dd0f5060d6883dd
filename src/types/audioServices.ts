export type AudioServices = Record<never, never>;
