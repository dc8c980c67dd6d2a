import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';

import { formatDisplayUrl } from './formatDisplayUrl';
import { getLinkTitle } from './getLinkTitle';
import { PlatformIcon } from './PlatformIcon';

/** A ListRow with the icon, title and URL of `link`. */
export function LinkListRow({ link, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<PlatformIcon platform={link.platform} />}
      title={getLinkTitle(link, t)}
      subtitle={formatDisplayUrl(link.url)}
      subtitleLtr
      numberOfLines={1}
      chevron={false}
      {...rowProps}
    />
  );
}
