import { randomUUID } from 'node:crypto';

import { ApiError } from '@/api/ApiError';

const DEFAULT_PAGE_SIZE = 20;

export function createId() {
  return randomUUID();
}

/** Returns the record with `id`, or refuses the request with `errorCode`. */
export function findRecord(records, id, errorCode = 'not_found') {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new ApiError(errorCode);
  return record;
}

/** Returns one page of `items`. The cursor is an index. */
export function paginate(items, { cursor = 0, limit = DEFAULT_PAGE_SIZE } = {}) {
  const endIndex = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
