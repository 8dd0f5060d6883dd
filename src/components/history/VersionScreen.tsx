import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/controls/AppText';
import { Button } from '@/src/components/controls/Button';
import { IconButton } from '@/src/components/controls/IconButton';
import { ProgressView } from '@/src/components/controls/ProgressView';
import { StatusView } from '@/src/components/controls/StatusView';
import { formatFullTime } from '@/src/data/timeText';
import { useStores } from '@/src/hooks/useAppContext';
import { useAsyncResult } from '@/src/hooks/useAsyncResult';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { MissingRecordError } from '@/src/storage/errors';
import { colors, sizes, spacing } from '@/src/theme';

import { VersionContent } from './VersionContent';
import { getVersionTitle } from './versionText';

export interface VersionScreenProps {
  scoreId: string;
  versionId: string;
}

/** The read-only preview of a version. */
export function VersionScreen({ scoreId, versionId }: VersionScreenProps) {
  const { history } = useStores();
  const closeScreen = useCloseScreen();
  // A native `SafeAreaView` has no insets until an iOS modal has finished sliding in.
  const { top, right, bottom, left } = useSafeAreaInsets();
  const result = useAsyncResult(
    useCallback(() => history.getState().readPreview(scoreId, versionId), [history, scoreId, versionId]),
  );
  const version = result.status === 'ready' ? result.value.version : null;
  return (
    <View testID="full-screen-modal" style={styles.screen}>
      {/* The root portal host is behind this modal. */}
      <Portal.Host>
        <View
          style={[
            styles.screen,
            { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
          ]}
        >
          <View style={styles.header}>
            <IconButton icon="close" label="Close preview" onPress={closeScreen} />
            <View style={styles.titles}>
              <AppText variant="heading" role="heading" numberOfLines={1}>
                {version ? getVersionTitle(version) : 'Version'}
              </AppText>
              {version && (
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                  {`${formatFullTime(version.createdAt)} · Read-only`}
                </AppText>
              )}
            </View>
          </View>
          {result.status === 'loading' && <ProgressView label="Opening version" />}
          {result.status === 'ready' && <VersionContent preview={result.value} />}
          {result.status === 'failed' && (
            <StatusView
              icon="warning"
              title={
                result.error instanceof MissingRecordError
                  ? 'Version not found'
                  : 'This version could not be read'
              }
              message="Choose another one in Version History."
            >
              <Button label="Go back" onPress={closeScreen} />
            </StatusView>
          )}
        </View>
      </Portal.Host>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.screen,
    paddingVertical: spacing.tiny,
  },
  titles: { flex: 1 },
});
