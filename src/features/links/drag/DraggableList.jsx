import * as Haptics from 'expo-haptics';
import { cloneElement, useMemo, useState } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '@/hooks/useStableCallback';

// Turns off the default fade of the dragged row; DraggableRow raises it with a shadow instead.
const CELL_ANIMATIONS = { opacity: 1 };

function playSelectionHaptic() {
  Haptics.selectionAsync();
}

function createDragProps(isDragging, onDraggingChange) {
  return {
    // The pan activates only during a drag, so it never competes with swipe back or pull to refresh.
    panGesture: Gesture.Pan()
      .manualActivation(true)
      .onTouchesMove((event, stateManager) => {
        'worklet';
        if (isDragging.get() && event.state !== State.ACTIVE) stateManager.activate();
      }),
    onDragStart: () => {
      'worklet';
      isDragging.set(true);
      scheduleOnRN(onDraggingChange, true);
    },
    onIndexChange: () => {
      'worklet';
      scheduleOnRN(playSelectionHaptic);
    },
    onDragEnd: () => {
      'worklet';
      isDragging.set(false);
      scheduleOnRN(onDraggingChange, false);
    },
  };
}

/**
 * A virtualized list with auto-scroll and haptics, whose rows are dragged by a DragHandle. A drag
 * tracks row indexes, so `data` is held constant during it, and `onReorder(data, { from, to })`
 * receives the data that the indexes refer to.
 */
export function DraggableList({ data, onReorder, refreshControl, ...listProps }) {
  const [drag, setDrag] = useState({ isActive: false, data });
  const handleDraggingChange = useStableCallback((isActive) => {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    setDrag((current) => ({ isActive, data: isActive ? data : current.data }));
  });
  // The list calls the handler that it captured when the drop animation started.
  const handleReorder = useStableCallback((indexes) => onReorder(drag.data, indexes));

  const isDragging = useSharedValue(false);
  const dragProps = useMemo(
    () => createDragProps(isDragging, handleDraggingChange),
    [handleDraggingChange, isDragging],
  );

  return (
    <ReorderableList
      data={drag.isActive ? drag.data : data}
      onReorder={handleReorder}
      // On Android, a downward drag at the top of the list would also pull the control.
      refreshControl={refreshControl && cloneElement(refreshControl, { enabled: !drag.isActive })}
      shouldUpdateActiveItem
      cellAnimations={CELL_ANIMATIONS}
      {...dragProps}
      {...listProps}
    />
  );
}
