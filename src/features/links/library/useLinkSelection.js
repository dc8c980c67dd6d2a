import { useCallback, useState } from 'react';

/** Holds the multi-selection. `selectedIds` is null outside selection mode. */
export function useLinkSelection() {
  const [selectedIds, setSelectedIds] = useState(null);

  /** Selects or deselects `links`, and enters selection mode. */
  const setSelected = useCallback((links, isSelected) => {
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      links.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
      return ids;
    });
  }, []);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  return { selectedIds, setSelected, endSelection };
}
