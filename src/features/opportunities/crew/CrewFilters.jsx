import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Chip, ChipGroup } from '@/components';
import { CATEGORIES, CATEGORY_ICONS } from '@/constants/categories';

import { OPPORTUNITY_KIND_ICONS, OPPORTUNITY_KINDS } from '../opportunityKinds';

/** Edits `filters`: `{ kind, category }`, each undefined while it is not applied. */
export function CrewFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const [isCategorySheetVisible, setIsCategorySheetVisible] = useState(false);

  const categoryActions = [undefined, ...CATEGORIES].map((category) => ({
    title: category ? t(`categories.${category}`) : t('opportunities.crew.allCategories'),
    icon: category ? CATEGORY_ICONS[category] : 'apps',
    selected: category === filters.category,
    onPress: () => onChange({ ...filters, category }),
  }));

  return (
    <>
      <ChipGroup scroll aria-label={t('opportunities.crew.filters')}>
        <Chip
          role="button"
          icon="options"
          showCheck={false}
          label={
            filters.category ? t(`categories.${filters.category}`) : t('opportunities.category')
          }
          selected={Boolean(filters.category)}
          onPress={() => setIsCategorySheetVisible(true)}
        />
        {OPPORTUNITY_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="checkbox"
            icon={OPPORTUNITY_KIND_ICONS[kind]}
            label={t(`opportunities.kinds.${kind}.label`)}
            selected={kind === filters.kind}
            onPress={() => onChange({ ...filters, kind: kind === filters.kind ? undefined : kind })}
          />
        ))}
      </ChipGroup>
      <ActionSheet
        title={t('opportunities.category')}
        actions={categoryActions}
        visible={isCategorySheetVisible}
        onClose={() => setIsCategorySheetVisible(false)}
      />
    </>
  );
}
