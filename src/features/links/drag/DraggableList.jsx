import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

// Turns off the default fade of the dragged row; DraggableRow raises it with a shadow instead.
const CELL_ANIMATIONS = { opacity: 1 };

const playImpactHaptic = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
const playSelectionHaptic = () => Haptics.selectionAsync();

function createDragProps(isDragging) {
  return {
    // The pan activates only during a drag, so it never competes with swipe back or pull to refresh.
    panGesture: Gesture.Pan()
      .manualActivation(true)
      .onTouchesMove((event, stateManager) => {
        'worklet';
        if (isDragging.get()) stateManager.activate();
      }),
    onDragStart: () => {
      'worklet';
      isDragging.set(true);
      scheduleOnRN(playImpactHaptic);
    },
    onIndexChange: () => {
      'worklet';
      scheduleOnRN(playSelectionHaptic);
    },
    onDragEnd: () => {
      'worklet';
      isDragging.set(false);
      scheduleOnRN(playImpactHaptic);
    },
  };
}

/** A virtualized list with auto-scroll and haptics, whose rows are dragged by a DragHandle. */
export function DraggableList(listProps) {
  const isDragging = useSharedValue(false);
  const dragProps = useMemo(() => createDragProps(isDragging), [isDragging]);

  return (
    <ReorderableList
      shouldUpdateActiveItem
      cellAnimations={CELL_ANIMATIONS}
      {...dragProps}
      {...listProps}
    />
  );
}
