import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '../base/Text';
import { Button } from '../controls/Button';

const TITLE_PROPS = {
  section: { variant: 'section' },
  label: { variant: 'caption', weight: 'semibold', tone: 'secondary' },
};

/** The heading above a card. `action` holds the props of a text Button at the end of the line. */
export function SectionHeader({ title, variant = 'section', action, className }) {
  return (
    <View className={twMerge('-mb-1 flex-row items-center gap-3 px-1 pt-1', className)}>
      <Text role="heading" aria-level={2} className="flex-1" {...TITLE_PROPS[variant]}>
        {title}
      </Text>
      {action && (
        <Button variant="text" size="small" className="-my-2.5 -me-2 max-w-[50%]" {...action} />
      )}
    </View>
  );
}
