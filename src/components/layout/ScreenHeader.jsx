import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { useGoBack } from './useGoBack';

/** The top row of a screen. `leading` is 'back', 'close', or 'none' for the large title of a tab. */
export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  actions,
  onDark = false,
  className,
}) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <View className={twMerge('min-h-16 flex-row items-center gap-2.5 px-4 py-2.5', className)}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'close' ? 'close' : 'arrow-back'}
          label={leading === 'close' ? t('common.close') : t('common.back')}
          variant={onDark ? 'overlay' : 'tinted'}
          onPress={onLeadingPress ?? goBack}
        />
      )}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={leading === 'none' ? 'display' : 'title'}
            tone={onDark ? 'onDark' : 'text'}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}
