import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/src/components/controls/Banner';
import { IconButton } from '@/src/components/controls/IconButton';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { STORAGE_FULL_MESSAGE, type StorageFailure } from '@/src/storage/errors';

const FAILURE_MESSAGES: Record<StorageFailure, string> = {
  storageFull: STORAGE_FULL_MESSAGE,
  failed: 'Saving failed — keep Stavelet open while it tries again',
};

export interface SaveFailureBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while saving works. */
export function SaveFailureBanner({ style }: SaveFailureBannerProps) {
  const { saving } = useStores();
  const failure = useStoreValue('saving', ({ status }) =>
    status === 'storageFull' || status === 'failed' ? status : null,
  );
  if (failure === null) return null;
  return (
    <View style={style}>
      <Banner isError message={FAILURE_MESSAGES[failure]}>
        <IconButton
          icon="retry"
          label="Try saving now"
          onPress={() => void saving.getState().retrySaving()}
        />
      </Banner>
    </View>
  );
}
