import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useColors } from '@/theme';

/** A View filled with the theme's brand gradient. */
export function GradientBackground({ className, children, ...viewProps }) {
  const { gradientStart, gradientEnd } = useColors();
  return (
    <View className={twMerge('overflow-hidden', className)} {...viewProps}>
      <LinearGradient
        colors={[gradientStart, gradientEnd]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
