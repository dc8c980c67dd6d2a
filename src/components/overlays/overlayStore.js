import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';

import { MOTION_DURATION_MS } from '@/theme';

/** Time that iOS gets to remove a modal's view controller after the exit animation. */
export const NATIVE_DISMISSAL_MS = 80;

/** Resolves when a modal that was just closed is gone, so that another one can be presented. */
export function waitForModalDismissal() {
  return new Promise((resolve) => setTimeout(resolve, MOTION_DURATION_MS + NATIVE_DISMISSAL_MS));
}

export function createOverlayStore() {
  return createStore((set, get) => {
    /** Appends `item` to the list `key`, and returns the function that removes it. */
    function appendItem(key, item) {
      set({ [key]: [...get()[key], item] });
      return () => set({ [key]: get()[key].filter((other) => other !== item) });
    }

    return {
      hostIds: [],
      modalQueue: [],
      toast: null,
      confirmation: null,

      activateHost: (hostId) => appendItem('hostIds', hostId),
      enqueueModal: (modal) => appendItem('modalQueue', modal),

      showToast: (toast) => set({ toast }),
      hideToast: () => set({ toast: null }),

      requestConfirmation(options) {
        get().confirmation?.resolve(false);
        return new Promise((resolve) => set({ confirmation: { options, resolve } }));
      },
      async resolveConfirmation(isConfirmed) {
        const { confirmation } = get();
        if (!confirmation) return;
        set({ confirmation: null });
        await waitForModalDismissal();
        confirmation.resolve(isConfirmed);
      },
    };
  });
}

export const OverlayStoreContext = createContext(null);

export function useOverlayStore(selector) {
  return useStore(useContext(OverlayStoreContext), selector);
}
