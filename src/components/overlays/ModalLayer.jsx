import { createContext, useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MOTION_DURATION_MS, ThemeScope, useTheme } from '@/theme';

import { TabBarInsetContext } from '../layout/useBottomInset';
import { NATIVE_DISMISSAL_MS, useOverlayStore } from './overlayStore';

const ModalContext = createContext({ modalId: null, isVisible: true });

/** Returns false while the enclosing ModalLayer plays its exit animation. */
export function useIsModalVisible() {
  return useContext(ModalContext).isVisible;
}

export function useIsInModal() {
  return useContext(ModalContext).modalId !== null;
}

/** Follows `visible` through the phases 'closed', 'open', 'exiting' and 'dismissing'. */
function useModalPhase(visible, onDismiss) {
  const [phase, setPhase] = useState('closed');
  if (visible && phase !== 'open') setPhase('open');
  if (!visible && phase === 'open') setPhase('exiting');

  const isClosing = phase === 'exiting' || phase === 'dismissing';
  const finishDismissal = useEffectEvent(() => {
    setPhase('closed');
    onDismiss?.();
  });

  useEffect(() => {
    if (!isClosing) return undefined;
    const timers = [
      setTimeout(() => setPhase('dismissing'), MOTION_DURATION_MS),
      setTimeout(() => finishDismissal(), MOTION_DURATION_MS + NATIVE_DISMISSAL_MS),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [isClosing]);

  return phase;
}

/**
 * A transparent native modal. iOS drops a modal that is presented while a sibling is presented or
 * dismissing, so siblings wait in a queue; a modal nested in another is presented at once.
 */
export function ModalLayer({ visible, label, onRequestClose, onDismiss, children }) {
  const theme = useTheme();
  const modalId = useId();
  const parentId = useContext(ModalContext).modalId;
  const phase = useModalPhase(visible, onDismiss);
  const isClosed = phase === 'closed';
  const enqueueModal = useOverlayStore((state) => state.enqueueModal);
  const isFirstInQueue = useOverlayStore(
    (state) => state.modalQueue.find((modal) => modal.parentId === parentId)?.modalId === modalId,
  );

  // The exit animation shows the last visible children; the caller has often cleared their data.
  const [content, setContent] = useState(null);
  if (visible && content !== children) setContent(children);

  useEffect(
    () => (isClosed ? undefined : enqueueModal({ modalId, parentId })),
    [enqueueModal, isClosed, modalId, parentId],
  );

  if (isClosed || phase === 'dismissing' || !isFirstInQueue) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <ModalContext value={{ modalId, isVisible: visible }}>
        <TabBarInsetContext value={0}>
          <GestureHandlerRootView>
            <ThemeScope name={theme.name} className="flex-1">
              {content}
            </ThemeScope>
          </GestureHandlerRootView>
        </TabBarInsetContext>
      </ModalContext>
    </Modal>
  );
}

/** The dimmed area behind a sheet or dialog. `progress` is its opacity. */
export function Scrim({ progress, onPress }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onPress} className="flex-1 bg-scrim" />
    </Animated.View>
  );
}
