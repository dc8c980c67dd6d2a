import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';

import { WEEK_DAY_COUNT } from './metrics';

const DAY_COUNTS = [WEEK_DAY_COUNT, 30, 90];

/** Without `isPro`, the ranges over a week are locked and call `onPressLocked`. */
export function RangePicker({ value, isPro, onChange, onPressLocked }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <ChipGroup scroll aria-label={t('insights.range')}>
      {DAY_COUNTS.map((dayCount) => {
        const label = t('insights.dayCount', { count: dayCount });
        return isPro || dayCount === WEEK_DAY_COUNT ? (
          <Chip
            key={dayCount}
            label={label}
            selected={dayCount === value}
            showCheck={false}
            onPress={() => onChange(dayCount)}
          />
        ) : (
          <Chip
            key={dayCount}
            label={label}
            aria-label={t('insights.lockedRange', { range: label })}
            icon="lock-closed"
            disabled={isOffline}
            onPress={() => onPressLocked(dayCount)}
          />
        );
      })}
    </ChipGroup>
  );
}
