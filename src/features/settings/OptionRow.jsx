import { useState } from 'react';

import { ActionSheet, ListRow } from '@/components';

/** A row that shows the selected one of `options` ({ value, title, subtitle }) and opens them all. */
export function OptionRow({ icon, title, options, value, onChange, disabled }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value).title}
        disabled={disabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        actions={options.map((option) => ({
          title: option.title,
          subtitle: option.subtitle,
          icon: option.icon,
          selected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
