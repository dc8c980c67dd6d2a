import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/RuntimeProvider';

export function useSessionStore(selector) {
  return useStore(useRuntime().sessionStore, selector);
}
