import { useTranslation } from 'react-i18next';

import { ListRow } from '../layout/ListRow';
import { Avatar } from './Avatar';

/** A ListRow for a person: avatar, name, and the category followed by `detail`. */
export function UserRow({ user, detail, ...rowProps }) {
  const { t } = useTranslation();
  const category = user.category && t(`categories.${user.category}`);

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={[category, detail].filter(Boolean).join(t('components.separator'))}
      numberOfLines={2}
      {...rowProps}
    />
  );
}
