import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { twMerge } from 'tailwind-merge';

import { Icon, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsRtl } from '@/theme';

import { DECISION_ICONS } from '../useDecisions';

const ACTIVATION_DISTANCE = 16;
const DECISION_DISTANCE = 110;
// A flick counts as the distance that it would cover in this time.
const VELOCITY_PROJECTION_SECONDS = 0.05;
const SLIDE_TIMING = { duration: 150 };
const RETURN_DELAY_MS = 600;

const BACKDROPS = {
  shortlisted: { tone: 'warning', className: 'items-start bg-warning-tint', sign: 1 },
  declined: { tone: 'danger', className: 'items-end bg-danger-tint', sign: -1 },
};

function SwipeBackdrop({ status, offset }) {
  const { t } = useTranslation();
  const { tone, className, sign } = BACKDROPS[status];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max((offset.get() * sign) / DECISION_DISTANCE, 0), 1),
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <View className={twMerge('flex-1 justify-center rounded-card px-5', className)}>
        <View className="items-center gap-1">
          <Icon name={DECISION_ICONS[status]} size={28} tone={tone} />
          <Text variant="caption" weight="semibold" tone={tone}>
            {t(`applications.decisions.${status}.title`)}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

/** A swipe in the reading direction shortlists `application`; the opposite swipe declines it. */
export function DecisionSwipe({ application, onDecide, children }) {
  const { width } = useWindowDimensions();
  const isOffline = useIsOffline();
  const directionSign = useIsRtl() ? -1 : 1;
  // Positive in the reading direction.
  const offset = useSharedValue(0);
  const { id, status: currentStatus } = application;

  // The list recycles this component for other applications.
  useLayoutEffect(() => offset.set(0), [id, offset]);

  function reportDecision(status) {
    // Visible only when the decision fails before the list has removed the card.
    offset.set(withDelay(RETURN_DELAY_MS, withTiming(0, SLIDE_TIMING)));
    onDecide(application, status);
  }

  const panGesture = Gesture.Pan()
    .withTestId(`swipe-${id}`)
    .enabled(!isOffline)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * directionSign))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = (translationX + velocityX * VELOCITY_PROJECTION_SECONDS) * directionSign;
      const dragSign = Math.sign(translationX * directionSign);
      const status = dragSign > 0 ? 'shortlisted' : 'declined';

      if (!isCompleted || distance * dragSign < DECISION_DISTANCE || status === currentStatus) {
        offset.set(withTiming(0, SLIDE_TIMING));
        return;
      }
      offset.set(
        withTiming(dragSign * width, SLIDE_TIMING, () => scheduleOnRN(reportDecision, status)),
      );
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * directionSign }],
  }));

  return (
    <View>
      {Object.keys(BACKDROPS)
        .filter((status) => status !== currentStatus)
        .map((status) => (
          <SwipeBackdrop key={status} status={status} offset={offset} />
        ))}
      <GestureDetector gesture={panGesture}>
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
