import { useState } from 'react';

import { useBottomInset } from '../layout/useBottomInset';
import { ConfirmDialog, useConfirmationCancellation } from './ConfirmDialog';
import { createOverlayStore, OverlayStoreContext, useOverlayStore } from './overlayStore';
import { Toast, useToastLifecycle } from './Toast';

function RootOverlays() {
  const hasActiveHost = useOverlayStore((state) => state.hostIds.length > 0);
  const bottomInset = useBottomInset();
  useToastLifecycle();
  useConfirmationCancellation();
  if (hasActiveHost) return null;

  return (
    <>
      <Toast bottomOffset={bottomInset} />
      <ConfirmDialog />
    </>
  );
}

/** Holds the state behind `useToast`, `useConfirm` and every Sheet. */
export function OverlayProvider({ children }) {
  const [store] = useState(createOverlayStore);
  return (
    <OverlayStoreContext value={store}>
      {children}
      <RootOverlays />
    </OverlayStoreContext>
  );
}
