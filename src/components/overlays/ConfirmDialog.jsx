import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconCircle } from '../base/IconCircle';
import { Text } from '../base/Text';
import { Button, ButtonRow } from '../controls/Button';
import { ModalLayer, Scrim, useIsModalVisible } from './ModalLayer';
import { useOverlayStore } from './overlayStore';
import { useTransitionProgress } from './useTransitionProgress';

/**
 * Returns `confirm({ title, message, confirmTitle, cancelTitle, destructive, icon })`. Its promise
 * resolves to a boolean after the dialog is gone, so the caller can navigate or open a sheet.
 */
export function useConfirm() {
  return useOverlayStore((state) => state.requestConfirmation);
}

/** Cancels an open confirmation when a notification or the end of the session changes the route. */
export function useConfirmationCancellation() {
  const pathname = usePathname();
  const resolveConfirmation = useOverlayStore((state) => state.resolveConfirmation);
  useEffect(() => {
    resolveConfirmation(false);
  }, [pathname, resolveConfirmation]);
}

function DialogCard({ title, message, confirmTitle, cancelTitle, destructive, icon, onResult }) {
  const { t } = useTranslation();
  const progress = useTransitionProgress(useIsModalVisible());
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View className="flex-1 items-center justify-center px-6 py-16">
      <Scrim progress={progress} onPress={() => onResult(false)} />
      <Animated.View style={[styles.card, transitionStyle]}>
        <View
          role="alertdialog"
          aria-label={title}
          testID="confirm-dialog"
          onAccessibilityEscape={() => onResult(false)}
          className="shrink rounded-sheet bg-surface p-5"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 pb-5 pt-1">
            {icon && (
              <IconCircle
                icon={icon}
                size={52}
                tone={destructive ? 'danger' : 'accent'}
                className="mb-1 self-center"
              />
            )}
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            {Boolean(message) && (
              <Text tone="secondary" align="center">
                {message}
              </Text>
            )}
          </ScrollView>
          <ButtonRow className="flex-wrap-reverse">
            <Button
              variant="secondary"
              title={cancelTitle ?? t('common.cancel')}
              onPress={() => onResult(false)}
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              title={confirmTitle}
              onPress={() => onResult(true)}
            />
          </ButtonRow>
        </View>
      </Animated.View>
    </View>
  );
}

export function ConfirmDialog() {
  const options = useOverlayStore((state) => state.confirmation?.options);
  const resolveConfirmation = useOverlayStore((state) => state.resolveConfirmation);

  return (
    <ModalLayer
      visible={Boolean(options)}
      label={options?.title}
      onRequestClose={() => resolveConfirmation(false)}
    >
      <DialogCard {...options} onResult={resolveConfirmation} />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 380, flexShrink: 1 },
});
