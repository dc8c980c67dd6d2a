import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** A bar filled from the start edge. Without `label` it is hidden from screen readers. */
export function ProgressBar({ value, max = 1, label, className }) {
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={twMerge('h-1.5 flex-row overflow-hidden rounded-full bg-tint', className)}
    >
      <View className="rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
