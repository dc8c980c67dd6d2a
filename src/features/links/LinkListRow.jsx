import { useTranslation } from 'react-i18next';

import { Checkbox, ListRow } from '@/components';

import { formatDisplayUrl } from './formatDisplayUrl';
import { getLinkTitle } from './getLinkTitle';
import { PlatformIcon } from './PlatformIcon';

/** A ListRow with the icon, title and URL of `link`. A boolean `checked` makes it a checkbox. */
export function LinkListRow({ link, checked, ...rowProps }) {
  const { t } = useTranslation();
  const isCheckbox = checked !== undefined;

  return (
    <ListRow
      role={isCheckbox ? 'checkbox' : undefined}
      aria-checked={checked}
      leading={
        <>
          {isCheckbox && <Checkbox checked={checked} />}
          <PlatformIcon platform={link.platform} />
        </>
      }
      title={getLinkTitle(link, t)}
      subtitle={formatDisplayUrl(link.url)}
      subtitleLtr
      numberOfLines={1}
      chevron={false}
      {...rowProps}
    />
  );
}
