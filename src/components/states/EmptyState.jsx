import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { IconCircle } from '../base/IconCircle';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { Card } from '../layout/Card';

/** `action` and `secondaryAction` hold Button props. `plain` omits the card. */
export function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  action,
  secondaryAction,
  plain = false,
  className,
}) {
  const Container = plain ? View : Card;
  return (
    <Container className={twMerge('gap-4 px-6 py-7', className)}>
      <View className="items-center">
        {illustration ?? (
          <View className="rounded-full bg-surface-muted p-3">
            <IconCircle icon={icon} tone={tone} size={76} />
          </View>
        )}
      </View>
      <View className="gap-1.5">
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {(action || secondaryAction) && (
        <View className="gap-2.5 pt-1">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </Container>
  );
}
