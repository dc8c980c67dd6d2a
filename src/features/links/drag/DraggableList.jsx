import * as Haptics from 'expo-haptics';
import { cloneElement, useMemo, useState } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '@/hooks/useStableCallback';

import { useDropReport } from './useDropReport';

// Turns off the default fade of the dragged row; DraggableRow raises it with a shadow instead.
const CELL_ANIMATIONS = { opacity: 1 };
// In screen heights. The default of 21 would keep about 200 animated rows mounted.
const WINDOW_SIZE = 5;
const MIN_ROWS_PER_SCREEN = 5;

function createDragProps(isDragging, { onStart, onMove, onEnd }) {
  return {
    // The pan is active only in a drag, so it never competes with swipe back or pull to refresh.
    panGesture: Gesture.Pan()
      .manualActivation(true)
      .onTouchesMove((event, stateManager) => {
        'worklet';
        if (isDragging.get() && event.state !== State.ACTIVE) stateManager.activate();
      }),
    onDragStart: ({ index }) => {
      'worklet';
      isDragging.set(true);
      scheduleOnRN(onStart, index);
    },
    onIndexChange: ({ index }) => {
      'worklet';
      scheduleOnRN(onMove, index);
    },
    onDragEnd: ({ from, to }) => {
      'worklet';
      isDragging.set(false);
      scheduleOnRN(onEnd, { from, to });
    },
  };
}

/**
 * A virtualized list with auto-scroll and haptics, whose rows are dragged by a DragHandle. A drag
 * tracks row indexes, so `data` is held constant during it, and `onReorder(data, { from, to })`
 * receives the data that the indexes refer to.
 */
export function DraggableList({ data, keyExtractor, onReorder, refreshControl, ...listProps }) {
  const [drag, setDrag] = useState({ isActive: false, startIndex: 0, data });
  const [draggedScreenCount, setDraggedScreenCount] = useState(0);
  const { handleRelease, handleReorder, remountCount } = useDropReport((indexes) =>
    onReorder(drag.data, indexes),
  );

  const onStart = useStableCallback((startIndex) => {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    setDrag({ isActive: true, startIndex, data });
  });
  const onMove = useStableCallback((index) => {
    Haptics.selectionAsync();
    setDraggedScreenCount(Math.floor(Math.abs(index - drag.startIndex) / MIN_ROWS_PER_SCREEN));
  });
  const onEnd = useStableCallback((indexes) => {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    setDrag((current) => ({ ...current, isActive: false }));
    handleRelease(indexes);
  });
  // Shrinking the window any earlier would render the old order once more after the drop.
  if (draggedScreenCount > 0 && !drag.isActive && data !== drag.data) setDraggedScreenCount(0);

  const isDragging = useSharedValue(false);
  const dragProps = useMemo(
    () => createDragProps(isDragging, { onStart, onMove, onEnd }),
    [isDragging, onEnd, onMove, onStart],
  );

  return (
    <ReorderableList
      data={drag.isActive ? drag.data : data}
      keyExtractor={(item) => `${keyExtractor(item)}:${remountCount}`}
      onReorder={handleReorder}
      // On Android, a downward drag at the top of the list would also pull the control.
      refreshControl={refreshControl && cloneElement(refreshControl, { enabled: !drag.isActive })}
      // The window grows on both sides with the drag, so that the dragged row stays mounted.
      windowSize={WINDOW_SIZE + 2 * draggedScreenCount}
      shouldUpdateActiveItem
      cellAnimations={CELL_ANIMATIONS}
      {...dragProps}
      {...listProps}
    />
  );
}
