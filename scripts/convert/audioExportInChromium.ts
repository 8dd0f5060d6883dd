import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import type { Browser } from '@playwright/test';
import { build } from 'esbuild';

import { openExportBridge } from '@/src/audio/export/audioExporter';
import type { SampleSetId } from '@/src/playback/sampleSets';
import { createId } from '@/src/score/id';
import type { AudioExportBridge, AudioExportRequest } from '@/src/types/audioServices';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../assets/samples');
const PAGE_HTML = '<!doctype html><meta charset="utf-8"><script src="page.js"></script>';

async function bundlePageScript(): Promise<string> {
  const entryPoints = [path.join(__dirname, 'audioExportPage.ts')];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false });
  return outputFiles[0].text;
}

function readSampleSet(id: SampleSetId): Promise<string> {
  return readFile(path.join(SAMPLE_DIRECTORY, `${id}.flac`), 'base64');
}

/** Serves the page and the bridge under `basePath`. HTTP carries the chunks faster than the DevTools protocol. */
function createBridgeServer(basePath: string, script: string, bridge: AudioExportBridge): Server {
  const calls = new Map(Object.entries(bridge).map(([name, call]) => [basePath + name, call]));
  return createServer(async (request, response) => {
    const call = calls.get(request.url ?? '');
    try {
      if (call) response.end(JSON.stringify((await call(...((await json(request)) as unknown[]))) ?? null));
      else if (request.url === basePath) response.end(PAGE_HTML);
      else if (request.url === `${basePath}page.js`) response.end(script);
      else response.writeHead(404).end();
    } catch {
      // The bridge has already ended the export with this error.
      response.writeHead(500).end();
    }
  });
}

/** Runs the app's export code in a page of `browser`, through a bridge that carries only JSON, as a phone's does. */
export async function exportAudioInChromium(browser: Browser, request: AudioExportRequest): Promise<void> {
  const [page, script] = await Promise.all([browser.newPage(), bundlePageScript()]);
  const { bridge, completion } = openExportBridge(request, readSampleSet);
  // The random path keeps other local programs from calling the bridge.
  const basePath = `/${createId()}/`;
  const server = createBridgeServer(basePath, script, bridge).listen(0, '127.0.0.1');
  page.on('crash', () => void bridge.reportEnd('the page crashed'));
  once(server, 'listening')
    .then(() => page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}${basePath}`))
    .catch((error: unknown) => bridge.reportEnd(String(error)));
  try {
    await completion;
  } finally {
    await page.close();
    server.close();
  }
}
