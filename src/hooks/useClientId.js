import { useReducer } from 'react';

import { createClientId } from '@/utils/createClientId';

/**
 * Returns `[id, renewId]`. The ID stays the same across retries of one create request; call
 * renewId before the same component creates another record.
 */
export function useClientId() {
  return useReducer(createClientId, undefined, createClientId);
}
