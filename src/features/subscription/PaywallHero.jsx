import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientBackground, IconCircle, Logo, ScreenHeader, Text } from '@/components';

/** The gradient top of the Paywall. It takes the free height, and the next card overlaps it. */
export function PaywallHero({ title, message, showLogo = true, isUnlocked = false }) {
  const insets = useSafeAreaInsets();

  return (
    <GradientBackground
      className="grow rounded-b-[40px] pb-[76px]"
      style={{ paddingTop: insets.top }}
    >
      <ScreenHeader leading="close" onDark className="z-10" />
      <View className="-mt-8 grow items-center justify-center gap-1 px-6">
        {showLogo && (
          <View className="mb-2.5 h-[76px] w-[76px] items-center justify-center rounded-3xl bg-overlay">
            <Logo size={46} onDark />
            {isUnlocked && (
              <IconCircle icon="checkmark" tone="success" className="absolute -bottom-2 -end-3" />
            )}
          </View>
        )}
        <Text role="heading" variant="display" tone="onDark" align="center" className="px-10">
          {title}
        </Text>
        <Text variant="section" weight="regular" tone="onDark" align="center">
          {message}
        </Text>
      </View>
    </GradientBackground>
  );
}
