import { useMemo, useState } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { createClientId } from '@/utils/createClientId';

import { getDuplicateKey } from '../getDuplicateKey';
import { getRemainingLinkCount } from '../getRemainingLinkCount';

/**
 * Holds the user's choices about detected links. Until changed, the selection is the first links
 * that are new to the library and fit the plan.
 * @param {import('./extractLinks').DetectedLink[]} detectedLinks
 */
export function useLinkReview(detectedLinks, library) {
  const user = useCurrentUser();
  // Values of `id`, `title` and `isSelected` by link key, so that they survive edits to the text.
  const [overrides, setOverrides] = useState({});

  // A save whose response was lost has stored these links already; they must not count twice.
  const otherLinks = useMemo(() => {
    const submittedIds = new Set(detectedLinks.map(({ key }) => overrides[key]?.id));
    return library.links.filter(({ id }) => !submittedIds.has(id));
  }, [detectedLinks, library, overrides]);
  const storedKeys = new Set(otherLinks.map(getDuplicateKey));
  const newLinks = detectedLinks.filter(({ key }) => !storedKeys.has(key));
  const remainingCount = getRemainingLinkCount(user, otherLinks.length);
  const preselectedLinks = newLinks.slice(0, remainingCount);

  const links = detectedLinks.map((link) => ({
    ...link,
    isDuplicate: storedKeys.has(link.key),
    isSelected: preselectedLinks.includes(link),
    ...overrides[link.key],
  }));
  const selectedLinks = links.filter((link) => link.isSelected);

  function updateLink(key, fields) {
    setOverrides((current) => ({ ...current, [key]: { ...current[key], ...fields } }));
  }

  /** Returns the selected links with IDs that stay the same across retries. */
  function assignIds() {
    const identifiedLinks = selectedLinks.map((link) => ({ id: createClientId(), ...link }));
    identifiedLinks.forEach(({ key, id }) => updateLink(key, { id }));
    return identifiedLinks;
  }

  return {
    links,
    selectedCount: selectedLinks.length,
    remainingCount,
    exceedsLimit: Math.max(newLinks.length, selectedLinks.length) > remainingCount,
    updateLink,
    assignIds,
  };
}
