import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '@/src/components/controls/Icon';
import { colors, radii, sizes, spacing } from '@/src/theme';

import { getDropIndex } from './dropIndex';

const SHIFT_DURATION_MS = 140;

interface Drag {
  readonly index: number;
  readonly dropIndex: number;
  readonly height: number;
}

/** Returns how far the item at `index` moves aside to open a gap for the dragged item. */
function getShiftY(drag: Drag | null, index: number): number {
  if (!drag) return 0;
  const distance = drag.height + spacing.gap;
  if (index > drag.index && index <= drag.dropIndex) return -distance;
  return index < drag.index && index >= drag.dropIndex ? distance : 0;
}

interface ReorderableItemProps {
  id: string;
  index: number;
  drag: Drag | null;
  onMeasure: (height: number) => void;
  onDrag: (translationY: number) => void;
  onDrop: (translationY: number) => void;
  renderContent: (dragHandle: ReactNode) => ReactNode;
}

function ReorderableItem({
  id,
  index,
  drag,
  onMeasure,
  onDrag,
  onDrop,
  renderContent,
}: ReorderableItemProps) {
  const translationY = useSharedValue(0);
  const isIdle = drag === null;
  const isDragged = drag?.index === index;
  const shiftY = getShiftY(drag, index);
  const animatedStyle = useAnimatedStyle(() => {
    if (isIdle) return { transform: [{ translateY: 0 }] };
    const translateY = isDragged ? translationY.get() : withTiming(shiftY, { duration: SHIFT_DURATION_MS });
    return { transform: [{ translateY }] };
  });
  // With no minimum distance the handle wins over the scroll view and the sheet's own swipe.
  const panGesture = Gesture.Pan()
    .withTestId(`reorder-${id}`)
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => {
      translationY.set(event.translationY);
      onDrag(event.translationY);
    })
    .onEnd((event, isCompleted) => onDrop(isCompleted ? event.translationY : 0));
  const dragHandle = (
    <GestureDetector gesture={panGesture}>
      <View testID="drag-handle" collapsable={false} style={styles.handle}>
        <Icon name="reorder" size={22} color={isDragged ? 'accent' : 'textSecondary'} />
      </View>
    </GestureDetector>
  );
  return (
    <View
      testID="reorderable-item"
      style={isDragged && styles.dragged}
      onLayout={(event) => onMeasure(event.nativeEvent.layout.height)}
    >
      <Animated.View style={[isDragged && styles.outline, animatedStyle]}>
        {renderContent(dragHandle)}
      </Animated.View>
    </View>
  );
}

export interface ReorderableListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, dragHandle: ReactNode) => ReactNode;
  onMove: (item: Item, index: number) => void;
}

/** Reorders by dragging. A screen reader cannot drag, so each item needs its own move actions too. */
export function ReorderableList<Item extends { readonly id: string }>({
  items,
  renderItem,
  onMove,
}: ReorderableListProps<Item>) {
  const heightsRef = useRef(new Map<string, number>());
  const [drag, setDrag] = useState<Drag | null>(null);
  const listHeights = () => items.map(({ id }) => heightsRef.current.get(id) ?? 0);

  const updateDrag = (index: number, translationY: number) => {
    const heights = listHeights();
    const dropIndex = getDropIndex(heights, spacing.gap, index, translationY);
    setDrag((current) =>
      current?.dropIndex === dropIndex ? current : { index, dropIndex, height: heights[index] },
    );
  };
  const finishDrag = (index: number, translationY: number) => {
    setDrag(null);
    onMove(items[index], getDropIndex(listHeights(), spacing.gap, index, translationY));
  };

  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <ReorderableItem
          key={item.id}
          id={item.id}
          index={index}
          drag={drag}
          onMeasure={(height) => heightsRef.current.set(item.id, height)}
          onDrag={(translationY) => updateDrag(index, translationY)}
          onDrop={(translationY) => finishDrag(index, translationY)}
          renderContent={(dragHandle) => renderItem(item, dragHandle)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  dragged: { zIndex: 1 },
  outline: {
    borderRadius: radii.card,
    outlineWidth: 1.5,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
