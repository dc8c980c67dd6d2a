import { useRuntime } from '@/runtime/RuntimeProvider';

/** Returns the services that the entry point passed to registerApp. */
export function useServices() {
  return useRuntime().services;
}
