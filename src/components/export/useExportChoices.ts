import { useState } from 'react';

import type { PageContent, PageOptions } from '@/src/engraving/pageLayout';
import { useStores } from '@/src/hooks/useAppContext';
import { EXPORT_FORMATS, type ExportFormat } from '@/src/jobs/export/exportFormats';
import { FULL_SCORE_VIEW } from '@/src/score/parts';
import type { Score } from '@/src/score/types';

export interface ExportChoices {
  readonly format: ExportFormat;
  readonly contentKind: PageContent['kind'];
  /** `null` until a part is chosen, which stands for the first part. */
  readonly partId: string | null;
  readonly pageSize: PageOptions['pageSize'];
  /** Applies to the full score. A part is for its player, so it is always at written pitch. */
  readonly isConcertPitch: boolean;
}

export function getPageOptions(score: Score, choices: Omit<ExportChoices, 'format'>): PageOptions {
  const { contentKind, pageSize, isConcertPitch } = choices;
  const partId = choices.partId ?? score.parts[0].id;
  return {
    content: contentKind === 'part' ? { kind: contentKind, partId } : { kind: contentKind },
    pageSize,
    isConcertPitch: isConcertPitch && contentKind === 'score',
  };
}

/** The choices start from what the Editor shows. The content falls back to the score where a format needs that. */
export function useExportChoices(
  scoreId: string,
): [ExportChoices, (changes: Partial<ExportChoices>) => void] {
  const { editor, settings } = useStores();
  const [choices, setChoices] = useState((): ExportChoices => {
    const view = editor.getState().scoreId === scoreId ? editor.getState().view : FULL_SCORE_VIEW;
    return {
      format: 'pdf',
      contentKind: view.partId === null ? 'score' : 'part',
      partId: view.partId,
      pageSize: settings.getState().pageSize,
      isConcertPitch: view.isConcertPitch,
    };
  });
  const isContentSupported = EXPORT_FORMATS[choices.format].contentKinds.includes(choices.contentKind);
  return [
    isContentSupported ? choices : { ...choices, contentKind: 'score' },
    (changes) => setChoices((current) => ({ ...current, ...changes })),
  ];
}
