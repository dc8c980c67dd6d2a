import { useRef } from 'react';

import { createClientId } from '@/utils/createClientId';

/**
 * Returns `addClientId(body)`, which gives equal bodies the same `id`. It suits records that cannot
 * be edited: a retry creates no duplicate, and a body that changed after a lost response is not
 * answered with the stored record as if the change had been sent.
 */
export function useIdempotentBody() {
  const idsByBody = useRef({});

  return function addClientId(body) {
    const serializedBody = JSON.stringify(body);
    idsByBody.current[serializedBody] ??= createClientId();
    return { id: idsByBody.current[serializedBody], ...body };
  };
}
