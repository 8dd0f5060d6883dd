/** A file that the user chose or opened with the app. */
export interface SourceFile {
  readonly name: string;
  readonly byteCount: number;
  readBytes(signal: AbortSignal): Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, if there is one. */
  release?(): void;
}

export interface SourceFiles {
  /** Opens the system file picker. Resolves to `null` when the user cancels. */
  pickFile(): Promise<SourceFile | null>;
  /** Returns the file at the `uri` of an "Open with" request. */
  openFile(uri: string): SourceFile;
}

export interface FileWriter {
  readonly uri: string;
  /** `offset` is at most the current length of the file. */
  write(bytes: Uint8Array, offset: number): void;
  close(): void;
}

export interface PdfSource {
  readonly html: string;
  readonly widthPoints: number;
  readonly heightPoints: number;
}

/** Exports on their way to another app, a printer or a directory. Equal names do not collide. */
export interface TemporaryFiles {
  createFile(name: string): FileWriter;
  /** Resolves to the URI of the file. */
  createPdf(name: string, source: PdfSource): Promise<string>;
  getByteCount(uri: string): number;
  deleteFile(uri: string): void;
  deleteAllFiles(): void;
}

export interface ExportedFile {
  /** A URI from `TemporaryFiles`. */
  readonly uri: string;
  readonly name: string;
  readonly mimeType: string;
  readonly byteCount: number;
}

/** The system dialogs that take a file. A dialog that the user cancels does not reject. */
export interface FileDestinations {
  shareFile(file: ExportedFile): Promise<void>;
  printFile(file: ExportedFile): Promise<void>;
  /** Resolves to whether the file was saved. It never overwrites another file. */
  saveFile(file: ExportedFile): Promise<boolean>;
}

export interface FilesServices {
  readonly sourceFiles: SourceFiles;
  readonly temporaryFiles: TemporaryFiles;
  readonly fileDestinations: FileDestinations;
}
