import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/constants/categories';

import { Badge } from '../base/Badge';

export function CategoryBadge({ category, tone = 'accent', className }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      tone={tone}
      className={className}
    />
  );
}
