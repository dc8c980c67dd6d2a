import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { ProgressBar } from '../base/ProgressBar';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { Card } from './Card';

/** A card that shows how much of a plan limit is used. `action` holds text Button props. */
export function UsageMeter({ label, value, max, action, className }) {
  return (
    <Card className={twMerge('px-3.5 pb-3.5 pt-0', className)}>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="semibold" style={{ fontSize: 14 }}>
          {label}
        </Text>
        {action && <Button variant="text" size="small" className="-mx-2" {...action} />}
      </View>
      <ProgressBar value={value} max={max} />
    </Card>
  );
}
