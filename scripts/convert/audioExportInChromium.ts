import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from '@playwright/test';
import { build } from 'esbuild';

import { openExportBridge } from '@/src/audio/export/audioExporter';
import type { SampleSetId } from '@/src/playback/sampleSets';
import type { AudioExportBridge, AudioExportRequest } from '@/src/types/audioServices';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../assets/samples');

async function bundlePageScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'audioExportPage.ts')],
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

function readSampleSet(id: SampleSetId): Promise<string> {
  return readFile(path.join(SAMPLE_DIRECTORY, `${id}.flac`), 'base64');
}

/** Runs the app's export code in a page of `browser`, through a bridge that carries only JSON, as a phone's does. */
export async function exportAudioInChromium(browser: Browser, request: AudioExportRequest): Promise<void> {
  const [page, script] = await Promise.all([browser.newPage(), bundlePageScript()]);
  await page.addScriptTag({ content: script });
  const { bridge, completion } = openExportBridge(request, readSampleSet);
  const runPage = async () => {
    await page.exposeFunction('callBridge', async (name: keyof AudioExportBridge, argumentsJson: string) =>
      JSON.stringify((await Reflect.apply(bridge[name], bridge, JSON.parse(argumentsJson))) ?? null),
    );
    await page.evaluate(`runAudioExport(Object.fromEntries(${JSON.stringify(Object.keys(bridge))}.map((name) =>
      [name, async (...args) => JSON.parse(await callBridge(name, JSON.stringify(args)))])))`);
  };
  runPage().catch((error: unknown) => bridge.reportEnd(String(error)));
  await completion.finally(() => page.close());
}
