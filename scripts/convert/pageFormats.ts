import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { engravePages } from '@/src/engraving/pageLayout';
import type { Page } from '@/src/engraving/types';
import { formatPageSvg } from '@/src/formats/print/pageSvg';
import { formatPrintHtml } from '@/src/formats/print/printHtml';
import { completeTask } from '@/src/score/task';

import { launchChromium } from '../chromium';
import type { ConversionRequest, Converter } from './converter';

function engraveRequest({ score, partId }: ConversionRequest): Page[] {
  const content = partId === null ? ({ kind: 'score' } as const) : ({ kind: 'part', partId } as const);
  return completeTask(engravePages(score, { content, pageSize: 'a4', isConcertPitch: false }));
}

async function writePdf(request: ConversionRequest): Promise<void> {
  const html = completeTask(formatPrintHtml(engraveRequest(request), request.score.title));
  const browser = await launchChromium();
  try {
    const browserPage = await browser.newPage();
    await browserPage.setContent(html);
    await browserPage.pdf({
      path: join(request.outputDirectory, `${request.baseName}.pdf`),
      preferCSSPageSize: true,
    });
  } finally {
    await browser.close();
  }
}

async function writeSvgPages(request: ConversionRequest): Promise<void> {
  for (const [index, page] of engraveRequest(request).entries()) {
    await writeFile(
      join(request.outputDirectory, `${request.baseName}-${index + 1}.svg`),
      formatPageSvg(page),
    );
  }
}

export const PAGE_FORMATS: Record<string, Converter> = { pdf: writePdf, svg: writeSvgPages };
