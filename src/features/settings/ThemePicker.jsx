import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text, Touchable } from '@/components';

import { ThemePreview } from './ThemePreview';

const THEMES = ['system', 'indigo', 'light'];

export function ThemePicker({ value, onChange, disabled }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('settings.appearance')} className="flex-row gap-2 p-3">
      {THEMES.map((theme) => {
        const isSelected = theme === value;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(theme)}
            className="flex-1 gap-1"
          >
            <View
              className={twMerge(
                'h-14 overflow-hidden rounded-input border-2 border-border',
                isSelected && 'border-accent',
              )}
            >
              <ThemePreview theme={theme} />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              align="center"
              tone={isSelected ? 'accent' : 'secondary'}
            >
              {t(`settings.themes.${theme}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
