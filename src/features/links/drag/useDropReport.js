import { useRef, useState } from 'react';

import { useStableCallback } from '@/hooks/useStableCallback';

// Longer than the list's drop animation, after which it calls onReorder.
const REPORT_TIMEOUT_MS = 500;

/**
 * react-native-reorderable-list 0.18 omits onReorder when a row is released exactly at its new
 * offset, and leaves the rows displaced. This hook calls `reportDrop({ from, to })` in that case
 * too, and then increments `remountCount`, which the row keys include to clear the displacement.
 */
export function useDropReport(reportDrop) {
  const [remountCount, setRemountCount] = useState(0);
  const timeoutIdRef = useRef(undefined);

  // The list calls the handler that it captured when the drop animation started.
  const handleReorder = useStableCallback((indexes) => {
    clearTimeout(timeoutIdRef.current);
    reportDrop(indexes);
  });

  function handleRelease(indexes) {
    if (indexes.from === indexes.to) return;
    timeoutIdRef.current = setTimeout(() => {
      reportDrop(indexes);
      setRemountCount((count) => count + 1);
    }, REPORT_TIMEOUT_MS);
  }

  return { handleRelease, handleReorder, remountCount };
}
