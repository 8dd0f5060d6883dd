import { createStore } from 'zustand';

import type { ImportReport } from '@/src/formats/importReport';
import { importScore, type ImportResult } from '@/src/formats/importScore';
import { checkContentSize } from '@/src/formats/limits';
import { UnreadableFileError } from '@/src/formats/unreadableFileError';
import { createId } from '@/src/score/id';
import { CancellationError, runTask, throwIfCancelled } from '@/src/score/runTask';
import { describeStorageFailure } from '@/src/storage/errors';
import { encodeSnapshot } from '@/src/storage/snapshots';
import type { SourceFile } from '@/src/types/filesServices';
import type { Services } from '@/src/types/services';

import { createCopyTitle, type LibraryStore } from './storage/libraryStore';

const INACCESSIBLE_FILE_MESSAGE =
  'It could not be opened. Check that it is still there, and choose it again.';

export interface ImportedScore {
  readonly id: string;
  readonly title: string;
  readonly partCount: number;
  readonly measureCount: number;
  readonly report: ImportReport;
  readonly isReplacement: boolean;
}

export type ImportStep =
  | { readonly status: 'idle' | 'picking' }
  | { readonly status: 'saving'; readonly progress?: number }
  | { readonly status: 'reading'; readonly fileName: string; readonly progress?: number }
  | { readonly status: 'duplicate'; readonly title: string }
  | { readonly status: 'done'; readonly score: ImportedScore }
  | { readonly status: 'unreadable' | 'unsaved'; readonly message: string };

export type DuplicateResolution = 'keepBoth' | 'replace';

export interface ImportState {
  readonly step: ImportStep;
  pickFile(): Promise<void>;
  /** Imports the file of an "Open with" request. */
  openFile(uri: string): Promise<void>;
  /** Cancels any other import. `onStored` is called if the score is stored under the id in its file. */
  importFile(source: SourceFile, onStored?: (scoreId: string) => Promise<void>): Promise<void>;
  resolveDuplicate(resolution: DuplicateResolution): Promise<void>;
  /** Stores the score again after the `unsaved` step. */
  retrySaving(): Promise<void>;
  /** Cancels a running import, or leaves a finished one. A write that has started completes. */
  reset(): void;
}

export type ImportStore = ReturnType<typeof createImportStore>;

interface ImportDependencies {
  readonly services: Pick<Services, 'sourceFiles' | 'crashReporter'>;
  readonly library: LibraryStore;
}

/** A score that has been read and waits to be stored. */
interface PendingImport extends ImportResult {
  readonly signal: AbortSignal;
  readonly onStored?: (scoreId: string) => Promise<void>;
  readonly resolution?: DuplicateResolution;
}

export function createImportStore({ services, library }: ImportDependencies) {
  let controller = new AbortController();
  let pendingImport: PendingImport | undefined;

  const store = createStore<ImportState>((_set, get) => ({
    step: { status: 'idle' },
    async pickFile() {
      if (get().step.status === 'picking') return;
      const signal = startRun({ status: 'picking' });
      await importSource(signal, () => services.sourceFiles.pickFile());
    },
    openFile: (uri) =>
      importSource(startRun({ status: 'idle' }), async () => services.sourceFiles.openFile(uri)),
    importFile: (source, onStored) =>
      importSource(startRun({ status: 'reading', fileName: source.name }), async () => source, onStored),
    async resolveDuplicate(resolution) {
      if (pendingImport && get().step.status === 'duplicate')
        await saveImport({ ...pendingImport, resolution });
    },
    async retrySaving() {
      if (pendingImport && get().step.status === 'unsaved') await saveImport(pendingImport);
    },
    reset: () => void startRun({ status: 'idle' }),
  }));

  function startRun(step: ImportStep): AbortSignal {
    controller.abort();
    controller = new AbortController();
    pendingImport = undefined;
    store.setState({ step });
    return controller.signal;
  }

  function showStep(signal: AbortSignal, step: ImportStep): void {
    if (!signal.aborted) store.setState({ step });
  }

  /** A copy that cannot be deleted is no reason to fail the import. */
  function releaseSource(source: SourceFile): void {
    try {
      source.release?.();
    } catch (error) {
      services.crashReporter.reportError(error as Error);
    }
  }

  async function readSource(source: SourceFile, signal: AbortSignal): Promise<ImportResult> {
    const showProgress = (progress?: number) =>
      showStep(signal, { status: 'reading', fileName: source.name, progress });
    try {
      throwIfCancelled(signal);
      checkContentSize(source.byteCount);
      showProgress();
      const bytes = await source.readBytes(signal);
      return await runTask(importScore(bytes, source.name), { signal, onProgress: showProgress });
    } finally {
      releaseSource(source);
    }
  }

  async function importSource(
    signal: AbortSignal,
    getSource: () => Promise<SourceFile | null>,
    onStored?: PendingImport['onStored'],
  ): Promise<void> {
    try {
      const source = await getSource();
      if (!source) throw new CancellationError();
      const result = await readSource(source, signal);
      throwIfCancelled(signal);
      await saveImport({ ...result, signal, onStored });
    } catch (error) {
      if (error instanceof CancellationError) return showStep(signal, { status: 'idle' });
      const isExpected = error instanceof UnreadableFileError;
      if (!isExpected) services.crashReporter.reportError(error as Error);
      showStep(signal, {
        status: 'unreadable',
        message: isExpected ? error.message : INACCESSIBLE_FILE_MESSAGE,
      });
    }
  }

  async function storeScore({
    score,
    report,
    resolution,
    signal,
    onStored,
  }: PendingImport): Promise<ImportStep> {
    const { findSummary, addScore, replaceScore, summaries } = library.getState();
    const existing = await findSummary(score.id);
    if (existing && !resolution) return { status: 'duplicate', title: existing.title };
    const isReplacement = existing !== null && resolution === 'replace';
    const storedScore =
      resolution === 'keepBoth'
        ? { ...score, id: createId(), title: createCopyTitle(score.title, summaries) }
        : score;
    // Compressing the first version takes most of the time of the write, so it runs ahead with progress.
    await encodeSnapshot(storedScore, {
      onProgress: (progress) => showStep(signal, { status: 'saving', progress }),
    });
    await (isReplacement ? replaceScore(storedScore) : addScore(storedScore, 'imported'));
    if (storedScore === score) await onStored?.(score.id);
    const { id, title, parts, measures } = storedScore;
    return {
      status: 'done',
      score: { id, title, partCount: parts.length, measureCount: measures.length, report, isReplacement },
    };
  }

  async function saveImport(pending: PendingImport): Promise<void> {
    showStep(pending.signal, { status: 'saving' });
    const step = await storeScore(pending).catch((error): ImportStep => ({
      status: 'unsaved',
      message: describeStorageFailure(error),
    }));
    if (pending.signal.aborted) return;
    pendingImport = step.status === 'done' ? undefined : pending;
    store.setState({ step });
  }

  return store;
}
