import { useEffect, useMemo, useState } from 'react';

import { engravePages, type PageOptions } from '@/src/engraving/pageLayout';
import type { Page } from '@/src/engraving/types';
import { runTask } from '@/src/score/runTask';
import type { Score } from '@/src/score/types';

import { getPageOptions, type ExportChoices } from './useExportChoices';

export type PagePreview =
  | { readonly status: 'engraving' | 'failed'; readonly pages?: undefined }
  | { readonly status: 'ready'; readonly pages: readonly Page[] };

/** Engraves the pages for `choices` between frames. `isPaused` leaves the thread to a running export. */
export function usePagePreview(score: Score | null, choices: ExportChoices, isPaused: boolean): PagePreview {
  const { contentKind, partId, pageSize, isConcertPitch } = choices;
  const options = useMemo(
    () => score && getPageOptions(score, { contentKind, partId, pageSize, isConcertPitch }),
    [score, contentKind, partId, pageSize, isConcertPitch],
  );
  const [result, setResult] = useState<{ options: PageOptions; preview: PagePreview }>();
  const isCurrent = result !== undefined && result.options === options;

  useEffect(() => {
    if (!score || !options || isCurrent || isPaused) return;
    const controller = new AbortController();
    const showPreview = (preview: PagePreview) => {
      if (!controller.signal.aborted) setResult({ options, preview });
    };
    runTask(engravePages(score, options), { signal: controller.signal }).then(
      (pages) => showPreview({ status: 'ready', pages }),
      () => showPreview({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [score, options, isCurrent, isPaused]);

  return isCurrent ? result.preview : { status: 'engraving' };
}
