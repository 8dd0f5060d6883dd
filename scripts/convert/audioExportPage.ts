// The script of the page that audioExportInChromium.ts opens in place of the app's WebView.
import { runAudioExport } from '@/src/audio/export/runAudioExport';

function createCall(name: string) {
  return async (...args: unknown[]) => {
    // Chromium copies a string body to the DevTools client, and not a Blob.
    const response = await fetch(name, { method: 'POST', body: new Blob([JSON.stringify(args)]) });
    if (!response.ok) throw new Error(`${name} failed with status ${response.status}`);
    return response.json();
  };
}

void runAudioExport({
  readRequest: createCall('readRequest'),
  readSampleSet: createCall('readSampleSet'),
  writeChunk: createCall('writeChunk'),
  reportProgress: createCall('reportProgress'),
  reportEnd: createCall('reportEnd'),
});
