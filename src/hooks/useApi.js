import { useRuntime } from '@/runtime/RuntimeProvider';

/** Returns the HTTP client. */
export function useApi() {
  return useRuntime().api;
}
