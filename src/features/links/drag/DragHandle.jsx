import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components';

/** Starts the drag of its row on touch. Screen readers use the actions of getMoveActionProps. */
export function DragHandle({ disabled = false, testID }) {
  const startDrag = useReorderableDrag();
  return (
    <View
      testID={testID}
      onStartShouldSetResponder={() => !disabled}
      onResponderGrant={startDrag}
      className={twMerge(
        '-me-2 w-11 items-center justify-center self-stretch',
        disabled && 'opacity-40',
      )}
    >
      <Icon name="reorder-two" size={22} tone="secondary" />
    </View>
  );
}
