import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/src/components/controls/AppDialog';
import { Icon } from '@/src/components/controls/Icon';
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

/** Chooses the zoom, the pitch and the part that the Editor shows. The parts come last, since they can fill the screen. */
export function ViewMenu({ zoomPercent, onZoom, onDismiss }: ViewMenuProps) {
  const { setView } = useStores().editor.getState();
  const view = useStoreValue('editor', (state) => state.view);
  const parts = useEditValue(({ score }) => score.parts) ?? [];
  const choosePart = (partId: string | null) => {
    onDismiss();
    setView({ partId });
  };
  return (
    <AppDialog title="View" onDismiss={onDismiss}>
      <View role="menu" style={styles.menu}>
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
        <SwitchRow
          title="Concert pitch"
          detail="Shows transposing parts as they sound"
          icon="transpose"
          value={view.isConcertPitch}
          onChange={(isConcertPitch) => setView({ isConcertPitch })}
        />
        <View style={styles.divider} />
        {[{ id: null, name: 'Full score' }, ...parts].map(({ id, name }) => (
          <Row
            key={id}
            role="menuitem"
            title={name}
            icon={id === null ? 'library' : 'note'}
            isSelected={id === view.partId}
            onPress={() => choosePart(id)}
          >
            {id === view.partId && <Icon name="check" size={20} color="accent" />}
          </Row>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -spacing.card },
  divider: { height: 1, marginVertical: spacing.tiny, backgroundColor: colors.hairline },
});
