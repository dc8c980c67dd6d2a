import { View } from 'react-native';

import { Card, SectionHeader } from '@/components';

/** A labelled card with a divider between its rows. */
export function SettingsSection({ title, children }) {
  return (
    <View className="gap-1.5">
      <SectionHeader variant="label" title={title} />
      <Card divided>{children}</Card>
    </View>
  );
}
