import { View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { CardRow } from '@/components';
import { useTheme } from '@/theme';

/** A CardRow of a DraggableList. While it is dragged it is a raised card of its own. */
export function DraggableRow({ isFirst, isLast, children }) {
  const { colors, shadows } = useTheme();
  const isDragged = useIsActive();
  const raisedStyle = { boxShadow: `0 0 0 1px ${colors.border}, ${shadows.floating}` };

  return (
    <View className="rounded-card" style={isDragged ? raisedStyle : undefined}>
      <CardRow isFirst={isFirst || isDragged} isLast={isLast || isDragged}>
        {/* Replaces the divider, because the list measures a row only before the drag. */}
        {isDragged && !isFirst && <View className="h-px" />}
        {children}
      </CardRow>
    </View>
  );
}
