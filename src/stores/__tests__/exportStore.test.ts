import { strFromU8, unzipSync } from 'fflate';

import { engravePages, type PageContent } from '@/src/engraving/pageLayout';
import { importScore } from '@/src/formats/importScore';
import type { ExportFormat } from '@/src/jobs/export/exportFormats';
import type { ExportRequest } from '@/src/jobs/export/renderExport';
import { completeTask } from '@/src/score/task';
import { createStores } from '@/src/stores/createStores';
import { createAppInstance } from '@/testing/files/transferFixtures';
import { createDuet } from '@/testing/files/transferScores';

const duet = createDuet();
const longDuet = createDuet('Air', 100);
let app: Awaited<ReturnType<typeof createAppInstance>>;

const getExporting = () => app.exporting.getState();
const listTemporaryUris = () => app.services.temporaryFiles.listUris();

function createRequest(format: ExportFormat, content: PageContent = { kind: 'score' }, score = duet) {
  return {
    score,
    format,
    options: { content, pageSize: 'a4', isConcertPitch: false },
    // An "image" holds the index of its first measure.
    capturePage: jest.fn(async (page) => Uint8Array.of(page.systems[0].firstMeasureIndex)),
  } satisfies ExportRequest;
}

async function shareExport(request: ExportRequest) {
  await getExporting().startExport(request, 'share');
  const [file] = app.services.fileDestinations.shareFile.mock.lastCall!;
  return { ...file, bytes: app.services.temporaryFiles.readFile(file.uri) };
}

beforeEach(async () => {
  app = await createAppInstance();
});

describe('files', () => {
  it.each([
    ['pdf', 'Air.pdf', 1],
    ['png', 'Air.png', 1],
    ['musicxml', 'Air.musicxml', 0],
    ['native', 'Air.stavelet', 0],
    ['m4a', 'Air.m4a', 1],
    ['mp3', 'Air.mp3', 1],
    ['wav', 'Air.wav', 1],
    ['midi', 'Air.mid', 0],
  ] as const)('shares %s as %s after %i ads', async (format, name, adCount) => {
    const file = await shareExport(createRequest(format));

    expect(file).toMatchObject({ name, byteCount: file.bytes.length });
    expect(file.byteCount).toBeGreaterThan(0);
    expect(app.services.ads.showInterstitial).toHaveBeenCalledTimes(adCount);
  });

  it('exports one part as MusicXML under its name', async () => {
    const file = await shareExport(createRequest('musicxml', { kind: 'part', partId: duet.parts[1].id }));

    const { score } = completeTask(importScore(file.bytes, file.name));
    expect([file.name, score.parts.map((part) => part.name)]).toEqual(['Air - Cello.musicxml', ['Cello']]);
  });

  it('prints all parts into one PDF, each on its own page', async () => {
    const file = await shareExport(createRequest('pdf', { kind: 'allParts' }));

    expect([file.name, strFromU8(file.bytes).match(/<section>/g)?.length]).toEqual(['Air - Parts.pdf', 2]);
  });

  it('packs several page images into one ZIP, in order', async () => {
    const request = createRequest('png', { kind: 'score' }, longDuet);
    const pages = completeTask(engravePages(longDuet, request.options));

    const file = await shareExport(request);

    expect(file.name).toBe('Air.zip');
    expect(Object.entries(unzipSync(file.bytes)).map(([name, image]) => [name, image[0]])).toEqual(
      pages.map((page, index) => [`Page ${index + 1}.png`, page.systems[0].firstMeasureIndex]),
    );
  });
});

describe('jobs', () => {
  it('goes from queued through the ad and rendering to done', async () => {
    const statuses = new Set<string | undefined>();
    app.exporting.subscribe(({ job }) => statuses.add(job?.status));

    await shareExport(createRequest('pdf'));

    expect([...statuses]).toEqual(['queued', 'adShowing', 'rendering', 'done']);
  });

  it('exports when the ad fails', async () => {
    app.services.ads.showInterstitial.mockRejectedValue(new Error('no fill'));

    expect((await shareExport(createRequest('pdf'))).name).toBe('Air.pdf');
  });

  it('withdraws a loading ad when it is cancelled', async () => {
    const { showInterstitial } = app.services.ads;
    showInterstitial.mockImplementation(({ signal }) => {
      getExporting().closeJob();
      return new Promise((resolve) => setTimeout(() => resolve(signal.aborted ? 'skipped' : 'shown')));
    });

    await getExporting().startExport(createRequest('pdf'), 'share');

    expect(await showInterstitial.mock.results[0].value).toBe('skipped');
  });

  it('starts one job on a double tap', async () => {
    const startExport = () => getExporting().startExport(createRequest('wav'), 'share');

    await Promise.all([startExport(), startExport()]);

    expect(app.services.audioExporter.renderAudio).toHaveBeenCalledTimes(1);
  });

  it('opens one dialog on a double tap after the export', async () => {
    await shareExport(createRequest('pdf'));

    await Promise.all([getExporting().deliverFile('print'), getExporting().deliverFile('print')]);

    expect(app.services.fileDestinations.printFile).toHaveBeenCalledTimes(1);
  });

  describe('after rendering fails', () => {
    beforeEach(async () => {
      app.services.audioExporter.renderAudio.mockImplementationOnce(async ({ writeChunk }) => {
        await writeChunk(Uint8Array.of(1), 0);
        throw new Error('ENOSPC');
      });
      await getExporting().startExport(createRequest('mp3'), 'save');
    });

    it('records the score and the error', () => {
      expect(getExporting().job).toMatchObject({
        scoreId: duet.id,
        status: 'failed',
        error: 'Error: ENOSPC',
      });
    });

    it('leaves no partial file', () => {
      expect(listTemporaryUris()).toEqual([]);
    });

    it('delivers the file on retry', async () => {
      await getExporting().retryExport();

      expect(getExporting().job).toMatchObject({ status: 'done', delivery: { status: 'saved' } });
    });

    it('retries once on a double tap', async () => {
      await Promise.all([getExporting().retryExport(), getExporting().retryExport()]);

      expect(app.services.fileDestinations.saveFile).toHaveBeenCalledTimes(1);
    });
  });

  it('fails when the disk fills up inside a ZIP', async () => {
    const { temporaryFiles } = app.services;
    const { createFile } = temporaryFiles;
    const write = jest.fn().mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });
    jest.spyOn(temporaryFiles, 'createFile').mockImplementation((name) => ({ ...createFile(name), write }));

    await getExporting().startExport(createRequest('png', { kind: 'allParts' }), 'share');

    expect([getExporting().job?.status, listTemporaryUris()]).toEqual(['failed', []]);
  });

  it('stops capturing pages and leaves no file when it is cancelled', async () => {
    const request = createRequest('png', { kind: 'score' }, longDuet);
    request.capturePage.mockImplementation(async () => {
      getExporting().closeJob();
      return Uint8Array.of(1);
    });

    await getExporting().startExport(request, 'share');

    expect(request.capturePage).toHaveBeenCalledTimes(1);
    expect([getExporting().job, listTemporaryUris()]).toEqual([null, []]);
  });

  it('neither shares nor keeps a PDF that the system finishes after Cancel', async () => {
    const { temporaryFiles, fileDestinations } = app.services;
    const { createPdf } = temporaryFiles;
    jest.spyOn(temporaryFiles, 'createPdf').mockImplementation((name, source) => {
      getExporting().closeJob();
      return createPdf(name, source);
    });

    await getExporting().startExport(createRequest('pdf'), 'share');

    expect(fileDestinations.shareFile).not.toHaveBeenCalled();
    expect(listTemporaryUris()).toEqual([]);
  });

  it('keeps the file when saving it fails', async () => {
    app.services.fileDestinations.saveFile.mockRejectedValue(new Error('read-only directory'));

    await getExporting().startExport(createRequest('midi'), 'save');

    expect(getExporting().job).toMatchObject({ status: 'done', delivery: { status: 'failed' } });
  });

  it('stops the finished audio when the job is closed', async () => {
    await getExporting().startExport(createRequest('m4a'), 'play');
    expect(app.playback.getState().playingFileUri).toBe(listTemporaryUris()[0]);

    getExporting().closeJob();

    expect(app.playback.getState().playingFileUri).toBeNull();
  });
});

describe('temporary files', () => {
  it('keeps only the latest export', async () => {
    await shareExport(createRequest('wav'));
    getExporting().closeJob();

    const { uri } = await shareExport(createRequest('midi'));

    expect(listTemporaryUris()).toEqual([uri]);
  });

  it('deletes the latest export at the next launch', async () => {
    await shareExport(createRequest('wav'));

    createStores(app.services);

    expect(listTemporaryUris()).toEqual([]);
  });
});
