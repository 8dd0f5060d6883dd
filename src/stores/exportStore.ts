import { createStore } from 'zustand';

import { EXPORT_FORMATS, type ExportFormat } from '@/src/jobs/export/exportFormats';
import { renderExport, type ExportRequest, type RenderServices } from '@/src/jobs/export/renderExport';
import { createId } from '@/src/score/id';
import { throwIfCancelled } from '@/src/score/runTask';
import type { ExportedFile } from '@/src/types/filesServices';
import type { Services } from '@/src/types/services';

import type { EntitlementStore } from './entitlementStore';
import type { PlaybackStore } from './playbackStore';

export type ExportDestination = 'share' | 'print' | 'save' | 'play';

export interface Delivery {
  readonly destination: ExportDestination;
  /** `open` while the system dialog shows. Only the directory picker tells `saved` from `closed`. */
  readonly status: 'open' | 'closed' | 'saved' | 'failed';
}

type ExportProgress =
  | { readonly status: 'queued' | 'adShowing' }
  | { readonly status: 'failed'; readonly error: string }
  | { readonly status: 'rendering'; readonly progress: number }
  | { readonly status: 'done'; readonly file: ExportedFile; readonly delivery?: Delivery };

export type ExportJob = ExportProgress & {
  readonly id: string;
  readonly scoreId: string;
  readonly format: ExportFormat;
};

export interface ExportState {
  readonly job: ExportJob | null;
  /** Shows an ad if one is due, renders the file and delivers it. Does nothing while there is a job. */
  startExport(request: ExportRequest, destination: ExportDestination): Promise<void>;
  retryExport(): Promise<void>;
  /** Sends the finished file to a destination, again or in addition to the first. */
  deliverFile(destination: ExportDestination): Promise<void>;
  /** Cancels a running job, or leaves a finished one. */
  closeJob(): void;
}

interface ExportDependencies {
  readonly services: RenderServices & Pick<Services, 'fileDestinations' | 'crashReporter'>;
  readonly entitlement: EntitlementStore;
  readonly playback: PlaybackStore;
}

export function createExportStore({ services, entitlement, playback }: ExportDependencies) {
  const { temporaryFiles, fileDestinations, crashReporter } = services;
  let controller = new AbortController();
  /** Holds the score and its pages, so it is kept only while a job has failed. */
  let repeatExport: (() => Promise<void>) | undefined;

  const store = createStore<ExportState>((set, get) => ({
    job: null,
    async startExport(request, destination) {
      if (!get().job) await runJob(request, destination);
    },
    retryExport: async () => repeatExport?.(),
    async deliverFile(destination) {
      const { job } = get();
      if (job?.status !== 'done' || job.delivery?.status === 'open') return;
      const { signal } = controller;
      set({ job: { ...job, delivery: { destination, status: 'open' } } });
      const status = await sendFile(job.file, destination).catch(() => 'failed' as const);
      if (!signal.aborted) set({ job: { ...job, delivery: { destination, status } } });
    },
    closeJob() {
      controller.abort();
      repeatExport = undefined;
      if (playback.getState().playingFileUri !== null) playback.getState().stop();
      set({ job: null });
    },
  }));

  /**
   * Runs at launch and before each export. Deleting a file when the sheet closes would be too early:
   * on Android, the receiving app and the print service read it after their dialog has returned.
   */
  function deleteEarlierFiles(): void {
    try {
      temporaryFiles.deleteAllFiles();
    } catch (error) {
      crashReporter.reportError(error as Error);
    }
  }

  async function sendFile(file: ExportedFile, destination: ExportDestination): Promise<Delivery['status']> {
    if (destination === 'save') return (await fileDestinations.saveFile(file)) ? 'saved' : 'closed';
    if (destination === 'share') await fileDestinations.shareFile(file);
    if (destination === 'print') await fileDestinations.printFile(file);
    if (destination === 'play') playback.getState().playFile(file.uri);
    return 'closed';
  }

  async function runJob(request: ExportRequest, destination: ExportDestination): Promise<void> {
    controller = new AbortController();
    repeatExport = undefined;
    const { signal } = controller;
    const job = { id: createId(), scoreId: request.score.id, format: request.format };
    const showProgress = (progress: ExportProgress) => {
      if (!signal.aborted) store.setState({ job: { ...job, ...progress } });
    };
    const onProgress = (progress: number) => showProgress({ status: 'rendering', progress });
    showProgress({ status: 'queued' });
    playback.getState().stop();
    deleteEarlierFiles();
    try {
      if (EXPORT_FORMATS[request.format].kind !== 'data') {
        await entitlement.getState().showExportAd(() => showProgress({ status: 'adShowing' }), signal);
      }
      onProgress(0);
      const file = await renderExport(request, { services, signal, onProgress });
      throwIfCancelled(signal);
      showProgress({ status: 'done', file });
      await store.getState().deliverFile(destination);
    } catch (error) {
      if (signal.aborted) return;
      crashReporter.reportError(error as Error);
      repeatExport = () => runJob(request, destination);
      showProgress({ status: 'failed', error: String(error) });
    }
  }

  deleteEarlierFiles();
  return store;
}
