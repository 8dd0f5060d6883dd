export type FilesServices = Record<never, never>;
