import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useToneColor } from '@/theme';

export function Spinner({ tone = 'accent', color, ...indicatorProps }) {
  const { t } = useTranslation();
  const toneColor = useToneColor(tone);
  return (
    <ActivityIndicator
      aria-label={t('components.loading')}
      color={color ?? toneColor}
      {...indicatorProps}
    />
  );
}
