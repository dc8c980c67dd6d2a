import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmDialog';

/** Returns a function that asks whether to discard unsaved input, and resolves to the choice. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('components.discard.title'),
      message: t('components.discard.message'),
      confirmTitle: t('components.discard.confirm'),
      cancelTitle: t('components.discard.cancel'),
      destructive: true,
    });
}

/** Asks before the route is removed while `isDirty`. Call `allowLeave` after a successful save. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);

  return { allowLeave };
}
