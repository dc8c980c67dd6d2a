import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useTheme } from '@/theme';

import { Touchable } from '../controls/Touchable';

function Divider() {
  return <View className="h-px bg-border" />;
}

function insertDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A rounded surface. `divided` separates the children with lines; `onPress` makes it a button. */
export function Card({
  divided = false,
  padded = !divided,
  selected = false,
  className,
  style,
  children,
  ...containerProps
}) {
  const { colors, shadows } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      className={twMerge('rounded-card bg-surface', padded ? 'p-4' : 'overflow-hidden', className)}
      style={[{ boxShadow: selected ? `0 0 0 2px ${colors.primary}` : shadows.card }, style]}
      {...containerProps}
    >
      {divided ? insertDividers(children) : children}
    </Container>
  );
}

/** One row of a divided card, for virtualized lists, whose rows cannot share a parent view. */
export function CardRow({ isFirst, isLast, className, children }) {
  return (
    <View
      className={twMerge(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card',
        className,
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
