import { useId, useLayoutEffect } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

/**
 * Every screen and sheet is a host, and the one activated last renders the toast and the dialog.
 * At the root, a native modal would cover the toast and keep iOS from presenting the dialog.
 */
export function OverlayHost({ isActive, toastOffset, children }) {
  const hostId = useId();
  const activateHost = useOverlayStore((state) => state.activateHost);
  const isTopHost = useOverlayStore((state) => state.hostIds.at(-1) === hostId);

  useLayoutEffect(
    () => (isActive ? activateHost(hostId) : undefined),
    [activateHost, hostId, isActive],
  );

  return (
    <>
      {children}
      {isTopHost && <Toast bottomOffset={toastOffset} />}
      {isTopHost && <ConfirmDialog />}
    </>
  );
}
