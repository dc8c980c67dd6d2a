import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components';
import { CATEGORIES } from '@/constants/categories';

const COLLAPSED_CATEGORY_COUNT = 7;

/** Chips for the most common categories and the selected one. More reveals the rest. */
export function CategoryPicker({ value, onChange, label, error }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const categories = CATEGORIES.filter(
    (category, index) => isExpanded || index < COLLAPSED_CATEGORY_COUNT || category === value,
  );

  return (
    <ChipGroup label={label ?? t('profile.form.category')} error={error}>
      {categories.map((category) => (
        <Chip
          key={category}
          label={t(`categories.${category}`)}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
      {!isExpanded && (
        <Chip
          icon="chevron-down"
          label={t('profile.form.moreCategories')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
}
