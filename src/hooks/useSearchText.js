import { useState } from 'react';

import { TEXT_LIMITS } from '@/constants/textLimits';
import { normalizeText } from '@/utils/text';

import { useDebouncedValue } from './useDebouncedValue';

/** The API's minimum length for a name or place search. */
export const PREFIX_SEARCH_MIN_LENGTH = 2;

/**
 * The state of a search field. `searchText` is the debounced value for the `q` parameter, within
 * its length limits. It is empty at once when `text` has fewer than `minLength` characters.
 */
export function useSearchText({ minLength = 1 } = {}) {
  const [text, setText] = useState('');
  const characters = [...normalizeText(text)].slice(0, TEXT_LIMITS.searchQuery);
  const validText = characters.length < minLength ? '' : characters.join('');
  const debouncedText = useDebouncedValue(validText);

  return { text, setText, searchText: validText && debouncedText };
}
