import { StyleSheet, View } from 'react-native';

import { ActionMenu, type MenuAction } from '@/src/components/controls/ActionMenu';
import { Row } from '@/src/components/controls/Row';
import { Stepper } from '@/src/components/controls/Stepper';
import { SwitchRow } from '@/src/components/controls/SwitchRow';
import { MAX_ZOOM_PERCENT, MIN_ZOOM_PERCENT } from '@/src/components/score-view/ScoreScrollView';
import { useStores, useStoreValue } from '@/src/hooks/useAppContext';
import { useEditValue } from '@/src/hooks/useEditValue';
import { colors, spacing } from '@/src/theme';

const ZOOM_STEP_PERCENT = 10;

export interface ViewMenuProps {
  zoomPercent: number;
  onZoom: (zoomPercent: number) => void;
  onDismiss: () => void;
}

/** Chooses what the Editor shows: the full score or one part, at which pitch and how large. */
export function ViewMenu({ zoomPercent, onZoom, onDismiss }: ViewMenuProps) {
  const { setView } = useStores().editor.getState();
  const view = useStoreValue('editor', (state) => state.view);
  const parts = useEditValue(({ score }) => score.parts) ?? [];
  const createAction = (title: string, partId: string | null): MenuAction => ({
    title,
    icon: partId === null ? 'library' : 'note',
    isSelected: view.partId === partId,
    onPress: () => setView({ partId }),
  });
  return (
    <ActionMenu
      title="View"
      actions={[createAction('Full score', null), ...parts.map((part) => createAction(part.name, part.id))]}
      onDismiss={onDismiss}
    >
      <View style={styles.divider} />
      <SwitchRow
        title="Concert pitch"
        detail="Shows transposing parts as they sound"
        icon="transpose"
        value={view.isConcertPitch}
        onChange={(isConcertPitch) => setView({ isConcertPitch })}
      />
      <Row title="Zoom" icon="zoomIn">
        <Stepper
          label="zoom"
          value={zoomPercent}
          minimum={MIN_ZOOM_PERCENT}
          maximum={MAX_ZOOM_PERCENT}
          step={ZOOM_STEP_PERCENT}
          formatValue={(percent) => `${percent}%`}
          onChange={onZoom}
        />
      </Row>
    </ActionMenu>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginVertical: spacing.tiny, backgroundColor: colors.hairline },
});
