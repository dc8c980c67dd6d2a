import { createUserStore } from '@/utils/createUserStore';

const omitShortId = (scans, shortId) => scans.filter((scan) => scan.shortId !== shortId);

/** IDs scanned or typed without a connection, newest first, until they are added or removed. */
export const useOfflineScanStore = createUserStore('offlineScans', (set) => ({
  /** @type {{ shortId: string, source: 'scan' | 'id', scannedAt: string }[]} */
  scans: [],

  saveScan: ({ shortId, source, scannedAt = new Date().toISOString() }) =>
    set(({ scans }) => ({
      scans: [{ shortId, source, scannedAt }, ...omitShortId(scans, shortId)].sort(
        (first, second) => Date.parse(second.scannedAt) - Date.parse(first.scannedAt),
      ),
    })),

  removeScan: (shortId) => set(({ scans }) => ({ scans: omitShortId(scans, shortId) })),
}));
