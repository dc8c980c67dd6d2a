import { useRef } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components';

/** Starts the drag of its row on touch. Screen readers use the actions of getMoveActionProps. */
export function DragHandle({ disabled = false, testID }) {
  const startDrag = useReorderableDrag();
  const frameIdRef = useRef(0);

  // Waits a frame, so that a release that is already queued cancels the start. A drag that started
  // after its touch had ended would follow the next touch instead.
  function scheduleStart() {
    frameIdRef.current = requestAnimationFrame(startDrag);
  }
  const cancelStart = () => cancelAnimationFrame(frameIdRef.current);

  return (
    <View
      testID={testID}
      onStartShouldSetResponder={() => !disabled}
      onResponderGrant={scheduleStart}
      onResponderRelease={cancelStart}
      onResponderTerminate={cancelStart}
      className={twMerge(
        '-me-2 w-11 items-center justify-center self-stretch',
        disabled && 'opacity-40',
      )}
    >
      <Icon name="reorder-two" size={22} tone="secondary" />
    </View>
  );
}
