import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Badge } from '@/src/components/controls/Badge';
import { Icon } from '@/src/components/controls/Icon';
import { IconButton } from '@/src/components/controls/IconButton';
import { Touchable } from '@/src/components/controls/Touchable';
import { formatByteCount } from '@/src/data/quantityText';
import { formatClockTime, formatFullTime } from '@/src/data/timeText';
import type { Version } from '@/src/storage/versionRows';
import { spacing } from '@/src/theme';

import { getVersionTitle } from './versionText';

export interface VersionRowProps {
  version: Version;
  /** Whether the score has not changed since this version. */
  isCurrent: boolean;
  onPreview: () => void;
  onName: () => void;
}

export function VersionRow({ version, isCurrent, onPreview, onName }: VersionRowProps) {
  const title = getVersionTitle(version);
  const description = `${title}, ${formatFullTime(version.createdAt)}`;
  const size = formatByteCount(version.sizeBytes);
  return (
    <View style={styles.row}>
      <Touchable
        label={isCurrent ? `${description}, current` : description}
        hint={`${size}. Opens a preview`}
        onPress={onPreview}
        style={styles.content}
      >
        <AppText variant="value" color="textSecondary">
          {formatClockTime(version.createdAt)}
        </AppText>
        <View style={styles.texts}>
          <AppText variant={version.label === null ? 'body' : 'heading'} numberOfLines={2}>
            {title}
          </AppText>
          <View style={styles.details}>
            {version.label !== null && <Icon name="bookmark" size={14} color="accent" />}
            <AppText variant="metadata" color="textMuted">
              {size}
            </AppText>
          </View>
        </View>
        {isCurrent && <Badge text="Current" />}
      </Touchable>
      <IconButton icon="edit" color="textSecondary" label={`Name version: ${description}`} onPress={onName} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.tiny },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    paddingLeft: spacing.card,
    paddingRight: spacing.tiny,
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
