import { View } from 'react-native';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { useAnnouncement } from '../base/useAnnouncement';

export function FieldLabel(textProps) {
  return <Text variant="caption" weight="semibold" tone="secondary" {...textProps} />;
}

/** The validation message under a field. Renders nothing without `message`. */
export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={16} tone="danger" className="pt-px" />
      <Text role="alert" variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
