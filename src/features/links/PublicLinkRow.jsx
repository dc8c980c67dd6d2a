import { memo } from 'react';

import { Icon } from '@/components';

import { LinkListRow } from './LinkListRow';
import { useOpenLink } from './useOpenLink';

/**
 * A row that opens `link`. An `accessory` replaces the glyph at its end. It is memoized because
 * Home stays mounted under the library and renders after each change there.
 */
export const PublicLinkRow = memo(function PublicLinkRow({ link, accessory, ...rowProps }) {
  const openLink = useOpenLink();
  const glyph = link.pinned ? (
    <Icon name="pushpin" size={19} tone="accent" />
  ) : (
    <Icon name="open-outline" size={19} tone="secondary" />
  );

  return (
    <LinkListRow
      role="link"
      link={link}
      onPress={() => openLink(link)}
      trailing={!accessory && glyph}
      accessory={accessory}
      {...rowProps}
    />
  );
});
