import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { foldText, removeInvisibleMarks } from '@/utils/text';

import { formatDisplayUrl } from '../formatDisplayUrl';
import { getPlatform, getPlatformName } from '../platforms';

function buildSearchIndex({ groups, links }, t) {
  const groupNames = new Map(groups.map(({ id, name }) => [id, name]));
  return links.map((link) => {
    const platformName = getPlatformName(getPlatform(link.platform), t);
    const fields = [
      link.title,
      platformName,
      formatDisplayUrl(link.url),
      groupNames.get(link.groupId),
    ];
    return foldText(fields.join(' '));
  });
}

/** Splits a query into terms without the parts of a URL or handle that rows do not display. */
function parseSearchTerms(searchText) {
  return foldText(removeInvisibleMarks(searchText))
    .split(' ')
    .map((term) => term.replace(/^(?:https?:\/\/)?(?:www\.|@)?|\/$/g, ''))
    .filter(Boolean);
}

/**
 * Searches a library by title, platform, URL and group name. `searchText` is null while the search
 * field is closed. `results` is the matching links, or null without a search term.
 */
export function useLinkSearch(library) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(null);
  const deferredText = useDeferredValue(searchText);
  const isOpen = deferredText !== null;
  const searchIndex = useMemo(() => isOpen && buildSearchIndex(library, t), [isOpen, library, t]);

  const results = useMemo(() => {
    const terms = parseSearchTerms(deferredText ?? '');
    if (terms.length === 0) return null;
    return library.links.filter((link, index) =>
      terms.every((term) => searchIndex[index].includes(term)),
    );
  }, [deferredText, library, searchIndex]);

  return { searchText, setSearchText, results };
}
