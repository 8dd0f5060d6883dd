import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { SegmentedControl } from '@/src/components/controls/SegmentedControl';
import { PAGE_SIZE_OPTIONS } from '@/src/data/pageSizes';
import { formatCount } from '@/src/data/quantityText';
import { EXPORT_FORMATS } from '@/src/jobs/export/exportFormats';
import { getAudibleVolume } from '@/src/playback/mix';
import type { Part, Score } from '@/src/score/types';
import { spacing } from '@/src/theme';

import { PageThumbnail } from './PageThumbnail';
import { PartPicker } from './PartPicker';
import { getPageOptions, type ExportChoices } from './useExportChoices';
import type { PagePreview } from './usePagePreview';

const CONTENT_LABELS = { score: 'Score', part: 'Part', allParts: 'All' } as const;

export interface ContentOptionsProps {
  score: Score;
  choices: ExportChoices;
  preview: PagePreview;
  onChange: (changes: Partial<ExportChoices>) => void;
  onViewPages: () => void;
}

function describeContent({ score, choices, preview }: ContentOptionsProps): string {
  const partCount = formatCount(choices.contentKind === 'part' ? 1 : score.parts.length, 'part');
  if (EXPORT_FORMATS[choices.format].kind !== 'pages') {
    return `${partCount} · ${formatCount(score.measures.length, 'measure')}`;
  }
  if (!preview.pages) return preview.status === 'failed' ? 'No preview' : 'Counting pages…';
  const options = getPageOptions(score, choices);
  const pageCount = formatCount(preview.pages.length, 'page');
  if (choices.contentKind === 'allParts') return `${partCount} · ${pageCount}`;
  return options.isConcertPitch ? `${pageCount} · Concert pitch` : pageCount;
}

function formatNames(parts: readonly Part[]): string {
  return parts.map((part) => part.name).join(', ');
}

function describeMix({ parts }: Score): string {
  const audibleParts = parts.filter((part) => getAudibleVolume(part, parts) > 0);
  if (audibleParts.length === 0) return 'Every part is muted, so the file will be silent.';
  if (audibleParts.length === parts.length) return 'Every part sounds, at its volume in Instruments.';
  const silentParts = parts.filter((part) => !audibleParts.includes(part));
  return silentParts.length < audibleParts.length
    ? `Mute and solo leave out: ${formatNames(silentParts)}`
    : `Mute and solo leave only: ${formatNames(audibleParts)}`;
}

export function ContentOptions(props: ContentOptionsProps) {
  const { score, choices, preview, onChange, onViewPages } = props;
  const { kind, contentKinds } = EXPORT_FORMATS[choices.format];
  const { content } = getPageOptions(score, choices);
  return (
    <View style={styles.row}>
      <PageThumbnail preview={preview} onPress={onViewPages} />
      <View style={styles.controls}>
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {score.title}
          </AppText>
          <AppText variant="detail" color="textSecondary" aria-live="polite">
            {describeContent(props)}
          </AppText>
        </View>
        {(kind === 'audio' || choices.format === 'midi') && (
          <AppText variant="detail" numberOfLines={5}>
            {describeMix(score)}
          </AppText>
        )}
        {contentKinds.length > 1 && (
          <SegmentedControl
            label="Whole score, one part or all parts"
            options={contentKinds.map((value) => ({ value, label: CONTENT_LABELS[value] }))}
            value={choices.contentKind}
            onChange={(contentKind) => onChange({ contentKind })}
          />
        )}
        {content.kind === 'part' && (
          <PartPicker score={score} partId={content.partId} onChange={(partId) => onChange({ partId })} />
        )}
        {kind === 'pages' && (
          <SegmentedControl
            label="Page size"
            options={PAGE_SIZE_OPTIONS}
            value={choices.pageSize}
            onChange={(pageSize) => onChange({ pageSize })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.screen },
  controls: { flex: 1, gap: spacing.gap },
  texts: { gap: 2 },
});
